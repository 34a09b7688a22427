import { and, or, type SQL, sql } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import { contactNotes } from '@/services/database/syncTables'
import { contacts } from '@/services/database/tables'
import { foldSearchText } from '@/utils/foldSearchText'

const MAX_SEARCH_TEXT_LENGTH = 200
/** One or two ASCII characters occur in nearly every note; two CJK characters are a word. */
const SHORT_TERM = /^[!-~]{1,2}$/
const PHONE_NUMBER = /^\+?[\d\s().-]{4,}$/

export type SearchConditions = {
  /** Every term starts a word of the contact's name. */
  matchesName: SQL
  /** Every term occurs in the name, company, title, emails or phones. */
  matchesFields: SQL
  /** The fields match, or every term occurs in the contact's notes. */
  matchesContact: SQL
}

/** Longest first: a row is then usually rejected after one comparison. */
function parseTerms(searchText: string): string[] {
  return foldSearchText(searchText.slice(0, MAX_SEARCH_TEXT_LENGTH))
    .split(/[\s,]+/)
    .filter(Boolean)
    .sort((first, second) => second.length - first.length)
}

function escapeGlob(term: string): string {
  return term.replace(/[*?[]/g, '[$&]')
}

// GLOB skips ahead to a term's first character, which makes it faster than instr().
function containsAll(column: SQLiteColumn, terms: string[]): SQL | undefined {
  return and(...terms.map((term) => sql`${column} GLOB ${`*${escapeGlob(term)}*`}`))
}

function startsNameWord(term: string): SQL {
  const pattern = `${escapeGlob(term)}*`
  return sql`(${contacts.sortName} GLOB ${pattern} OR ${contacts.sortName} GLOB ${`* ${pattern}`})`
}

/** Phones are stored in E.164, which has no punctuation and no national prefix 0. */
function containsPhoneNumber(searchText: string): SQL | undefined {
  const digits = searchText.replace(/\D/g, '').replace(/^0+/, '')
  if (!PHONE_NUMBER.test(searchText.trim()) || digits === '') return undefined
  return containsAll(contacts.searchText, [digits])
}

function hasNotesWith(terms: string[]): SQL | undefined {
  if (terms.every((term) => SHORT_TERM.test(term))) return undefined
  return sql`${contacts.id} IN (
    SELECT ${contactNotes.contactId} FROM ${contactNotes}
    WHERE ${containsAll(contactNotes.searchText, terms)})`
}

/** Returns null when `searchText` has no terms. */
export function buildSearchConditions(searchText: string): SearchConditions | null {
  const terms = parseTerms(searchText)
  if (terms.length === 0) return null
  const matchesFields = or(containsAll(contacts.searchText, terms), containsPhoneNumber(searchText))
  return {
    // The substring test is redundant, but rejects most names faster than the word test.
    matchesName: sql`(${and(containsAll(contacts.sortName, terms), ...terms.map(startsNameWord))})`,
    matchesFields: sql`(${matchesFields})`,
    matchesContact: sql`(${or(matchesFields, hasNotesWith(terms))})`,
  }
}
