import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { usePlan } from '@/hooks/billing/usePlan'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import {
  buildPickerContactsQuery,
  type PickerContact,
  toPickerContact,
} from '@/services/keyPeople/keyPeople'

export type PickerContacts = {
  /** Undefined while the first page loads. */
  contacts: PickerContact[] | undefined
  /** True while `contacts` still belong to an earlier search text. */
  isStale: boolean
  error: Error | null
  /** True if the server's search failed, so that `contacts` lacks the waiting ones. */
  isActiveOnly: boolean
  loadMore: () => void
  retry: () => void
}

const PAGE_SIZE = 100

function useServerSearch(query: string, isEnabled: boolean) {
  const { api } = useAccount()
  return useInfiniteQuery({
    queryKey: ['keyPeople', query],
    queryFn: async ({ pageParam, signal }) =>
      (await api.listKeyPeople({ query: { query, offset: pageParam }, signal })).data,
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) =>
      pages
        .flatMap(({ people }) => people)
        .map((person) => toPickerContact({ ...person, id: person.contactId })),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  })
}

/** Searches the device, or on the free plan the server, which alone has the waiting contacts. */
export function usePickerContacts(searchText: string): PickerContacts {
  const isFreePlan = usePlan() === 'free'
  const [limit, setLimit] = useState(PAGE_SIZE)
  const serverSearch = useServerSearch(searchText, isFreePlan)
  const localSearch = useLocalQuery(buildPickerContactsQuery(searchText, limit), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  })

  if (isFreePlan && !serverSearch.isError) {
    return {
      contacts: serverSearch.data,
      isStale: serverSearch.isPlaceholderData,
      error: null,
      isActiveOnly: false,
      loadMore() {
        if (serverSearch.hasNextPage && !serverSearch.isFetching) void serverSearch.fetchNextPage()
      },
      retry: () => void serverSearch.refetch(),
    }
  }
  return {
    contacts: localSearch.data,
    isStale: localSearch.isPlaceholderData,
    error: localSearch.error,
    isActiveOnly: isFreePlan,
    loadMore() {
      if (localSearch.data?.length === limit) setLimit(limit + PAGE_SIZE)
    },
    retry: () => void (isFreePlan ? serverSearch : localSearch).refetch(),
  }
}
