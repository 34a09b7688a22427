import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query'
import { useState } from 'react'

import { useAccount } from '@/hooks/session/useAccount'
import { toggleValue } from '@/utils/toggleValue'

import { PLAN_USAGE_QUERY_KEY } from './usePlanUsage'

const SLOT_CONTACTS_QUERY_KEY = ['slotContacts'] as const

/** Held contacts are not on the device, so both lists are searched on the server. */
export function useSlotContacts(isHeld: boolean, query: string) {
  const { api } = useAccount()
  return useInfiniteQuery({
    queryKey: [...SLOT_CONTACTS_QUERY_KEY, isHeld, query],
    queryFn: async ({ pageParam, signal }) =>
      (await api.listSlotContacts({ query: { isHeld, query, offset: pageParam }, signal })).data,
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: (data) => data.pages.flatMap((page) => page.contacts),
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === isHeld ? keepPreviousData(previousData) : undefined,
    gcTime: 0,
  })
}

/** Collects the user's choices, which are then saved together. */
export function useContactSwap() {
  const { api, sync } = useAccount()
  const queryClient = useQueryClient()
  const [activatedIds, setActivatedIds] = useState<string[]>([])
  const [heldIds, setHeldIds] = useState<string[]>([])

  const saveSwap = useMutation({
    mutationFn: () => api.swapActiveContacts({ body: { activatedIds, heldIds } }),
    onSuccess: ({ data }) => {
      queryClient.setQueryData(PLAN_USAGE_QUERY_KEY, data)
      sync.requestSync()
    },
  })

  return {
    hasChanges: activatedIds.length + heldIds.length > 0,
    activeCountChange: activatedIds.length - heldIds.length,
    isChosen: (id: string, isHeld: boolean) =>
      isHeld ? activatedIds.includes(id) : !heldIds.includes(id),
    toggleContact: (id: string, isHeld: boolean) =>
      (isHeld ? setActivatedIds : setHeldIds)((ids) => toggleValue(ids, id)),
    saveSwap,
  }
}
