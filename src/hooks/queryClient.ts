import { QueryClient, type Query } from '@tanstack/react-query'

import { ApiError } from '@/services/api/ApiError'
import type { TableName } from '@/services/database/createDatabase'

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

export async function reloadQueries(
  queryClient: QueryClient,
  changedTables: ReadonlySet<TableName>,
): Promise<void> {
  const predicate = (query: Query): boolean =>
    query.meta?.tables?.some((table) => changedTables.has(table)) ?? false
  // Invalidation does not restart a query's first fetch, which may have read the old rows.
  await queryClient.cancelQueries({ predicate })
  await queryClient.invalidateQueries({ predicate })
}
