import { getFormOfAddress } from './contacts/formOfAddress'

// `toLocaleString` builds a formatter on each call, which a long list pays for each row.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US')

/** "2,500". */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value)
}

/** "1 day", "1,284 people". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`
}

const HONORIFIC_PATTERN = /^(dr|prof|mr|mrs|ms|mx)\.?$/i

/** The words of a name, without honorifics, emoji, or credentials after a comma. */
function listNameWords(name: string): string[] {
  const [nameWithoutCredentials = ''] = name.split(/,\s*(?=\p{Lu}\S*\p{Lu})/u)
  return nameWithoutCredentials
    .split(/\s+/)
    .filter((word) => /^[\p{L}\p{N}]/u.test(word) && !HONORIFIC_PATTERN.test(word))
}

/** The first letters of the first and last word. */
export function getInitials(name: string): string {
  const letters = listNameWords(name).map(([firstLetter]) => firstLetter)
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters
  return initials.join('').toUpperCase() || '?'
}

/** What the app calls someone: the name that a message greets, or else the first word. */
export function getFirstName(name: string): string {
  return getFormOfAddress(name, null) ?? listNameWords(name)[0] ?? name
}

/** Joins the parts that are present: "Director, Northwind". */
export function joinPresent(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator)
}

export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count)
}

const MAX_LISTED_NAME_COUNT = 3

/** "Maya Chen", "Maya and Daniel", "Maya, Daniel and Zoë", or "Maya, Daniel and 3 others". */
export function formatNames(names: string[]): string {
  if (names.length <= 1) return names.join('')
  const firstNames = names.map(getFirstName)
  const parts =
    names.length > MAX_LISTED_NAME_COUNT
      ? [...firstNames.slice(0, 2), formatCount(names.length - 2, 'other')]
      : firstNames
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`
}
