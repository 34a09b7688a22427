import { and, eq, notInArray } from 'drizzle-orm'
import { z } from 'zod'

import { isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import { edits, uploads } from '@/services/database/syncTables'
import type { FirstSyncProgress } from '@/stores/syncStatusStore'
import type { PullResponse } from '@/types/generated'
import { zPullResponse } from '@/types/generated/zod.gen'
import type { CollectionName } from '@/types/records'

import { COLLECTION_NAMES } from './collections'
import { readCursor, writeCursor } from './compatibility/cursor'
import { parseRecords } from './compatibility/parseRecords'
import type { SyncContext } from './context'
import {
  completeFirstSync,
  hasCompletedFirstSync,
  readFirstSyncProgress,
  writeFirstSyncProgress,
} from './firstSync'
import { removeEdits, storeServerRecords } from './overlay'
import type { RecordStates } from './recordRows'
import { markAllRecordsStale, markRecordsFresh, sweepStaleRecords } from './staleRecords'
import { restoreIndexes, suspendIndexes } from './suspendedIndexes'

/** Screens reload their queries on each notification, so a long pull spaces them out. */
const NOTIFICATION_INTERVAL_MS = 2000

/** `parseRecords` validates the changes, since the generated schema refuses another release's. */
const pageEnvelopeSchema = zPullResponse
  .extend({ changes: z.object({}) })
  .partial({ preview: true })

type Page = Omit<PullResponse, 'changes'> & { changes: Map<CollectionName, RecordStates> }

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

async function fetchPage(
  { api, clock }: SyncContext,
  cursor: string | null,
  isFirstSync: boolean,
): Promise<Page> {
  const { data } = await api.pullChanges({
    query: { since: cursor ?? undefined, preview: isFirstSync || undefined },
    responseValidator: (body) => pageEnvelopeSchema.parseAsync(body),
  })
  await clock.calibrate(data.serverTime)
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

  const sweptNames = await sweepStaleRecords(transaction)
  const revertedNames = await removeLocalEdits(transaction, deliveredBatchIds)
  return [...pulledNames, ...sweptNames, ...revertedNames]
}

/** Returns the progress of a first sync after `page`, or null after its last page. */
function advanceProgress(progress: FirstSyncProgress | null, page: Page): FirstSyncProgress | null {
  const { hasMore, isReset, preview, changes } = page
  if (!hasMore) return null
  if (preview) {
    return {
      storedCount: 0,
      totalCount: preview.recordCount,
      previewContactIds: preview.contactIds,
    }
  }
  const recordCount = [...changes.values()].reduce((count, states) => count + states.size, 0)
  if (!progress || isReset) {
    return { storedCount: recordCount, totalCount: null, previewContactIds: [] }
  }
  return { ...progress, storedCount: progress.storedCount + recordCount }
}

async function storeProgress(
  transaction: Queries,
  page: Page,
  progress: FirstSyncProgress | null,
): Promise<void> {
  if (!progress) return completeFirstSync(transaction, page.serverTime)
  // The preview is small, and Today waits for it.
  if (!page.preview) await suspendIndexes(transaction)
  await writeFirstSyncProgress(transaction, progress)
}

/** `onProgress` is called after each page of a first sync but the last. */
export async function pullChanges(
  context: SyncContext,
  onProgress?: (progress: FirstSyncProgress) => void,
): Promise<void> {
  const { database, clock } = context
  // Only a pull that starts after a batch was delivered is sure to contain what it caused.
  const deliveredBatchIds = await listDeliveredBatchIds(database)
  const isFirstSync = !(await hasCompletedFirstSync(database))
  const changedNames = new Set<CollectionName>()
  let progress = isFirstSync ? await readFirstSyncProgress(database) : null
  let nextNotificationTime = 0
  let nextPage: Promise<Page> | null = fetchPage(context, await readCursor(database), isFirstSync)
  try {
    while (nextPage) {
      const page: Page = await nextPage
      // The next page downloads while this one is stored. Its failure is thrown when it is awaited.
      nextPage = page.hasMore ? fetchPage(context, page.cursor, isFirstSync) : null
      nextPage?.catch(() => undefined)
      if (isFirstSync) progress = advanceProgress(progress, page)
      if (isFirstSync && !page.hasMore) await restoreIndexes(database)
      const names = await database.runTransaction(async (transaction) => {
        if (isFirstSync) await storeProgress(transaction, page, progress)
        return storePage(transaction, page, deliveredBatchIds)
      })
      names.forEach((name) => changedNames.add(name))
      if (progress) {
        onProgress?.(progress)
      } else if (clock.now().getTime() >= nextNotificationTime) {
        database.notifyChanged(changedNames)
        changedNames.clear()
        nextNotificationTime = clock.now().getTime() + NOTIFICATION_INTERVAL_MS
      }
    }
  } finally {
    database.notifyChanged(changedNames)
  }
}
