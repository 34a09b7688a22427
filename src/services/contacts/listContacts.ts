import { and, eq, inArray, not, or, sql, type SQL } from 'drizzle-orm'

import { isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, contactTags } from '@/services/database/tables'
import { hasLocation } from '@/services/search/locations'
import { buildSearchConditions } from '@/services/search/searchConditions'
import type { SourceKind, Tier } from '@/types/contacts'

import { buildOrderTerms, type ContactOrder } from './contactOrder'

/** `manual` selects the contacts that no import has touched. */
export type SourceFilter = SourceKind | 'manual'

/** A contact matches any value of each non-empty list, and all of the lists. */
export type ContactFilter = {
  searchText: string
  tiers: Tier[]
  tagIds: string[]
  locationKeys: string[]
  sources: SourceFilter[]
  /** Null matches both. */
  isArchived: boolean | null
}

export type ContactCriteria = ContactFilter & ContactOrder

export const NO_FILTERS = {
  tiers: [],
  tagIds: [],
  locationKeys: [],
  sources: [],
  isArchived: false,
}

const DEFAULT_ORDER: ContactOrder = { sortKey: 'name', isDescending: false }

export const DEFAULT_CRITERIA: ContactCriteria = { ...NO_FILTERS, ...DEFAULT_ORDER, searchText: '' }

export const ALL_CONTACTS_CRITERIA: ContactCriteria = { ...DEFAULT_CRITERIA, isArchived: null }

const SUMMARY_COLUMNS = {
  id: contacts.id,
  name: contacts.name,
  sortName: contacts.sortName,
  company: contacts.company,
  title: contacts.title,
  email: contacts.email,
  nickname: contacts.nickname,
  location: contacts.location,
  tier: contacts.tier,
  cadenceDays: contacts.cadenceDays,
  lastTouchAt: contacts.lastTouchAt,
  nextDueAt: contacts.nextDueAt,
  isCadenceDeferred: contacts.isCadenceDeferred,
  isArchived: contacts.isArchived,
}

export type ContactSummary = Pick<typeof contacts.$inferSelect, keyof typeof SUMMARY_COLUMNS> & {
  tagIds: string[]
  /** The search text occurs in a note, and not in the contact's own fields. */
  isNoteMatch: boolean
  /** A location filter is on, or the search text occurs in the location and not the name. */
  isLocationMatch: boolean
}

export type ContactPage = {
  offset: number
  contacts: ContactSummary[]
  /** The page ends with the last match, so it tells their number. */
  isLast: boolean
}

const TAG_IDS = sql`(
  SELECT json_group_array(tagId) FROM ${contactTags} WHERE contactId = ${contacts}.id)`.mapWith(
  (json: string): string[] => JSON.parse(json),
)

const FILTERED_TABLES = ['contacts', 'contactTags'] as const
export const SEARCHED_TABLES = [
  ...FILTERED_TABLES,
  'touches',
  'extractions',
  'followUps',
  'voiceNotes',
] as const

function hasSource(source: SourceFilter): SQL {
  if (source === 'manual') return eq(contacts.sources, [])
  return sql`instr(${contacts.sources}, ${JSON.stringify(source)}) > 0`
}

function hasTag(tagIds: string[]): SQL {
  return sql`${contacts.id} IN (
    SELECT ${contactTags.contactId} FROM ${contactTags} WHERE ${isOneOf(contactTags.tagId, tagIds)})`
}

function buildFilterCondition(criteria: ContactFilter): SQL | undefined {
  const { tiers, tagIds, locationKeys, sources, isArchived } = criteria
  return and(
    isArchived === null ? undefined : eq(contacts.isArchived, isArchived),
    tiers.length > 0 ? inArray(contacts.tier, tiers) : undefined,
    tagIds.length > 0 ? hasTag(tagIds) : undefined,
    or(...locationKeys.map(hasLocation)),
    or(...sources.map(hasSource)),
  )
}

export function hasFilters(criteria: ContactFilter): boolean {
  const condition = buildFilterCondition({ ...criteria, isArchived: criteria.isArchived || null })
  return condition !== undefined
}

