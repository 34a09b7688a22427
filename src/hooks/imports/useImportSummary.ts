import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'

import { useAccount } from '@/hooks/session/useAccount'
import type { ImportSummary } from '@/types/generated'

const POLL_INTERVAL_MS = 1000

function getQueryKey(importId: string) {
  return ['imports', importId]
}

/** Polls the import until it ends. */
export function useImportSummary(importId: string): UseQueryResult<ImportSummary> {
  const { api } = useAccount()
  return useQuery({
    queryKey: getQueryKey(importId),
    queryFn: async () => (await api.getImport({ path: { import_id: importId } })).data,
    refetchInterval: ({ state }) => (state.data?.status === 'importing' ? POLL_INTERVAL_MS : false),
    // An upgrade changes the count of contacts over the limit, and a merge that of duplicates.
    meta: { tables: ['users', 'duplicatePairs'] },
  })
}

export function useSetDeferredCadence(importId: string): UseMutationResult<void, Error, boolean> {
  const { api, sync } = useAccount()
  const queryClient = useQueryClient()
  return useMutation({
    async mutationFn(isCadenceDeferred: boolean) {
      const { data } = await api.updateDeferredCadence({
        path: { import_id: importId },
        body: { isCadenceDeferred },
      })
      queryClient.setQueryData(getQueryKey(importId), data)
      sync.requestSync()
    },
  })
}
