import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import type { PurchaseOutcome, StoreProduct } from '@/services/billing/billingService'

import { useBillingService } from './useBillingService'

export type CheckoutResult =
  | { status: PurchaseOutcome | 'nothingToRestore' }
  | { status: 'purchaseFailed' | 'restoreFailed'; error: unknown }

export type Checkout = {
  products: UseQueryResult<StoreProduct[]>
  /** How the last purchase or restore ended. */
  result: CheckoutResult | null
  /** The user has paid, so they are offered a confirmation and never a second purchase. */
  isAwaitingConfirmation: boolean
  isPurchasing: boolean
  isRestoring: boolean
  purchase: (productId: string) => void
  restore: () => void
}

export function useCheckout(): Checkout {
  const billing = useBillingService()
  const [result, setResult] = useState<CheckoutResult | null>(null)

  // A pending purchase can be approved, or an upgrade made on another device, while this is open.
  useEffect(
    () =>
      billing.onPlanChange((plan) => setResult(plan === 'pro' ? { status: 'purchased' } : null)),
    [billing],
  )

  const products = useQuery({
    queryKey: ['storeProducts'],
    queryFn: billing.getProducts,
    enabled: billing.store !== null,
  })

  // The paywall may have been closed on a payment that is still unconfirmed.
  const { data: heldOutcome } = useQuery({
    queryKey: ['heldPurchases'],
    queryFn: billing.confirmHeldPurchases,
    enabled: billing.store !== null,
    gcTime: 0,
  })

  const purchase = useMutation({
    mutationFn: billing.purchase,
    onMutate: () => setResult(null),
    onSuccess: (status) => setResult({ status }),
    onError: (error) => setResult({ status: 'purchaseFailed', error }),
  })

  const restore = useMutation({
    mutationFn: billing.restore,
    onMutate: () => setResult(null),
    onSuccess: (plan) => setResult({ status: plan === 'pro' ? 'purchased' : 'nothingToRestore' }),
    onError: (error) => setResult({ status: 'restoreFailed', error }),
  })

  return {
    products,
    result: result ?? (heldOutcome ? { status: heldOutcome } : null),
    isAwaitingConfirmation: purchase.data === 'unconfirmed' || heldOutcome === 'unconfirmed',
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    purchase: (productId) => purchase.mutate(productId),
    restore: () => restore.mutate(),
  }
}
