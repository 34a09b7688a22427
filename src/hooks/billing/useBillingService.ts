import { useEffect } from 'react'

import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import type { BillingService } from '@/services/billing/billingService'
import { restorePlanLimitedEdits } from '@/services/billing/restorePlanLimitedEdits'
import type { Account } from '@/services/session/openAccount'

// Shared, so that a purchase that the paywall cannot confirm is retried after it closes.
const billingServices = new WeakMap<Account, BillingService>()

export function useBillingService(): BillingService {
  const account = useAccount()
  const { createBillingService } = useServices()
  const billing = billingServices.get(account) ?? createBillingService(account)
  billingServices.set(account, billing)
  return billing
}

/**
 * Completes purchases that finish outside the paywall, and resends what the free limits rejected.
 * Call it once while a user is signed in.
 */
export function useWatchPurchases(): void {
  const account = useAccount()
  const billing = useBillingService()

  useEffect(() => billing.watchPurchases(), [billing])

  useEffect(
    () =>
      billing.onPlanChange((plan) => {
        // After a failure the edits remain under Unsent changes, where the user can restore them.
        if (plan === 'pro') restorePlanLimitedEdits(account).catch(() => undefined)
      }),
    [account, billing],
  )
}
