import { asc, eq } from 'drizzle-orm'
import { alias } from 'drizzle-orm/sqlite-core'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, duplicatePairs, touches } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Contact } from '@/types/contacts'
import type { RecordOf } from '@/types/records'

export type ComparedContact = Contact & { touchCount: number }

export type DuplicateComparison = {
  pair: RecordOf<'duplicatePairs'>
  /** The contact with more history comes first, and is the suggested merge target. */
  contacts: [ComparedContact, ComparedContact]
  /** The zero-based position of this pair among the open ones. */
  index: number
  pairCount: number
}

const otherContacts = alias(contacts, 'otherContacts')
const isOpen = eq(duplicatePairs.isDismissed, false)

export async function countOpenPairs(database: Queries): Promise<number> {
  return database.$count(duplicatePairs, isOpen)
}

export function buildOpenPairCountQuery(): LocalQuery<number> {
  return {
    queryKey: ['duplicatePairCount'],
    tables: ['duplicatePairs'],
    read: countOpenPairs,
  }
}

/** Returns the open pair at `offset`, wrapping around at the end, or null if there is none. */
export async function readComparison(
  database: Queries,
  offset: number,
): Promise<DuplicateComparison | null> {
  const pairCount = await countOpenPairs(database)
  const index = offset % Math.max(pairCount, 1)
  const row = await database
    .select({ pair: duplicatePairs, contact: contacts, otherContact: otherContacts })
    .from(duplicatePairs)
    .innerJoin(contacts, eq(contacts.id, duplicatePairs.contactId))
    .innerJoin(otherContacts, eq(otherContacts.id, duplicatePairs.otherContactId))
    .where(isOpen)
    .orderBy(asc(contacts.sortName), asc(duplicatePairs.id))
    .limit(1)
    .offset(index)
    .get()
  if (!row) return null

  const first = await addTouchCount(database, row.contact)
  const second = await addTouchCount(database, row.otherContact)
  const isSecondPreferred =
    (second.touchCount - first.touchCount || countDetails(second) - countDetails(first)) > 0
  return {
    pair: row.pair,
    contacts: isSecondPreferred ? [second, first] : [first, second],
    index,
    pairCount,
  }
}

export function buildComparisonQuery(offset: number): LocalQuery<DuplicateComparison | null> {
  return {
    queryKey: ['duplicateComparison', offset],
    tables: ['duplicatePairs', 'contacts', 'touches'],
    read: (database) => readComparison(database, offset),
  }
}

export function keepBothContacts(account: Account, pairId: string): Promise<WriteResult> {
  return account.records.write([updateRecord('duplicatePairs', pairId, { isDismissed: true })])
}

/** Needs the server. Unsent edits go first, so that the merge sees what the user saw. */
export async function mergePair(account: Account, pairId: string, targetContactId: string) {
  await account.sync.synchronize()
  await account.api.mergeDuplicates({ path: { pair_id: pairId }, body: { targetContactId } })
  await account.sync.synchronize()
}

/** Returns the number of pairs that the scan added. */
export async function scanForDuplicates(account: Account): Promise<number> {
  await account.sync.synchronize()
  const { data } = await account.api.scanDuplicates()
  await account.sync.synchronize()
  return data.newPairCount
}

async function addTouchCount(database: Queries, contact: Contact): Promise<ComparedContact> {
  return {
    ...contact,
    touchCount: await database.$count(touches, eq(touches.contactId, contact.id)),
  }
}

function countDetails({ email, phone, company, title, profileUrl }: Contact): number {
  return [email, phone, company, title, profileUrl].filter(Boolean).length
}
