import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query'
import { useState } from 'react'

import { useAccount } from '@/hooks/session/useAccount'
import { toggleValue } from '@/utils/toggleValue'

import { PLAN_USAGE_QUERY_KEY } from './usePlanUsage'

const SLOT_CONTACTS_QUERY_KEY = ['slotContacts'] as const

/** Contacts over the plan limit are not on the device, so both lists are searched on the server. */
export function useSlotContacts(isOverPlanLimit: boolean, query: string) {
  const { api } = useAccount()
  return useInfiniteQuery({
    queryKey: [...SLOT_CONTACTS_QUERY_KEY, isOverPlanLimit, query],
    queryFn: async ({ pageParam, signal }) =>
      (
        await api.listSlotContacts({
          query: { isHeld: isOverPlanLimit, query, offset: pageParam },
          signal,
        })
      ).data,
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: (data) => data.pages.flatMap((page) => page.contacts),
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === isOverPlanLimit ? keepPreviousData(previousData) : undefined,
    gcTime: 0,
  })
}

/** Collects the user's choices, which are then saved together. */
export function useContactSwap() {
  const { api, sync } = useAccount()
  const queryClient = useQueryClient()
  const [activatedIds, setActivatedIds] = useState<string[]>([])
  const [deactivatedIds, setDeactivatedIds] = useState<string[]>([])

  const saveSwap = useMutation({
    mutationFn: () => api.swapActiveContacts({ body: { activatedIds, heldIds: deactivatedIds } }),
    onSuccess: ({ data }) => {
      queryClient.setQueryData(PLAN_USAGE_QUERY_KEY, data)
      sync.requestSync()
    },
  })

  return {
    hasChanges: activatedIds.length + deactivatedIds.length > 0,
    activeCountChange: activatedIds.length - deactivatedIds.length,
    isChosen: (id: string, isOverPlanLimit: boolean) =>
      isOverPlanLimit ? activatedIds.includes(id) : !deactivatedIds.includes(id),
    toggleContact: (id: string, isOverPlanLimit: boolean) =>
      (isOverPlanLimit ? setActivatedIds : setDeactivatedIds)((ids) => toggleValue(ids, id)),
    /** Drops the choices of deleted contacts: those of `contactIds`, or else all over the limit. */
    forgetContacts: (contactIds?: string[]) =>
      setActivatedIds((ids) => (contactIds ? ids.filter((id) => !contactIds.includes(id)) : [])),
    saveSwap,
  }
}

/** Deletes the contacts over the plan limit that have the given ids, or all of them. */
export function useDeleteOverPlanLimitContacts(): UseMutationResult<
  number,
  Error,
  string[] | undefined
> {
  const { api } = useAccount()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: async (contactIds: string[] | undefined) =>
      (await api.deleteContactsOverPlanLimit({ body: { contactIds } })).data.deletedCount,
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: SLOT_CONTACTS_QUERY_KEY })
      void queryClient.invalidateQueries({ queryKey: PLAN_USAGE_QUERY_KEY })
    },
  })
}
