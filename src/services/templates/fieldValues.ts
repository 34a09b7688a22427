// The server repeats this: see test/fixtures/rule-cases/template-fields.json.
import { AREA_QUALIFIERS } from '@/services/search/locations'
import type { Contact } from '@/types/contacts'
import type { TemplateFieldValues } from '@/types/drafts'
import { getFormOfAddress } from '@/utils/contacts/formOfAddress'

const MAX_TITLE_WORD_COUNT = 6

/** What follows a name, title or company on a profile: "(she/her)", "| Speaker", "- we hire". */
const APPENDIX = /\s*(?:[|(•·]|\s[-–—]\s)[^]*/
const SLOGAN = /^(?:i|i'm|we|helping|making|building|looking|open to)\b|!/i
const NOT_A_COMPANY = /^(?:self[- ]?employed|freelancer?|independent|retired|none|n\/a|-+)$/i

const removeAppendix = (text: string | null): string => (text ?? '').replace(APPENDIX, '').trim()

/** A value that would read wrongly in a sentence counts as missing. */
export function getFieldValues(
  contact: Pick<Contact, 'name' | 'company' | 'title' | 'location'>,
): Required<TemplateFieldValues> {
  const firstName = getFormOfAddress(contact.name, contact.company)
  const [name = ''] = removeAppendix(contact.name).split(',')
  const company = removeAppendix(contact.company)
  const title = removeAppendix(contact.title)
  const isJobTitle = title.split(' ').length <= MAX_TITLE_WORD_COUNT && !SLOGAN.test(title)
  const [city = ''] = (contact.location ?? '').split(',')
  return {
    'first name': firstName,
    'full name': firstName && name.startsWith(firstName) ? name : firstName,
    company: (!NOT_A_COMPANY.test(company) && company) || null,
    title: (isJobTitle && title) || null,
    city: city.trim().replace(AREA_QUALIFIERS, '') || null,
  }
}
