import { keepPreviousData } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useKeyedState } from '@/hooks/shared/useKeyedState'
import {
  buildContactCountQuery,
  type ContactCriteria,
  type ContactSummary,
} from '@/services/contacts/listContacts'

import { useContactSearch } from './useContactSearch'

const INITIAL_LIMIT = 50

export type ContactListState = {
  /** Undefined while the first page loads. */
  contacts: ContactSummary[] | undefined
  /** The number of contacts that pass the filters, whatever the search text. */
  filteredCount: number | undefined
  /** True while `contacts` still belong to earlier criteria or a lower limit. */
  isStale: boolean
  hasMore: boolean
  loadMore: () => void
  error: Error | null
  reload: () => void
}

export function useContactList(criteria: ContactCriteria): ContactListState {
  const [limit, setLimit] = useKeyedState(JSON.stringify(criteria), INITIAL_LIMIT)
  const search = useContactSearch(criteria, limit)
  const filteredCount = useLocalQuery(buildContactCountQuery({ ...criteria, searchText: '' }), {
    placeholderData: keepPreviousData,
  }).data
  const rowCount = search.data?.length ?? 0
  // Placeholder rows were read with an earlier limit.
  const hasMore = rowCount >= (search.isPlaceholderData ? INITIAL_LIMIT : limit)

  return {
    contacts: search.data,
    filteredCount,
    isStale: search.isPlaceholderData,
    hasMore,
    // Doubling keeps the rows read in total proportional to the distance scrolled.
    loadMore: () => {
      if (hasMore && !search.isPlaceholderData) setLimit(limit * 2)
    },
    error: search.error,
    reload: () => void search.refetch(),
  }
}
