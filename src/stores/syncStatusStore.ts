import { createStore, type StoreApi } from 'zustand/vanilla'

export type FirstSyncProgress = {
  storedCount: number
  /** Null if the server is too old to send it. */
  totalCount: number | null
  /** The contacts of Today's list, whose records are complete. Empty if the list has not arrived. */
  previewContactIds: string[]
}

export type SyncStatus = {
  /** The last sync found the server unreachable, too slow or failing. */
  isOffline: boolean
  isSyncing: boolean
  /** False until this device holds all of the account's records. */
  hasCompletedFirstSync: boolean
  /** Set between the first and the last page of a first sync. */
  firstSyncProgress: FirstSyncProgress | null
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
    firstSyncProgress: null,
    error: null,
    pendingCount: 0,
    failedCount: 0,
    activeUpload: null,
    ...initialStatus,
  }))
}
