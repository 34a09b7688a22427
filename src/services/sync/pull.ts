import { and, eq, notInArray } from 'drizzle-orm'
import { z } from 'zod'

import { isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import { readValue, writeValue } from '@/services/database/keyValueStore'
import { edits, uploads } from '@/services/database/syncTables'
import type { PullResponse, WarmlistApi } from '@/types/generated'
import { zPullResponse } from '@/types/generated/zod.gen'
import type { CollectionName } from '@/types/records'

import { COLLECTION_NAMES } from './collections'
import { readCursor, writeCursor } from './compatibility/cursor'
import { parseRecords } from './compatibility/parseRecords'
import type { SyncContext } from './context'
import { removeEdits, storeServerRecords } from './overlay'
import type { RecordStates } from './recordRows'
import { markAllRecordsStale, markRecordsFresh, sweepStaleRecords } from './staleRecords'

const FIRST_SYNC_KEY = 'sync.firstSyncCompletedAt'
/** Screens reload their queries on each notification, so a long pull spaces them out. */
const NOTIFICATION_INTERVAL_MS = 2000

/** `parseRecords` validates the changes, since the generated schema refuses another release's. */
const pageEnvelopeSchema = zPullResponse.extend({ changes: z.object({}) })

type Page = Omit<PullResponse, 'changes'> & { changes: Map<CollectionName, RecordStates> }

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

async function fetchPage(api: WarmlistApi, cursor: string | null): Promise<Page> {
  const { data } = await api.pullChanges({
    query: { since: cursor ?? undefined },
    responseValidator: (body) => pageEnvelopeSchema.parseAsync(body),
  })
  const changes: Page['changes'] = new Map()
  for (const name of COLLECTION_NAMES) {
    // An older server omits the collections that it does not have.
    const records = data.changes[name] ?? []
    if (records.length > 0) changes.set(name, parseRecords(name, records))
  }
  return { ...data, changes }
}

/** Stores a page with its cursor, and returns the collections that changed. */
async function storePage(
  transaction: Queries,
  page: Page,
  deliveredBatchIds: string[],
): Promise<CollectionName[]> {
  if (page.isReset) await markAllRecordsStale(transaction)
  const pulledNames = [...page.changes.keys()]
  for (const [name, states] of page.changes) {
    await storeServerRecords(transaction, name, states)
    await markRecordsFresh(transaction, name, states.keys())
  }
  await writeCursor(transaction, page.cursor)
  if (page.hasMore) return pulledNames

  if (!(await hasCompletedFirstSync(transaction))) {
    await writeValue(transaction, FIRST_SYNC_KEY, page.serverTime)
  }
  const sweptNames = await sweepStaleRecords(transaction)
  const revertedNames = await removeLocalEdits(transaction, deliveredBatchIds)
  return [...pulledNames, ...sweptNames, ...revertedNames]
}

export async function pullChanges({ api, database, clock }: SyncContext): Promise<void> {
  // Only a pull that starts after a batch was delivered is sure to contain what it caused.
  const deliveredBatchIds = await listDeliveredBatchIds(database)
  const changedNames = new Set<CollectionName>()
  let cursor = await readCursor(database)
  let nextNotificationTime = 0
  let hasMore = true
  try {
    while (hasMore) {
      const page = await fetchPage(api, cursor)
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
