import { useCallback, useMemo, useState } from 'react'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { type ContactCriteria, DEFAULT_CRITERIA } from '@/services/contacts/listContacts'
import { areFiltersEqual } from '@/services/contacts/savedFilters'
import { buildLocationsQuery } from '@/services/search/locations'
import type { SavedFilter } from '@/types/contacts'

import { useSavedFilters } from './useSavedFilters'
import { useTags } from './useTags'

export type ContactCriteriaState = {
  criteria: ContactCriteria
  updateCriteria: (changes: Partial<ContactCriteria>) => void
  /** The saved filter that `criteria` started from. The user may have changed them since. */
  savedFilter: SavedFilter | undefined
  setSavedFilterId: (savedFilterId: string | null) => void
}

/**
 * A filter value that has ceased to exist, such as a deleted tag, no longer filters. A saved one
 * stays and matches nobody, or "Clients" would list everyone.
 */
function keepExisting(
  values: string[],
  existingValues: string[] | undefined,
  savedValues: string[] = [],
): string[] {
  return values.filter(
    (value) => savedValues.includes(value) || (existingValues?.includes(value) ?? true),
  )
}

/** The search text, filters and order of the Contacts screen. */
export function useContactCriteria(): ContactCriteriaState {
  const [chosenCriteria, setChosenCriteria] = useState(DEFAULT_CRITERIA)
  const [savedFilterId, setSavedFilterId] = useState<string | null>(null)
  // Otherwise the next, unrelated search would offer to overwrite the saved filter.
  if (savedFilterId && areFiltersEqual(chosenCriteria, DEFAULT_CRITERIA)) setSavedFilterId(null)
  const savedFilter = useSavedFilters().data?.find(({ id }) => id === savedFilterId)
  const tags = useTags().data
  const locations = useLocalQuery(buildLocationsQuery()).data

  const tagIds = useMemo(() => {
    const existingIds = tags?.map(({ id }) => id)
    return keepExisting(chosenCriteria.tagIds, existingIds, savedFilter?.tagIds)
  }, [chosenCriteria.tagIds, tags, savedFilter])
  const locationKeys = useMemo(() => {
    const existingKeys = locations?.map(({ key }) => key)
    return keepExisting(chosenCriteria.locationKeys, existingKeys, savedFilter?.locationKeys)
  }, [chosenCriteria.locationKeys, locations, savedFilter])
  const criteria = useMemo(
    () => ({ ...chosenCriteria, tagIds, locationKeys }),
    [chosenCriteria, tagIds, locationKeys],
  )
  const updateCriteria = useCallback(
    (changes: Partial<ContactCriteria>) =>
      setChosenCriteria((previousCriteria) => ({ ...previousCriteria, ...changes })),
    [],
  )

  return useMemo(
    () => ({ criteria, updateCriteria, savedFilter, setSavedFilterId }),
    [criteria, updateCriteria, savedFilter],
  )
}
