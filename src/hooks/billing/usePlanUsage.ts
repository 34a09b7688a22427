import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccount } from '@/hooks/session/useAccount'
import type { PlanUsage } from '@/types/generated'

export const PLAN_USAGE_QUERY_KEY = ['planUsage'] as const

/** Asks the server, and again whenever a record that uses an allowance changes. */
export function usePlanUsage({ enabled = true } = {}): UseQueryResult<PlanUsage> {
  const { api } = useAccount()
  return useQuery({
    queryKey: PLAN_USAGE_QUERY_KEY,
    queryFn: async () => (await api.getPlanUsage()).data,
    meta: { tables: ['users', 'contacts', 'drafts', 'voiceNotes', 'sourceConnections'] },
    enabled,
  })
}
