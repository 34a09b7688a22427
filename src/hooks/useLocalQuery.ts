import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query'

import type { Queries, TableName } from '@/services/database/createDatabase'

import { useAccount } from './useAccount'

export type LocalQueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData' | 'gcTime' | 'structuralSharing'
> & {
  queryKey: QueryKey
  /** The tables that `read` selects from. The query reloads when one of them changes. */
  tables: readonly TableName[]
  /** Must not resolve to undefined; use null for a missing row. */
  read: (database: Queries) => PromiseLike<Data>
}

/** Reads from the device's database, and never waits for the network. */
export function useLocalQuery<Data>(options: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { tables, read, ...queryOptions } = options
  const { database } = useAccount()
  return useQuery({
    ...queryOptions,
    queryFn: async () => read(database),
    meta: { tables },
    staleTime: Infinity,
  })
}
