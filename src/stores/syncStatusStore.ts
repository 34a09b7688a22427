import { createStore, type StoreApi } from 'zustand/vanilla'

export type SyncStatus = {
  /** The last sync found the server unreachable, too slow or failing. */
  isOffline: boolean
  isSyncing: boolean
  /** False until this device holds all of the account's records. */
  hasCompletedFirstSync: boolean
  /** Why the last sync failed; null after a success. */
  error: unknown
  /** Edits and uploads that wait for the network. */
  pendingCount: number
  /** Edits and uploads that wait for the user's decision. */
  failedCount: number
  activeUpload: { id: string; progress: number } | null
}

export type SyncStatusStore = StoreApi<SyncStatus>

export function createSyncStatusStore(initialStatus: Partial<SyncStatus> = {}): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    isOffline: false,
    isSyncing: false,
    hasCompletedFirstSync: false,
    error: null,
    pendingCount: 0,
    failedCount: 0,
    activeUpload: null,
    ...initialStatus,
  }))
}
