import type { UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildUnsentChangesQuery, type UnsentChanges } from '@/services/sync/unsentChanges'

export function useUnsentChanges(): UseQueryResult<UnsentChanges> {
  return useLocalQuery(buildUnsentChangesQuery())
}
