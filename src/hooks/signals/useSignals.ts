import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildSignalsQuery } from '@/services/signals/signals'
import type { SignalWithContact } from '@/types/signals'

export function useSignals(limit: number): UseQueryResult<SignalWithContact[]> {
  return useLocalQuery(buildSignalsQuery(limit), { placeholderData: keepPreviousData })
}
