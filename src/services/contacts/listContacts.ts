import { and, eq, inArray, not, or, sql, type SQL } from 'drizzle-orm'

import { isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, contactTags } from '@/services/database/tables'
import { hasLocation } from '@/services/search/locations'
import { buildSearchConditions } from '@/services/search/searchConditions'
import type { Contact, SourceKind, Tier } from '@/types/contacts'

/** `manual` selects the contacts that no import has touched. */
export type SourceFilter = SourceKind | 'manual'

/** A contact matches any value of each non-empty list, and all of the lists. */
export type ContactCriteria = {
  searchText: string
  tiers: Tier[]
  tagIds: string[]
  locationKeys: string[]
  sources: SourceFilter[]
  /** Null matches both. */
  isArchived: boolean | null
  sortKey: 'name' | 'dueDate'
}

export const NO_FILTERS = {
  tiers: [],
  tagIds: [],
  locationKeys: [],
  sources: [],
  isArchived: false,
}

export const DEFAULT_CRITERIA: ContactCriteria = { ...NO_FILTERS, searchText: '', sortKey: 'name' }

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
  /** The search text occurs in a note, and not in the contact's own fields. */
  isNoteMatch: boolean
  /** The search text or the location filter selected the contact by its location. */
  isLocationMatch: boolean
}

const SORT_COLUMNS = {
  name: [contacts.sortName, contacts.id],
  dueDate: [contacts.isCadenceDeferred, contacts.nextDueAt, contacts.sortName, contacts.id],
}

function hasSource(source: SourceFilter): SQL {
  if (source === 'manual') return eq(contacts.sources, [])
  return sql`instr(${contacts.sources}, ${JSON.stringify(source)}) > 0`
}

function hasTag(tagIds: string[]): SQL {
  return sql`${contacts.id} IN (
    SELECT ${contactTags.contactId} FROM ${contactTags} WHERE ${isOneOf(contactTags.tagId, tagIds)})`
}

function buildFilterCondition(criteria: ContactCriteria): SQL | undefined {
  const { tiers, tagIds, locationKeys, sources, isArchived } = criteria
  return and(
    isArchived === null ? undefined : eq(contacts.isArchived, isArchived),
    tiers.length > 0 ? inArray(contacts.tier, tiers) : undefined,
    tagIds.length > 0 ? hasTag(tagIds) : undefined,
    or(...locationKeys.map(hasLocation)),
    or(...sources.map(hasSource)),
  )
}

export function hasFilters(criteria: ContactCriteria): boolean {
  const condition = buildFilterCondition({ ...criteria, isArchived: criteria.isArchived || null })
  return condition !== undefined
}

/** Returns the first `limit` matches. In a search sorted by name, matching names come first. */
export async function listContacts(
  database: Queries,
  criteria: ContactCriteria,
  limit: number,
): Promise<ContactSummary[]> {
  const search = await buildSearchConditions(database, criteria.searchText)
  const isNoteMatch = (search ? not(search.matchesFields) : sql`0`).mapWith(Boolean)
  const matchesLocation = criteria.locationKeys.length > 0 ? sql`1` : search?.matchesLocation
  const isLocationMatch = sql`coalesce(${matchesLocation ?? 0}, 0)`.mapWith(Boolean)
  const selectContacts = (condition: SQL | undefined, rowCount: number) =>
    database
      .select({ ...SUMMARY_COLUMNS, isNoteMatch, isLocationMatch })
      .from(contacts)
      .where(and(buildFilterCondition(criteria), condition))
      .orderBy(...SORT_COLUMNS[criteria.sortKey])
      .limit(rowCount)

  if (!search || criteria.sortKey === 'dueDate')
    return selectContacts(search?.matchesContact, limit)

  // Both queries follow an index and stop at their limit; ranking in one would read every match.
  const nameMatches = await selectContacts(search.matchesName, limit)
  if (nameMatches.length === limit) return nameMatches
  const otherCondition = and(search.matchesContact, not(search.matchesName))
  return [...nameMatches, ...(await selectContacts(otherCondition, limit - nameMatches.length))]
}

export function buildContactListQuery(
  criteria: ContactCriteria,
  limit: number,
): LocalQuery<ContactSummary[]> {
  return {
    queryKey: ['contactList', criteria, limit],
    tables: ['contacts', 'contactTags', 'touches', 'extractions', 'followUps', 'voiceNotes'],
    read: (database) => listContacts(database, criteria, limit),
  }
}

export async function listContactIds(
  database: Queries,
  criteria: ContactCriteria,
): Promise<string[]> {
  const search = await buildSearchConditions(database, criteria.searchText)
  const rows = await database
    .select({ id: contacts.id })
    .from(contacts)
    .where(and(buildFilterCondition(criteria), search?.matchesContact))
  return rows.map(({ id }) => id)
}

/** Counts the contacts that pass the filters. It ignores the search text. */
export function countContacts(
  database: Queries,
  criteria = ALL_CONTACTS_CRITERIA,
): Promise<number> {
  return database.$count(contacts, buildFilterCondition(criteria))
}

export function buildContactCountQuery(criteria: ContactCriteria): LocalQuery<number> {
  return {
    queryKey: ['contactCount', { ...criteria, searchText: '', sortKey: 'name' }],
    tables: ['contacts', 'contactTags'],
    read: (database) => countContacts(database, criteria),
  }
}

export function buildContactsByIdQuery(contactIds: string[]): LocalQuery<Contact[]> {
  return {
    queryKey: ['contactsById', contactIds],
    tables: ['contacts'],
    read: (database) => database.select().from(contacts).where(isOneOf(contacts.id, contactIds)),
  }
}
