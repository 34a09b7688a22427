import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'

import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import {
  buildNextUnsortedQuery,
  sortContact,
  type UnsortedContact,
} from '@/services/triage/quickSort'
import type { SortChoice } from '@/types/contacts'

export type SortDecision = { name: string; choice: SortChoice; undo: () => Promise<void> }

export type QuickSort = {
  query: UseQueryResult<UnsortedContact | null>
  /** Those made since the screen opened, oldest first. */
  decisions: SortDecision[]
  decide: (choice: SortChoice) => void
  undoLastDecision: () => void
}

export function useQuickSort(): QuickSort {
  const account = useAccount()
  const { showError } = useSnackbar()
  const query = useLocalQuery(buildNextUnsortedQuery(), { gcTime: 0 })
  const [decisions, setDecisions] = useState<SortDecision[]>([])
  // It stays pending until the next contact is read, so that nobody is sorted twice.
  const { mutate } = useExclusiveMutation({
    async mutationFn(write: () => Promise<SortDecision[]>) {
      setDecisions(await write())
      await query.refetch()
    },
    onError: showError,
  })

  function decide(choice: SortChoice) {
    const contact = query.data?.contact
    if (!contact) return
    mutate(async () => {
      const { undo } = await sortContact(account, contact.id, choice)
      return [...decisions, { name: contact.name, choice, undo }]
    })
  }

  function undoLastDecision() {
    mutate(async () => {
      await decisions.at(-1)?.undo()
      return decisions.slice(0, -1)
    })
  }

  return { query, decisions, decide, undoLastDecision }
}
