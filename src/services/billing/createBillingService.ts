import { PRO_PRODUCT_IDS } from '@/constants/plans'
import { ApiError, hasErrorCode } from '@/services/api/ApiError'
import type { Account } from '@/services/session/openAccount'

import type { BillingService, Plan, PurchaseOutcome, StoreBillingModule } from './billingService'
import { readPlan, subscribeToPlan } from './planObserver'

/** The server has recorded these outcomes, so the store need not deliver the receipt again. */
const FINAL_REFUSAL_CODES = ['purchase_expired', 'purchase_refunded']

function isFinalRefusal(error: unknown): boolean {
  return FINAL_REFUSAL_CODES.some((code) => hasErrorCode(error, code))
}

export function createBillingService(
  storeModule: StoreBillingModule | null,
  { api, database, sync, userId }: Account,
): BillingService {
  function getStore(): StoreBillingModule {
    if (!storeModule) throw new Error('the StoreBilling module is not part of this build')
    return storeModule
  }

  async function fetchPlan(): Promise<Plan> {
    const { data } = await api.getPlanUsage()
    if (data.plan !== (await readPlan(database))) sync.requestSync()
    return data.plan
  }

  /** Leaves the purchase unfinished on any other failure, so that the store delivers it again. */
  async function submitReceipt(receipt: string): Promise<void> {
    const store = getStore()
    try {
      await api.submitReceipt({ body: { store: store.store, receipt } })
    } catch (error) {
      if (isFinalRefusal(error)) await store.finishPurchase(receipt)
      throw error
    }
    sync.requestSync()
    await store.finishPurchase(receipt)
  }

  async function submitCurrentReceipts(): Promise<unknown[]> {
    const results = await Promise.allSettled((await getStore().getReceipts()).map(submitReceipt))
    return results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []))
  }

  async function purchase(productId: string): Promise<PurchaseOutcome> {
    // Nobody is charged while the server is unreachable, or twice after upgrading elsewhere.
    if ((await fetchPlan()) === 'pro') return 'purchased'
    const result = await getStore().purchase(productId, userId)
    if (result.status !== 'purchased') return result.status
    try {
      await submitReceipt(result.receipt)
      return 'purchased'
    } catch (error) {
      if (hasErrorCode(error, 'purchase_pending')) return 'pending'
      if (error instanceof ApiError && !error.isRefusal) return 'unconfirmed'
      throw error
    }
  }

  async function restore(): Promise<Plan> {
    await getStore().syncPurchases()
    const errors = await submitCurrentReceipts()
    const plan = await fetchPlan()
    if (plan === 'free' && errors.length > 0) throw errors[0]
    return plan
  }

  function watchPurchases(): () => void {
    if (!storeModule) return () => undefined
    // Nobody waits for these submissions. A failed one is repeated on reconnection or next launch.
    const submitInBackground = () => void submitCurrentReceipts().catch(() => undefined)
    const subscription = storeModule.addListener('onReceipt', ({ receipt }) => {
      submitReceipt(receipt).catch(() => undefined)
    })
    const unsubscribeFromSync = sync.status.subscribe((status, previousStatus) => {
      if (previousStatus.isOffline && !status.isOffline) submitInBackground()
    })
    submitInBackground()
    return () => {
      subscription.remove()
      unsubscribeFromSync()
    }
  }

  return {
    store: storeModule?.store ?? null,
    getPlan: () => readPlan(database),
    getProducts: () => getStore().getProducts(Object.values(PRO_PRODUCT_IDS)),
    purchase,
    restore,
    onPlanChange: (listener) => subscribeToPlan(database, listener),
    watchPurchases,
  }
}
