import type { Plan } from '@/services/billing/billingService'

import { useUser } from './useUser'

export function usePlan(): Plan {
  return useUser()?.plan ?? 'free'
}
