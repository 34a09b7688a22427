import { useEffect } from 'react'

import { useAccount } from '@/hooks/session/useAccount'
import type { PlanLimit } from '@/types/billing'

/** Calls `listener` on a 402 response, and when a plan limit rejects a queued edit. */
export function usePlanLimitListener(listener: (limit: PlanLimit | undefined) => void): void {
  const { subscribeToPlanLimits } = useAccount()
  useEffect(() => subscribeToPlanLimits(listener), [subscribeToPlanLimits, listener])
}
