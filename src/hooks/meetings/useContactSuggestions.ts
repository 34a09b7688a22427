import { useNavigation } from '@react-navigation/native'
import type { UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useDoubleTapGuard } from '@/hooks/shared/useDoubleTapGuard'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import {
  acceptSuggestion,
  buildContactSuggestionsQuery,
  dismissSuggestion,
} from '@/services/meetings/contactSuggestions'
import type { ContactSuggestion } from '@/types/meetings'

export function useContactSuggestions(): UseQueryResult<ContactSuggestion[]> {
  return useLocalQuery(buildContactSuggestionsQuery())
}

export type SuggestionActions = Record<
  'addContact' | 'dismiss',
  (suggestion: ContactSuggestion) => void
>

export function useSuggestionActions(): SuggestionActions {
  const account = useAccount()
  const navigation = useNavigation()
  const writeWithUndo = useUndoableWrite()
  const { showSnackbar, showError } = useSnackbar()
  // The next suggestion moves under the finger.
  const runOnce = useDoubleTapGuard()

  async function addContact(suggestion: ContactSuggestion) {
    const contactId = await acceptSuggestion(account, suggestion)
    showSnackbar(`${suggestion.name || suggestion.email} added`, {
      label: 'View',
      onPress: () => navigation.navigate('ContactDetail', { contactId }),
    })
  }

  return {
    addContact: (suggestion) => runOnce(() => void addContact(suggestion).catch(showError)),
    dismiss: ({ id }) =>
      runOnce(() => void writeWithUndo(dismissSuggestion(account, id), "We won't ask again")),
  }
}
