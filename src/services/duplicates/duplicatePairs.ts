import { eq } from 'drizzle-orm'
import { alias } from 'drizzle-orm/sqlite-core'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, duplicatePairs } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Contact } from '@/types/contacts'
import type { RecordOf } from '@/types/records'

export type Confidence = RecordOf<'duplicatePairs'>['confidence']

export type PairedContact = Pick<
  Contact,
  'id' | 'name' | 'title' | 'company' | 'email' | 'phone' | 'sources'
>

export type OpenPair = Pick<RecordOf<'duplicatePairs'>, 'id' | 'reason' | 'confidence'> & {
  contact: PairedContact
  otherContact: PairedContact
}

const otherContacts = alias(contacts, 'otherContacts')
const isOpen = eq(duplicatePairs.isDismissed, false)

function pickColumns(table: typeof contacts | typeof otherContacts) {
  const { id, name, title, company, email, phone, sources } = table
  return { id, name, title, company, email, phone, sources }
}

export function listOpenPairs(database: Queries): Promise<OpenPair[]> {
  return database
    .select({
      id: duplicatePairs.id,
      reason: duplicatePairs.reason,
      confidence: duplicatePairs.confidence,
      contact: pickColumns(contacts),
      otherContact: pickColumns(otherContacts),
    })
    .from(duplicatePairs)
    .innerJoin(contacts, eq(contacts.id, duplicatePairs.contactId))
    .innerJoin(otherContacts, eq(otherContacts.id, duplicatePairs.otherContactId))
    .where(isOpen)
    .orderBy(contacts.sortName, duplicatePairs.id)
}

export function buildOpenPairsQuery(): LocalQuery<OpenPair[]> {
  return { queryKey: ['openPairs'], tables: ['duplicatePairs', 'contacts'], read: listOpenPairs }
}

export function buildOpenPairCountQuery(): LocalQuery<number> {
  return {
    queryKey: ['duplicatePairCount'],
    tables: ['duplicatePairs'],
    read: (database) => database.$count(duplicatePairs, isOpen),
  }
}

export function dismissPairs(account: Account, pairIds: readonly string[]): Promise<WriteResult> {
  return account.records.write(
    pairIds.map((pairId) => updateRecord('duplicatePairs', pairId, { isDismissed: true })),
  )
}
