/** The state of the first sync. It is stored with each page, so it survives a restart. */
import type { Queries, TableName } from '@/services/database/createDatabase'
import { deleteValue, readValue, writeValue } from '@/services/database/keyValueStore'
import type { LocalQuery } from '@/services/database/localQuery'
import type { FirstSyncProgress, SyncStatusStore } from '@/stores/syncStatusStore'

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

export async function completeFirstSync(transaction: Queries, time: string): Promise<void> {
  await writeValue(transaction, COMPLETION_KEY, time)
  await deleteValue(transaction, PROGRESS_KEY)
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

function hasCompleteRecords(query: LocalQuery<unknown>, progress: FirstSyncProgress | null) {
  if (!progress || query.tables.every((table) => DEVICE_TABLES.includes(table))) return true
  const { previewContactIds } = progress
  if (previewContactIds.length === 0) return false
  return (
    query.previewContactIds?.every((id) => previewContactIds.includes(id)) ??
    query.tables.every((table) => PREVIEWED_TABLES.includes(table))
  )
}

/** Resolves once the device holds every record that `query` reads. */
export function waitForRecords(status: SyncStatusStore, query: LocalQuery<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = status.subscribe(resolveIfComplete)
    function resolveIfComplete(): void {
      if (!hasCompleteRecords(query, status.getState().firstSyncProgress)) return
      unsubscribe()
      resolve()
    }
    resolveIfComplete()
  })
}
