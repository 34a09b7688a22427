import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccount } from '@/hooks/session/useAccount'
import { useCandidateStatus } from '@/hooks/today/useShortlist'
import type { PickerContact } from '@/services/keyPeople/keyPeople'
import type { Tier } from '@/types/contacts'

export type SuggestedContact = PickerContact & { suggestedTier: Tier }

/** The server's suggestions. They reload when an import ends, as it can add some. */
export function useTierSuggestions(): UseQueryResult<SuggestedContact[]> {
  const { api } = useAccount()
  const isImporting = useCandidateStatus()?.isImporting
  return useQuery({
    queryKey: ['tierSuggestions', isImporting],
    async queryFn() {
      const { data } = await api.listTierSuggestions()
      return data.suggestions.map((suggestion): SuggestedContact => ({
        ...suggestion,
        id: suggestion.contactId,
        savedTier: 'other',
        suggestedTier: suggestion.tier,
      }))
    },
    enabled: isImporting !== undefined,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  })
}
