import { useEffect, useMemo } from 'react'

import type { BillingService } from '@/services/billing/billingService'

import { useAccount } from './useAccount'
import { useServices } from './useServices'

export function useBillingService(): BillingService {
  const account = useAccount()
  const { createBillingService } = useServices()
  return useMemo(() => createBillingService(account), [createBillingService, account])
}

/** Completes purchases that finish outside the paywall. Call it once while a user is signed in. */
export function useWatchPurchases(): void {
  const billing = useBillingService()
  useEffect(() => billing.watchPurchases(), [billing])
}
