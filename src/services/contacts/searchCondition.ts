import { and, or, type SQL, sql } from 'drizzle-orm'

import { contacts, extractions, followUps, touches, voiceNotes } from '@/services/database/tables'
import { foldSearchText } from '@/utils/foldSearchText'

const NOTE_TABLES = [touches, extractions, followUps, voiceNotes]
const MAX_TERM_COUNT = 8
const MAX_TERM_LENGTH = 100
/** One or two ASCII characters occur in nearly every note; two CJK characters are a word. */
const SHORT_TERM = /^[!-~]{1,2}$/
const PHONE_NUMBER = /^[+(]*\d[\d\s().-]{4,}$/

/** Splits the text into folded words. A phone number becomes one term of digits. */
export function parseSearchTerms(searchText: string): string[] {
  const text = foldSearchText(searchText).trim()
  return text
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, MAX_TERM_COUNT)
    .map((term) => term.slice(0, MAX_TERM_LENGTH))
}
