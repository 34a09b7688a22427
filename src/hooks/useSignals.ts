import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'

import { listSignals, SIGNAL_TABLES } from '@/services/signals/signals'
import type { SignalWithContact } from '@/types/signals'

import { useLocalQuery } from './useLocalQuery'

export function useSignals(limit: number): UseQueryResult<SignalWithContact[]> {
  return useLocalQuery({
    queryKey: ['signals', limit],
    tables: SIGNAL_TABLES,
    read: (database) => listSignals(database, limit),
    placeholderData: keepPreviousData,
  })
}
