import { useUser } from '@/hooks/settings/useUser'
import type { Plan } from '@/services/billing/billingService'

export function usePlan(): Plan {
  return useUser()?.plan ?? 'free'
}
