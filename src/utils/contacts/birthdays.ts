import { format, isValid, parse, parseISO } from 'date-fns'

// A birthday is `YYYY-MM-DD`, or `--MM-DD` without a year.

const LEAP_YEAR = '2000'
const LEAP_YEAR_DATE = parseISO(`${LEAP_YEAR}-01-01`)
const MIN_YEAR = 1900
const DAY_PATTERNS = ['d MMMM', 'MMMM d', 'do MMMM', 'MMMM do']
const FULL_PATTERNS = [...DAY_PATTERNS.map((pattern) => `${pattern} yyyy`), 'yyyy-MM-dd']

function parseFirstMatch(text: string, patterns: string[]): Date | undefined {
  return patterns.map((pattern) => parse(text, pattern, LEAP_YEAR_DATE)).find(isValid)
}

/** Reads "3 March", "Mar 3rd, 1985" or "1985-03-03". "3/4" is ambiguous and gives null. */
export function parseBirthday(text: string): string | null {
  const words = text.replace(/[\s,]+/g, ' ').trim()
  // date-fns would read a single letter as a month's narrow name.
  if (/(^| )[a-z]( |$)/i.test(words)) return null
  const day = parseFirstMatch(words, DAY_PATTERNS)
  if (day) return format(day, '--MM-dd')
  const date = parseFirstMatch(words, FULL_PATTERNS)
  return date && date.getFullYear() >= MIN_YEAR ? format(date, 'yyyy-MM-dd') : null
}

/** Like `parseBirthday`, but the year is required. */
export function parseFullDate(text: string): string | null {
  const date = parseBirthday(text)
  return date?.startsWith('--') ? null : date
}

/** "3 March", or "3 March 1985". */
export function formatBirthday(birthday: string): string {
  return birthday.startsWith('--')
    ? format(parseISO(LEAP_YEAR + birthday.slice(1)), 'd MMMM')
    : format(parseISO(birthday), 'd MMMM yyyy')
}
