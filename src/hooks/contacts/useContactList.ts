import { keepPreviousData } from '@tanstack/react-query'
import { useState } from 'react'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import {
  buildContactCountQuery,
  type ContactCriteria,
  type ContactSummary,
  DEFAULT_CRITERIA,
} from '@/services/contacts/listContacts'

import { useContactSearch } from './useContactSearch'

const INITIAL_LIMIT = 50

export type ContactListState = {
  criteria: ContactCriteria
  updateCriteria: (changes: Partial<ContactCriteria>) => void
  /** Undefined while the first page loads. */
  contacts: ContactSummary[] | undefined
  totalCount: number | undefined
  /** The number of contacts that pass the filters, whatever the search text. */
  filteredCount: number | undefined
  hasMore: boolean
  loadMore: () => void
  error: Error | null
  reload: () => void
}

function useContactCount(criteria: ContactCriteria): number | undefined {
  return useLocalQuery(buildContactCountQuery(criteria), { placeholderData: keepPreviousData }).data
}

export function useContactList(): ContactListState {
  const [{ criteria, limit }, setState] = useState({
    criteria: DEFAULT_CRITERIA,
    limit: INITIAL_LIMIT,
  })
  const search = useContactSearch(criteria, limit)
  const totalCount = useContactCount(DEFAULT_CRITERIA)
  const filteredCount = useContactCount(criteria)
  const rowCount = search.data?.length ?? 0
  // Placeholder rows were read with an earlier limit.
  const hasMore = rowCount >= (search.isPlaceholderData ? INITIAL_LIMIT : limit)

  return {
    criteria,
    updateCriteria: (changes) =>
      setState((state) => ({ criteria: { ...state.criteria, ...changes }, limit: INITIAL_LIMIT })),
    contacts: search.data,
    totalCount,
    filteredCount,
    hasMore,
    // Doubling keeps the rows read in total proportional to the distance scrolled.
    loadMore: () => {
      if (hasMore && !search.isPlaceholderData) setState({ criteria, limit: limit * 2 })
    },
    error: search.error,
    reload: () => void search.refetch(),
  }
}
