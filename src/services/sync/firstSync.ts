/** The state of the first sync. It is stored with each page, so it survives a restart. */
import type { Database, Queries, TableName } from '@/services/database/createDatabase'
import { deleteValue, readValue, writeValue } from '@/services/database/keyValueStore'
import type { LocalQuery } from '@/services/database/localQuery'
import type { FirstSyncProgress, SyncStatusStore } from '@/stores/syncStatusStore'

import { restoreIndexes } from './suspendedIndexes'

const COMPLETION_KEY = 'sync.firstSyncCompletedAt'
const PROGRESS_KEY = 'sync.firstSyncProgress'

/** The tables that no pull fills. */
const DEVICE_TABLES: readonly TableName[] = ['edits', 'uploads', 'keyValues']

/** The tables that are complete once the preview is stored. */
const PREVIEWED_TABLES: readonly TableName[] = [
  'users',
  'tags',
  'draftTemplates',
  'savedFilters',
  ...DEVICE_TABLES,
]

export async function hasCompletedFirstSync(queries: Queries): Promise<boolean> {
  return (await readValue(queries, COMPLETION_KEY)) !== null
}

export async function completeFirstSync(database: Database, time: string): Promise<void> {
  await restoreIndexes(database)
  await database.runTransaction(async (transaction) => {
    await writeValue(transaction, COMPLETION_KEY, time)
    await deleteValue(transaction, PROGRESS_KEY)
  })
}

export async function readFirstSyncProgress(queries: Queries): Promise<FirstSyncProgress | null> {
  return JSON.parse((await readValue(queries, PROGRESS_KEY)) ?? 'null')
}

export function writeFirstSyncProgress(
  transaction: Queries,
  progress: FirstSyncProgress,
): Promise<void> {
  return writeValue(transaction, PROGRESS_KEY, JSON.stringify(progress))
}

function hasCompleteRecords(query: LocalQuery<unknown>, progress: FirstSyncProgress): boolean {
  const { totalCount, previewContactIds } = progress
  const completeTables = totalCount === null ? DEVICE_TABLES : PREVIEWED_TABLES
  if (query.tables.every((table) => completeTables.includes(table))) return true
  if (previewContactIds.length === 0) return false
  return query.previewContactIds?.every((id) => previewContactIds.includes(id)) ?? false
}

/**
 * Resolves once the device holds every record that `query` reads, or the first sync is interrupted.
 * The records that have arrived are then better than a wait without an end.
 */
export function waitForRecords(status: SyncStatusStore, query: LocalQuery<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = status.subscribe(resolveIfReadable)
    function resolveIfReadable(): void {
      const { firstSyncProgress: progress, error } = status.getState()
      if (progress && error === null && !hasCompleteRecords(query, progress)) return
      unsubscribe()
      resolve()
    }
    resolveIfReadable()
  })
}
