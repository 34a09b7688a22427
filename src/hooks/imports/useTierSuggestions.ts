import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import { buildContactsByIdQuery } from '@/services/contacts/listContacts'
import type { Contact } from '@/types/contacts'
import type { TierSuggestion } from '@/types/generated'

export type SuggestedContact = { contact: Contact; suggestion: TierSuggestion }

/** The server's suggestions, which are fetched once so that an accepted one keeps its position. */
export function useTierSuggestions(): {
  suggestedContacts: SuggestedContact[]
  query: UseQueryResult<TierSuggestion[]>
} {
  const { api } = useAccount()
  const query = useQuery({
    queryKey: ['tierSuggestions'],
    queryFn: async () => (await api.listTierSuggestions()).data.suggestions,
    staleTime: Infinity,
    gcTime: 0,
  })
  const suggestions = query.data ?? []
  const contactIds = suggestions.map(({ contactId }) => contactId)
  const { data: localContacts = [] } = useLocalQuery(buildContactsByIdQuery(contactIds))

  const suggestedContacts = suggestions.flatMap((suggestion) => {
    const contact = localContacts.find(({ id }) => id === suggestion.contactId)
    return contact ? { contact, suggestion } : []
  })
  return { suggestedContacts, query }
}
