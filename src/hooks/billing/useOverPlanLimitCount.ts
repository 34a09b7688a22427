import { usePlan } from '@/hooks/billing/usePlan'
import { usePlanUsage } from '@/hooks/billing/usePlanUsage'

/** The number of contacts over the free plan's limit; 0 until the server has answered. */
export function useOverPlanLimitCount(): number {
  const isFreePlan = usePlan() === 'free'
  const { data: usage } = usePlanUsage({ enabled: isFreePlan })
  return isFreePlan && usage ? usage.contacts.heldCount : 0
}
