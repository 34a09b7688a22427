import type { UseQueryResult } from '@tanstack/react-query'

import { listUnsentChanges, type UnsentChanges } from '@/services/sync/unsentChanges'

import { useLocalQuery } from './useLocalQuery'

export function useUnsentChanges(): UseQueryResult<UnsentChanges> {
  return useLocalQuery({
    queryKey: ['unsentChanges'],
    tables: ['edits', 'uploads', 'contacts'],
    read: listUnsentChanges,
  })
}
