import type { RecordOf } from '@/types/records'

import type { StoreBillingModule, StoreProduct } from '../../../modules/store-billing'

export type { StoreBillingModule, StoreProduct }

export type Plan = RecordOf<'users'>['plan']

/** `unconfirmed`: the store took the payment, but the server could not be reached to verify it. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'unconfirmed'

/** Only the server changes the plan, after it has verified a receipt. */
export type BillingService = {
  /** Null where purchases cannot be made: on the desktop and in Expo Go. */
  store: StoreBillingModule['store'] | null
  /** Returns the last synced plan, so it works offline. */
  getPlan: () => Promise<Plan>
  getProducts: () => Promise<StoreProduct[]>
  /** Submits what the store already holds. Null if that is nothing, or only ended subscriptions. */
  confirmHeldPurchases: () => Promise<PurchaseOutcome | null>
  /** Charges only if the store holds no subscription. */
  purchase: (productId: string) => Promise<PurchaseOutcome>
  /** Submits the subscriptions of the device's store account, and returns the resulting plan. */
  restore: () => Promise<Plan>
  /** Returns a function that unsubscribes. */
  onPlanChange: (listener: (plan: Plan) => void) => () => void
  /**
   * Submits receipts in the background until the returned function is called: those of purchases
   * that were interrupted, approved later, renewed or refunded.
   */
  watchPurchases: () => () => void
}
