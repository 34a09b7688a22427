import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'

import { useAccount } from '@/hooks/session/useAccount'
import type { LocalQuery } from '@/services/database/localQuery'

type LocalQueryOptions<Data> = Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'gcTime'>

/** Reads from the device's database, and never waits for the network. */
export function useLocalQuery<Data>(
  { queryKey, tables, read }: LocalQuery<Data>,
  options?: LocalQueryOptions<Data>,
): UseQueryResult<Data> {
  const { database } = useAccount()
  return useQuery({
    ...options,
    queryKey,
    queryFn: async () => read(database),
    meta: { tables },
    staleTime: Infinity,
  })
}
