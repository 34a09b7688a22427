import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildSignalsQuery, type SignalFilters } from '@/services/signals/signals'
import type { SignalWithContact } from '@/types/signals'

export function useSignals(
  filters: SignalFilters,
  limit: number,
): UseQueryResult<SignalWithContact[]> {
  return useLocalQuery(buildSignalsQuery(filters, limit), { placeholderData: keepPreviousData })
}
