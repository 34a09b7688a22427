import { useStore } from 'zustand'

import { useAccount } from '@/hooks/session/useAccount'
import type { SyncStatus } from '@/stores/syncStatusStore'

/** The status changes on every sync, so large components should select the part they need. */
export function useSyncStatus(): SyncStatus
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value
export function useSyncStatus(select = (status: SyncStatus): unknown => status): unknown {
  return useStore(useAccount().sync.status, select)
}
