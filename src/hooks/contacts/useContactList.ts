import { keepPreviousData } from '@tanstack/react-query'
import { useMemo, useState } from 'react'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import {
  ALL_CONTACTS_CRITERIA,
  buildContactCountQuery,
  type ContactCriteria,
  type ContactSummary,
  DEFAULT_CRITERIA,
} from '@/services/contacts/listContacts'
import { buildLocationsQuery, type LocationOption } from '@/services/search/locations'

import { useContactSearch } from './useContactSearch'
import { useTags } from './useTags'

const INITIAL_LIMIT = 50

export type ContactListState = {
  criteria: ContactCriteria
  locations: LocationOption[]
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

/** A filter value that has ceased to exist, such as a deleted tag, no longer filters. */
function keepExisting(values: string[], existingValues: string[] | undefined): string[] {
  return values.filter((value) => existingValues?.includes(value) ?? true)
}

export function useContactList(): ContactListState {
  const [{ chosenCriteria, limit }, setState] = useState({
    chosenCriteria: DEFAULT_CRITERIA,
    limit: INITIAL_LIMIT,
  })
  const tags = useTags().data
  const locations = useLocalQuery(buildLocationsQuery()).data
  const criteria = useMemo(
    () => ({
      ...chosenCriteria,
      tagIds: keepExisting(
        chosenCriteria.tagIds,
        tags?.map(({ id }) => id),
      ),
      locationKeys: keepExisting(
        chosenCriteria.locationKeys,
        locations?.map(({ key }) => key),
      ),
    }),
    [chosenCriteria, tags, locations],
  )
  const search = useContactSearch(criteria, limit)
  const totalCount = useContactCount(ALL_CONTACTS_CRITERIA)
  const filteredCount = useContactCount(criteria)
  const rowCount = search.data?.length ?? 0
  // Placeholder rows were read with an earlier limit.
  const hasMore = rowCount >= (search.isPlaceholderData ? INITIAL_LIMIT : limit)

  return {
    criteria,
    locations: locations ?? [],
    updateCriteria: (changes) =>
      setState({ chosenCriteria: { ...criteria, ...changes }, limit: INITIAL_LIMIT }),
    contacts: search.data,
    totalCount,
    filteredCount,
    hasMore,
    // Doubling keeps the rows read in total proportional to the distance scrolled.
    loadMore: () => {
      if (hasMore && !search.isPlaceholderData) setState({ chosenCriteria, limit: limit * 2 })
    },
    error: search.error,
    reload: () => void search.refetch(),
  }
}
