import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'

import { useAccount } from '@/hooks/session/useAccount'
import type { ImportMergePage, ImportSummary } from '@/types/generated'

const POLL_INTERVAL_MS = 1000
const FIRST_MERGE_PAGE_SIZE = 5
const MERGE_PAGE_SIZE = 50

/** The prefix of every query about imports. */
export const IMPORTS_QUERY_KEY = ['imports']

export function getSummaryQueryKey(importId: string): string[] {
  return [...IMPORTS_QUERY_KEY, 'summary', importId]
}

function isRunning({ status, undoStatus }: ImportSummary): boolean {
  return status === 'importing' || undoStatus === 'running'
}

/** Polls while the import or its undo runs. */
export function useImportSummary(importId: string): UseQueryResult<ImportSummary> {
  const { api } = useAccount()
  return useQuery({
    queryKey: getSummaryQueryKey(importId),
    queryFn: async () => (await api.getImport({ path: { import_id: importId } })).data,
    refetchInterval: ({ state }) =>
      state.data && isRunning(state.data) ? POLL_INTERVAL_MS : false,
    // An upgrade changes the count of contacts over the plan limit.
    meta: { tables: ['users'] },
  })
}

/** Newest first. */
export function useImportHistory(): UseQueryResult<ImportSummary[]> {
  const { api } = useAccount()
  return useQuery({
    queryKey: [...IMPORTS_QUERY_KEY, 'history'],
    queryFn: async () => (await api.listImports()).data.imports,
    refetchInterval: ({ state }) => (state.data?.some(isRunning) ? POLL_INTERVAL_MS : false),
    meta: { tables: ['sourceConnections'] },
  })
}

/** The rows of the import that joined an existing contact. */
export function useImportMerges(
  importId: string,
): UseInfiniteQueryResult<InfiniteData<ImportMergePage>> {
  const { api } = useAccount()
  return useInfiniteQuery({
    queryKey: [...IMPORTS_QUERY_KEY, 'merges', importId],
    async queryFn({ pageParam: offset }) {
      const query = { offset, limit: offset === 0 ? FIRST_MERGE_PAGE_SIZE : MERGE_PAGE_SIZE }
      return (await api.listImportMerges({ path: { import_id: importId }, query })).data
    },
    initialPageParam: 0,
    getNextPageParam({ merges, totalCount }, _, offset) {
      const nextOffset = offset + merges.length
      return merges.length > 0 && nextOffset < totalCount ? nextOffset : undefined
    },
    // A deleted contact's name must leave the list.
    meta: { tables: ['contacts'] },
    gcTime: 0,
  })
}
