/** The columns that the device derives from a record, to search, sort and group by. */
import { listFieldValues, SEARCHED_FIELD_NAMES } from '@/services/contacts/contactFields'
import { buildCompanyKey } from '@/services/contacts/colleagues'
import type { Contact } from '@/types/contacts'
import { TIERS } from '@/utils/contacts/cadence'
import { joinPresent } from '@/utils/text'

import { buildLocationKeys } from './locations'
import { buildSearchText, buildSortKey, expandDigraphs, splitFoldedWords } from './searchText'

/** Increase it when a function here returns other values: devices then recompute their rows. */
export const SEARCH_COLUMNS_VERSION = 2

export function computeNoteColumns(text: string | null) {
  return { searchText: text ? buildSearchText(text) : null }
}

export function computeContactColumns(contact: Contact) {
  const { name, nickname, company, title, location, about } = contact
  const text = SEARCHED_FIELD_NAMES.flatMap((field) => listFieldValues(contact, field)).join('\n')
  const expandedText = expandDigraphs(text)
  const forms = expandedText === text.toLowerCase() ? [text] : [text, expandedText]
  const lines = forms.flatMap((form) => buildSearchText(form).split('\n'))
  return {
    sortName: splitFoldedWords(joinPresent([name, nickname], ' ')).join(' '),
    searchText: [...new Set(lines)].join('\n'),
    aboutSearchText: computeNoteColumns(about).searchText,
    locationKeys: buildLocationKeys(location),
    companyKey: buildCompanyKey(company),
    sortCompany: buildSortKey(company ?? '') || null,
    sortTitle: buildSortKey(title ?? '') || null,
    sortLocation: buildSortKey(location ?? '') || null,
    sortTier: TIERS.indexOf(contact.tier),
  }
}
