import { focusManager, QueryClient, type QueryFilters } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { ApiError } from '@/services/api/ApiError'
import type { TableName } from '@/services/database/createDatabase'
import type { Account } from '@/services/session/openAccount'
import { COLLECTION_NAMES } from '@/services/sync/collections'

declare module '@tanstack/react-query' {
  interface Register {
    /** A query reloads whenever one of its `tables` changes. */
    queryMeta: { tables?: readonly TableName[] }
  }
}

/** Retries a server fault once. Without a response, the user has already waited or is offline. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && (error.status ?? 0) >= 500
}

export function createQueryClient(): QueryClient {
  // With the default network mode, React Query would pause local reads and writes while offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: shouldRetryQuery },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
}

function matchTables(changedTables: ReadonlySet<TableName>): QueryFilters {
  return {
    predicate: (query) => query.meta?.tables?.some((table) => changedTables.has(table)) ?? false,
  }
}

export async function reloadQueries(
  queryClient: QueryClient,
  changedTables: ReadonlySet<TableName>,
): Promise<void> {
  // Invalidation does not restart a query's first fetch, which may have read the old rows.
  await queryClient.cancelQueries(matchTables(changedTables))
  await queryClient.invalidateQueries(matchTables(changedTables))
}

/** Keeps the queries current with the account's database. Returns the function that stops it. */
export function subscribeQueries(
  queryClient: QueryClient,
  { database, sync }: Account,
): () => void {
  const { hasCompletedFirstSync, firstSyncProgress } = sync.status.getState()
  let isDatabaseNew = !hasCompletedFirstSync && !firstSyncProgress
  const unsubscribeFromTables = database.subscribe((changedTables) => {
    // Results from before the first records would show empty states while the queries reload.
    if (isDatabaseNew) void queryClient.resetQueries(matchTables(changedTables))
    else void reloadQueries(queryClient, changedTables)
    isDatabaseNew = false
  })
  const unsubscribeFromPreviews = sync.status.subscribe((status, previousStatus) => {
    const contactIds = status.firstSyncProgress?.previewContactIds
    const previousContactIds = previousStatus.firstSyncProgress?.previewContactIds
    // Compared by value, because a resumed pull parses the same ids into a new array.
    if (!contactIds || contactIds.join() === previousContactIds?.join()) return
    void queryClient.resetQueries(matchTables(new Set(COLLECTION_NAMES)))
    isDatabaseNew = false
  })
  return () => {
    unsubscribeFromTables()
    unsubscribeFromPreviews()
  }
}

/** Refetches stale queries on a return to the foreground, as React Query does in a browser. */
export function refetchOnForeground(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') focusManager.onFocus()
  })
  return () => subscription.remove()
}
