import { useUser } from '@/hooks/settings/useUser'
import type { Plan } from '@/services/billing/billingService'

/** Undefined until the user's record is on the device. */
export function usePlan(): Plan | undefined {
  return useUser()?.plan
}
