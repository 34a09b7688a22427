import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'

import { useAccount } from '@/hooks/session/useAccount'
import type { LocalQuery } from '@/services/database/localQuery'
import { waitForRecords } from '@/services/sync/firstSync'

type LocalQueryOptions<Data> = Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'gcTime'>

/** Reads from the device's database. It stays pending while a running first sync lacks some of its rows. */
export function useLocalQuery<Data>(
  query: LocalQuery<Data>,
  options?: LocalQueryOptions<Data>,
): UseQueryResult<Data> {
  const { queryKey, tables, read } = query
  const { database, sync } = useAccount()
  return useQuery({
    ...options,
    queryKey,
    queryFn: async () => {
      await waitForRecords(sync.status, query)
      return read(database)
    },
    meta: { tables },
    staleTime: Infinity,
  })
}