/** Returns `limit` matches from `offset` on. In a search sorted by name, matching names come first. */
export async function listContacts(
  database: Queries,
  criteria: ContactCriteria,
  limit: number,
  offset = 0,
): Promise<ContactSummary[]> {
  const search = await buildSearchConditions(database, criteria.searchText)
  const isNoteMatch = (search ? not(search.matchesFields) : sql`0`).mapWith(Boolean)
  const matchesLocation =
    criteria.locationKeys.length > 0
      ? sql`1`
      : search && and(search.matchesLocation, not(search.matchesName))
  const isLocationMatch = sql`coalesce(${matchesLocation ?? 0}, 0)`.mapWith(Boolean)
  const filterCondition = buildFilterCondition(criteria)
  const orderTerms = buildOrderTerms(criteria)

  function selectContacts(condition: SQL | undefined, rowCount: number, skippedCount: number) {
    // Sorting and skipping read only an index. The table is read for the returned rows alone.
    const rowIds = database
      .select({ rowId: sql`rowid` })
      .from(contacts)
      .where(and(filterCondition, condition))
      .orderBy(...orderTerms)
      .limit(rowCount)
      .offset(skippedCount)
    return database
      .select({ ...SUMMARY_COLUMNS, tagIds: TAG_IDS, isNoteMatch, isLocationMatch })
      .from(contacts)
      .where(inArray(sql`rowid`, rowIds))
      .orderBy(...orderTerms)
  }

  if (!search || criteria.sortKey !== 'name') {
    return selectContacts(search?.matchesContact, limit, offset)
  }

  // Both queries follow an index and stop at their limit; ranking in one would read every match.
  const nameMatches = await selectContacts(search.matchesName, limit, offset)
  if (nameMatches.length === limit) return nameMatches
  const startsAfterNames = offset > 0 && nameMatches.length === 0
  const otherOffset = startsAfterNames
    ? offset - (await database.$count(contacts, and(filterCondition, search.matchesName)))
    : 0
  const otherCondition = and(search.matchesContact, not(search.matchesName))
  const otherMatches = await selectContacts(otherCondition, limit - nameMatches.length, otherOffset)
  return [...nameMatches, ...otherMatches]
}

export function buildContactListQuery(
  criteria: ContactCriteria,
  limit: number,
): LocalQuery<ContactSummary[]> {
  return {
    queryKey: ['contactList', criteria, limit],
    tables: SEARCHED_TABLES,
    read: (database) => listContacts(database, criteria, limit),
  }
}

export function buildContactPageQuery(
  criteria: ContactCriteria,
  limit: number,
  offset: number,
): LocalQuery<ContactPage> {
  return {
    queryKey: ['contactPage', criteria, limit, offset],
    tables: SEARCHED_TABLES,
    async read(database) {
      const rows = await listContacts(database, criteria, limit, offset)
      const isPastEnd = offset > 0 && rows.length === 0
      return { offset, contacts: rows, isLast: rows.length < limit && !isPastEnd }
    },
  }
}

/** Returns the ids of all matches that also meet `condition`, in no order. */
export async function listContactIds(
  database: Queries,
  criteria: ContactCriteria,
  condition?: SQL,
): Promise<string[]> {
  const search = await buildSearchConditions(database, criteria.searchText)
  const rows = await database
    .select({ id: contacts.id })
    .from(contacts)
    .where(and(condition, buildFilterCondition(criteria), search?.matchesContact))
  return rows.map(({ id }) => id)
}

export async function countContacts(
  database: Queries,
  criteria = ALL_CONTACTS_CRITERIA,
): Promise<number> {
  const search = await buildSearchConditions(database, criteria.searchText)
  return database.$count(contacts, and(buildFilterCondition(criteria), search?.matchesContact))
}

export function buildContactCountQuery(criteria: ContactCriteria): LocalQuery<number> {
  return {
    queryKey: ['contactCount', { ...criteria, ...DEFAULT_ORDER }],
    tables: criteria.searchText ? SEARCHED_TABLES : FILTERED_TABLES,
    read: (database) => countContacts(database, criteria),
  }
}
