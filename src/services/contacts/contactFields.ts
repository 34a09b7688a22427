/**
 * The text fields of a contact, in the order in which screens show them. The form, the details, the
 * merge comparison and search all follow this table: a new field needs an entry and a column.
 */
import type { Contact } from '@/types/contacts'
import { parseEmail, parseProfileUrl } from '@/utils/contacts/addresses'
import { formatBirthday, parseBirthday, parseFullDate } from '@/utils/contacts/birthdays'
import { formatProfileUrl } from '@/utils/contacts/contactLabels'
import { formatPhoneNumber, normalizePhoneNumber } from '@/utils/contacts/phoneNumbers'

export type ValueType = 'name' | 'place' | 'paragraph' | 'email' | 'phone' | 'url' | 'date'

export type AlternatesName = 'alternateEmails' | 'alternatePhones'

export type ContactField = {
  label: string
  /** Selects the keyboard, and what a press on the value does. */
  type: ValueType
  /** `heading` fields name the contact. The form shows an empty `extra` field only on request. */
  group: 'heading' | 'main' | 'extra'
  isSearched?: boolean
  /** The list field that holds further values. */
  alternatesName?: AlternatesName
  hint?: string
  placeholder?: string
  /** Turns typed text into the stored value, or null to refuse it with `message`. */
  parser?: { parse: (text: string, phoneRegion: string) => string | null; message: string }
  /** Turns the stored value into text that `parser` reads back. */
  format?: (value: string, phoneRegion: string) => string
}

const FIELDS = {
  name: { label: 'Name', type: 'name', group: 'heading', isSearched: true },
  title: { label: 'Title', type: 'name', group: 'heading', isSearched: true },
  company: { label: 'Company', type: 'name', group: 'heading', isSearched: true },
  email: {
    label: 'Email',
    type: 'email',
    group: 'main',
    isSearched: true,
    alternatesName: 'alternateEmails',
    parser: { parse: parseEmail, message: 'Enter an email like maya@example.com' },
  },
  phone: {
    label: 'Phone',
    type: 'phone',
    group: 'main',
    isSearched: true,
    alternatesName: 'alternatePhones',
    parser: {
      parse: normalizePhoneNumber,
      message: 'Enter the full number. For another country, start with + and its code.',
    },
    format: formatPhoneNumber,
  },
  profileUrl: {
    label: 'Profile link',
    type: 'url',
    group: 'main',
    placeholder: 'linkedin.com/in/…',
    parser: { parse: parseProfileUrl, message: 'Enter a link like linkedin.com/in/maya' },
    format: formatProfileUrl,
  },
  birthday: {
    label: 'Birthday',
    type: 'date',
    group: 'main',
    hint: 'Like 3 March. The year is optional.',
    parser: { parse: parseBirthday, message: 'Enter a date like 3 March or 3 March 1985' },
    format: formatBirthday,
  },
  location: {
    label: 'Location',
    type: 'place',
    group: 'extra',
    isSearched: true,
    placeholder: 'City, region, country',
  },
  nickname: { label: 'Nickname', type: 'name', group: 'extra', isSearched: true },
  connectedOn: {
    label: 'Connected on',
    type: 'date',
    group: 'extra',
    hint: 'When you met or connected, like 3 March 2021.',
    parser: { parse: parseFullDate, message: 'Enter a date like 3 March 2021' },
    format: formatBirthday,
  },
  // Search reads it as a note, from a column of its own.
  about: { label: 'About', type: 'paragraph', group: 'extra' },
} satisfies { [Name in keyof Contact]?: ContactField }

export type ContactFieldName = keyof typeof FIELDS

export const CONTACT_FIELDS: Record<ContactFieldName, ContactField> = FIELDS
export const CONTACT_FIELD_NAMES = Object.keys(FIELDS) as ContactFieldName[]
export const SEARCHED_FIELD_NAMES = CONTACT_FIELD_NAMES.filter(
  (name) => CONTACT_FIELDS[name].isSearched,
)

export function listFieldNames(group: ContactField['group']): ContactFieldName[] {
  return CONTACT_FIELD_NAMES.filter((name) => CONTACT_FIELDS[name].group === group)
}

/** The main value, then the alternates, without repeats. */
export function listFieldValues(contact: Contact, name: ContactFieldName): string[] {
  const { alternatesName } = CONTACT_FIELDS[name]
  const values = [contact[name], ...(alternatesName ? contact[alternatesName] : [])]
  return [...new Set(values)].filter((value): value is string => Boolean(value))
}

export function formatFieldValue(
  name: ContactFieldName,
  value: string,
  phoneRegion: string,
): string {
  return CONTACT_FIELDS[name].format?.(value, phoneRegion) ?? value
}
