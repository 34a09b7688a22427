import { and, eq, notInArray, sql } from 'drizzle-orm'
import { z } from 'zod'

import { REQUEST_TIMEOUT_MS } from '@/services/api/createApiClient'
import { runTransfer } from '@/services/api/transfers'
import { isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import { edits, serverRecords, staleRecords, uploads } from '@/services/database/syncTables'
import type { FirstSyncProgress } from '@/stores/syncStatusStore'
import type { PullResponse as Page } from '@/types/generated'
import { zPullResponse } from '@/types/generated/zod.gen'
import type { CollectionName } from '@/types/records'

import { createChangeNotifier } from './changeNotifier'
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
import { createPageBuffer } from './pageBuffer'
import { markAllRecordsStale, markRecordsFresh, sweepStaleRecords } from './staleRecords'
import { suspendIndexes } from './suspendedIndexes'
import { replaceRecords } from './writeRecords'

/** `parseRecords` validates the changes, since the generated schema refuses another release's. */
const pageEnvelopeSchema = zPullResponse
  .extend({ changes: z.object({}) })
  .partial({ preview: true })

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
  const isDelivered = and(eq(edits.status, 'local'), isOneOf(edits.batchId, batchIds))
  return (await removeEdits(transaction, isDelivered)).map(({ collection }) => collection)
}

/** A page of long notes can outlast any fixed timeout on a slow connection. */
async function fetchPage(
  { api, clock }: SyncContext,
  cursor: string | null,
  isFirstSync: boolean,
): Promise<Page> {
  const { data } = await runTransfer(
    'download',
    (config) =>
      api.pullChanges({
        ...config,
        query: { since: cursor ?? undefined, preview: isFirstSync || undefined },
        responseValidator: (body) => pageEnvelopeSchema.parseAsync(body),
      }),
    { firstByteTimeoutMs: REQUEST_TIMEOUT_MS },
  )
  await clock.calibrate(data.serverTime)
  return data
}

/** An older server omits the collections that it does not have. */
function listPulledNames({ changes }: Page): CollectionName[] {
  return COLLECTION_NAMES.filter((name) => (changes[name]?.length ?? 0) > 0)
}

/** True if no record has edits or is stale. */
async function hasOnlyServerRows(transaction: Queries): Promise<boolean> {
  const [row] = await transaction.values<[number]>(sql`
    SELECT EXISTS (SELECT 1 FROM ${serverRecords}) OR EXISTS (SELECT 1 FROM ${staleRecords})`)
  return row?.[0] === 0
}

async function storeRecords(transaction: Queries, page: Page, canReplace: boolean): Promise<void> {
  if (page.isReset) await markAllRecordsStale(transaction)
  for (const name of listPulledNames(page)) {
    const states = parseRecords(name, page.changes[name])
    if (canReplace) {
      await replaceRecords(transaction, name, states)
    } else {
      await storeServerRecords(transaction, name, states)
      await markRecordsFresh(transaction, name, states.keys())
    }
  }
}

/** Stores `pages` with the cursor after them, and returns the collections that changed. */
async function storePages(
  transaction: Queries,
  pages: Page[],
  isFirstSync: boolean,
  deliveredBatchIds: string[],
): Promise<CollectionName[]> {
  // The records of a first sync are new, so comparing them with the stored rows would save nothing.
  const canReplace =
    isFirstSync && !pages.some(({ isReset }) => isReset) && (await hasOnlyServerRows(transaction))
  for (const page of pages) await storeRecords(transaction, page, canReplace)
  const pulledNames = pages.flatMap(listPulledNames)
  const lastPage = pages.at(-1)
  if (lastPage) await writeCursor(transaction, lastPage.cursor)
  if (!lastPage || lastPage.hasMore) return pulledNames

  const sweptNames = await sweepStaleRecords(transaction)
  const revertedNames = await removeLocalEdits(transaction, deliveredBatchIds)
  return [...pulledNames, ...sweptNames, ...revertedNames]
}

/** Returns the progress of a first sync after `page`. A sync of a single page has none. */
function advanceProgress(progress: FirstSyncProgress | null, page: Page): FirstSyncProgress | null {
  const { hasMore, isReset, preview, changes } = page
  if (!progress && !hasMore) return null
  if (preview) {
    return {
      storedCount: 0,
      totalCount: preview.recordCount,
      previewContactIds: preview.contactIds,
    }
  }
  const recordCount = listPulledNames(page).reduce((count, name) => count + changes[name].length, 0)
  if (!progress || isReset) {
    return { storedCount: recordCount, totalCount: null, previewContactIds: [] }
  }
  return { ...progress, storedCount: progress.storedCount + recordCount }
}

/** `onProgress` is called after each transaction of a first sync that has several pages. */
export async function pullChanges(
  context: SyncContext,
  onProgress?: (progress: FirstSyncProgress) => void,
): Promise<void> {
  const { database, clock } = context
  // Only a pull that starts after a batch was delivered is sure to contain what it caused.
  const [deliveredBatchIds, hasCompleted, storedProgress, storedCursor] = await Promise.all([
    listDeliveredBatchIds(database),
    hasCompletedFirstSync(database),
    readFirstSyncProgress(database),
    readCursor(database),
  ])
  const isFirstSync = !hasCompleted
  const notifier = createChangeNotifier(context)
  let progress = storedProgress
  const buffer = createPageBuffer((cursor) => fetchPage(context, cursor, isFirstSync), storedCursor)

  async function commitPages(pages: Page[]): Promise<void> {
    if (isFirstSync) progress = pages.reduce(advanceProgress, progress)
    const names = await database.runRepeatableTransaction(async (transaction) => {
      if (progress) await writeFirstSyncProgress(transaction, progress)
      // The preview is small, and Today waits for it.
      if (isFirstSync && pages.some(({ hasMore, preview }) => hasMore && !preview)) {
        await suspendIndexes(transaction)
      }
      return storePages(transaction, pages, isFirstSync, deliveredBatchIds)
    })
    notifier.add(names)
    if (progress) onProgress?.(progress)
    else if (!isFirstSync) notifier.notifyIfDue()
  }

  try {
    let pages = await buffer.takePages()
    while (pages.length > 0) {
      await commitPages(pages)
      pages = await buffer.takePages()
    }
    if (isFirstSync) await completeFirstSync(database, clock.now().toISOString())
  } finally {
    buffer.stop()
    notifier.notify()
  }
}
