import { ApiError } from '@/services/api/ApiError'
import { createSyncStatusStore, type SyncStatusStore } from '@/stores/syncStatusStore'
import { createRetryingRunner } from '@/utils/retryingRunner'

import { discardOutdatedCursor } from './compatibility/cursor'
import type { SyncContext } from './context'
import { hasCompletedFirstSync, readFirstSyncProgress } from './firstSync'
import { pullChanges } from './pull'
import { pushPendingEdits } from './push'
import { restoreIndexes } from './suspendedIndexes'
import { countUnsentChanges } from './unsentCounts'

export type SyncEngine = {
  status: SyncStatusStore
  /** Pushes and pulls now. Rejects if that fails; a retry is scheduled in any case. */
  synchronize: () => Promise<void>
  /** Like `synchronize`, without waiting. */
  requestSync: () => void
  stop: () => void
}

export async function createSyncEngine(
  context: SyncContext,
  onSynchronized: () => Promise<void>,
): Promise<SyncEngine> {
  const { database } = context
  await discardOutdatedCursor(database)
  const status = createSyncStatusStore({
    hasCompletedFirstSync: await hasCompletedFirstSync(database),
    firstSyncProgress: await readFirstSyncProgress(database),
    ...(await countUnsentChanges(database)),
  })

  const unsubscribe = database.subscribe((tableNames) => {
    if (!tableNames.has('edits') && !tableNames.has('uploads')) return
    countUnsentChanges(database).then(
      (counts) => status.setState(counts),
      (error: unknown) => status.setState({ error }),
    )
  })

  const runner = createRetryingRunner(async () => {
    status.setState({ isSyncing: true })
    try {
      await pushPendingEdits(context)
      await pullChanges(context, (firstSyncProgress) =>
        status.setState({ firstSyncProgress, isOffline: false, error: null }),
      )
    } catch (error) {
      // The error lets queries read what a first sync has stored, and they need the indexes. If
      // those cannot be created, the next attempt reports why.
      if (status.getState().firstSyncProgress) await restoreIndexes(database).catch(() => undefined)
      const isOffline = error instanceof ApiError && error.isUnavailable
      status.setState({ isSyncing: false, isOffline, error })
      throw error
    }
    status.setState({
      isSyncing: false,
      isOffline: false,
      hasCompletedFirstSync: true,
      firstSyncProgress: null,
      error: null,
    })
    await onSynchronized()
  })

  return {
    status,
    synchronize: runner.run,
    requestSync: runner.requestRun,
    stop() {
      runner.stop()
      unsubscribe()
    },
  }
}
