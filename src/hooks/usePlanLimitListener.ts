import { useEffect } from 'react'

import type { PlanLimit } from '@/services/api/planLimit'

import { useAccount } from './useAccount'

/** Calls `listener` on a 402 response, and when a plan limit rejects a queued edit. */
export function usePlanLimitListener(listener: (limit: PlanLimit | undefined) => void): void {
  const { subscribeToPlanLimits } = useAccount()
  useEffect(() => subscribeToPlanLimits(listener), [subscribeToPlanLimits, listener])
}
