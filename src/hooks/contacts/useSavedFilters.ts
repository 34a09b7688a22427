import type { UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildSavedFiltersQuery } from '@/services/contacts/savedFilters'
import type { SavedFilter } from '@/types/contacts'

export function useSavedFilters(): UseQueryResult<SavedFilter[]> {
  return useLocalQuery(buildSavedFiltersQuery())
}
