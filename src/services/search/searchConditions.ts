import { and, isNotNull, or, type SQL, sql } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import { MAX_LENGTHS } from '@/constants/fieldLimits'
import type { Queries } from '@/services/database/createDatabase'
import { contactNotes } from '@/services/database/syncTables'
import { contacts, users } from '@/services/database/tables'

import { isPhoneQuery, listPhoneQueryDigits } from './phoneQueries'
import { splitSearchTerms } from './searchText'

/** One or two ASCII characters occur in nearly every note; two CJK characters are a word. */
const SHORT_TERM = /^[!-~]{1,2}$/

export type SearchConditions = {
  /** Every term starts a word of the contact's name or nickname. */
  matchesName: SQL
  /** Every term occurs in a searched field, or the text is part of a phone number. */
  matchesFields: SQL
  /** Every term occurs in the location. */
  matchesLocation: SQL
  /** The fields match, or every term occurs in the contact's notes or in `about`. */
  matchesContact: SQL
}

/** Longest first: a row is then usually rejected after one comparison. */
function parseTerms(searchText: string): string[] {
  return splitSearchTerms(searchText.slice(0, MAX_LENGTHS.searchText)).sort(
    (first, second) => second.length - first.length,
  )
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

async function containsPhoneNumber(
  database: Queries,
  searchText: string,
): Promise<SQL | undefined> {
  if (searchText.length > MAX_LENGTHS.searchText || !isPhoneQuery(searchText)) return undefined
  const user = await database.select({ phoneRegion: users.phoneRegion }).from(users).get()
  const candidates = listPhoneQueryDigits(searchText, user?.phoneRegion ?? '')
  return or(...candidates.map((digits) => containsAll(contacts.searchText, [digits])))
}

function hasNotesWith(terms: string[]): SQL | undefined {
  if (terms.every((term) => SHORT_TERM.test(term))) return undefined
  return sql`${contacts.id} IN (
    SELECT ${contactNotes.contactId} FROM ${contactNotes}
    WHERE ${containsAll(contactNotes.searchText, terms)}
    UNION ALL
    SELECT ${contacts.id} FROM ${contacts}
    WHERE ${and(isNotNull(contacts.aboutSearchText), containsAll(contacts.aboutSearchText, terms))})`
}

/** Resolves to null when `searchText` has no terms. */
export async function buildSearchConditions(
  database: Queries,
  searchText: string,
): Promise<SearchConditions | null> {
  const terms = parseTerms(searchText)
  if (terms.length === 0) return null
  const matchesFields = or(
    containsAll(contacts.searchText, terms),
    await containsPhoneNumber(database, searchText),
  )
  return {
    // The substring test is redundant, but rejects most names faster than the word test.
    matchesName: sql`(${and(containsAll(contacts.sortName, terms), ...terms.map(startsNameWord))})`,
    matchesFields: sql`(${matchesFields})`,
    matchesLocation: sql`(${containsAll(contacts.locationKeys, terms)})`,
    matchesContact: sql`(${or(matchesFields, hasNotesWith(terms))})`,
  }
}
