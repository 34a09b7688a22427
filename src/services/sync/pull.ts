import { and, eq, notInArray } from 'drizzle-orm'

import { isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import { readValue, writeValue } from '@/services/database/keyValueStore'
import { edits, uploads } from '@/services/database/syncTables'
import type { PullResponse } from '@/types/generated'
import type { AnyRecord, CollectionName } from '@/types/records'

import { COLLECTION_NAMES } from './collections'
import type { SyncContext } from './context'
import { removeEdits, storeServerRecords } from './overlay'
import { markAllRecordsStale, markRecordsFresh, sweepStaleRecords } from './staleRecords'

const CURSOR_KEY = 'sync.cursor'
const FIRST_SYNC_KEY = 'sync.firstSyncCompletedAt'
/** Screens reload their queries on each notification, so a long pull spaces them out. */
const NOTIFICATION_INTERVAL_MS = 2000

export async function hasCompletedFirstSync(queries: Queries): Promise<boolean> {
  return (await readValue(queries, FIRST_SYNC_KEY)) !== null
}

/** Lists the batches that the server has received in full, and that still have local edits. */
async function listDeliveredBatchIds(queries: Queries): Promise<string[]> {
  const pendingBatchIds = queries
    .select({ id: edits.batchId })
    .from(edits)
    .where(eq(edits.status, 'pending'))
  const uploadIds = queries.select({ id: uploads.id }).from(uploads)
  const rows = await queries
    .selectDistinct({ id: edits.batchId })
    .from(edits)
    .where(
      and(
        eq(edits.status, 'local'),
        notInArray(edits.batchId, pendingBatchIds),
        notInArray(edits.batchId, uploadIds),
      ),
    )
  return rows.map((row) => row.id)
}

async function removeLocalEdits(
  transaction: Queries,
  batchIds: string[],
): Promise<CollectionName[]> {
  if (batchIds.length === 0) return []
  const localEdits = await transaction
    .select()
    .from(edits)
    .where(and(eq(edits.status, 'local'), isOneOf(edits.batchId, batchIds)))
  await removeEdits(transaction, localEdits)
  return localEdits.map((edit) => edit.collection)
}

/** Stores a page with its cursor, and returns the collections that changed. */
async function storePage(
  transaction: Queries,
  page: PullResponse,
  deliveredBatchIds: string[],
): Promise<CollectionName[]> {
  if (page.isReset) await markAllRecordsStale(transaction)
  const pulledNames = COLLECTION_NAMES.filter((name) => page.changes[name].length > 0)
  for (const name of pulledNames) {
    const records: AnyRecord[] = page.changes[name]
    const states = new Map(records.map((record) => [record.id, record]))
    await storeServerRecords(transaction, name, states)
    await markRecordsFresh(transaction, name, states.keys())
  }
  await writeValue(transaction, CURSOR_KEY, page.cursor)
  if (page.hasMore) return pulledNames

  if (!(await hasCompletedFirstSync(transaction))) {
    await writeValue(transaction, FIRST_SYNC_KEY, page.serverTime)
  }
  const sweptNames = await sweepStaleRecords(transaction)
  const settledNames = await removeLocalEdits(transaction, deliveredBatchIds)
  return [...pulledNames, ...sweptNames, ...settledNames]
}

export async function pullChanges({ api, database, clock }: SyncContext): Promise<void> {
  // Only a pull that starts after a batch was delivered is sure to contain what it caused.
  const deliveredBatchIds = await listDeliveredBatchIds(database)
  const changedNames = new Set<CollectionName>()
  let cursor = await readValue(database, CURSOR_KEY)
  let nextNotificationTime = 0
  let hasMore = true
  try {
    while (hasMore) {
      const { data: page } = await api.pullChanges({ query: { since: cursor ?? undefined } })
      await clock.calibrate(page.serverTime)
      const names = await database.runTransaction((transaction) =>
        storePage(transaction, page, deliveredBatchIds),
      )
      names.forEach((name) => changedNames.add(name))
      cursor = page.cursor
      hasMore = page.hasMore
      if (clock.now().getTime() >= nextNotificationTime) {
        database.notifyChanged(changedNames)
        changedNames.clear()
        nextNotificationTime = clock.now().getTime() + NOTIFICATION_INTERVAL_MS
      }
    }
  } finally {
    database.notifyChanged(changedNames)
  }
}
