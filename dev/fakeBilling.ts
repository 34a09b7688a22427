import { PRO_PRODUCT_IDS } from '@/constants/plans'
import type {
  BillingService,
  StoreBillingModule,
  StoreProduct,
} from '@/services/billing/billingService'
import { createBillingService } from '@/services/billing/createBillingService'
import type { Account } from '@/services/session/openAccount'

export type FakeOutcome = 'success' | 'cancel' | 'failure' | 'pending'

export type FakeBilling = {
  /** What the next purchases do. 'failure' also makes the products fail to load. */
  outcome: FakeOutcome
  /** The store account's subscriptions. Only the dev server's verifier accepts these receipts. */
  receipts: string[]
  finishedReceipts: string[]
  approvePendingPurchase: () => void
  createBillingService: (account: Account) => BillingService
}

const PRODUCTS: StoreProduct[] = [
  { id: PRO_PRODUCT_IDS.monthly, displayPrice: '$9.99', priceAmount: 9.99 },
  { id: PRO_PRODUCT_IDS.yearly, displayPrice: '$79.99', priceAmount: 79.99 },
]

/** Runs the release BillingService over a store that charges nothing. */
export function createFakeBilling(outcome: FakeOutcome = 'success'): FakeBilling {
  const listeners = new Set<(event: { receipt: string }) => void>()
  let pendingReceipt: string | null = null

  function throwIfFailing(): void {
    if (billing.outcome === 'failure') throw new Error('the fake store is set to fail')
  }

  const store: StoreBillingModule = {
    store: 'app_store',
    async getProducts(productIds) {
      throwIfFailing()
      return PRODUCTS.filter((product) => productIds.includes(product.id))
    },
    async purchase(productId, accountId) {
      throwIfFailing()
      const receipt = `fake:${accountId}:${productId}`
      if (billing.outcome === 'cancel') return { status: 'cancelled' }
      if (billing.outcome === 'pending') {
        pendingReceipt = receipt
        return { status: 'pending' }
      }
      billing.receipts.push(receipt)
      return { status: 'purchased', receipt }
    },
    getReceipts: async () => [...billing.receipts],
    syncPurchases: async () => throwIfFailing(),
    finishPurchase: async (receipt) => void billing.finishedReceipts.push(receipt),
    addListener(_event, listener) {
      listeners.add(listener)
      return { remove: () => void listeners.delete(listener) }
    },
  }

  const billing: FakeBilling = {
    outcome,
    receipts: [],
    finishedReceipts: [],
    approvePendingPurchase() {
      const receipt = pendingReceipt
      if (receipt === null) throw new Error('no purchase is pending')
      pendingReceipt = null
      billing.receipts.push(receipt)
      listeners.forEach((listener) => listener({ receipt }))
    },
    createBillingService: (account) => createBillingService(store, account),
  }
  return billing
}
