import { PRO_PRODUCT_IDS } from '@/constants/plans'
import { hasErrorCode } from '@/services/api/ApiError'
import type { Account } from '@/services/session/openAccount'

import type { BillingService, Plan, PurchaseOutcome, StoreBillingModule } from './billingService'
import { readPlan, subscribeToPlan } from './planObserver'
import { createReceiptSubmitter, isFinalRefusal, isTemporaryFailure } from './receiptSubmitter'

export function createBillingService(
  storeModule: StoreBillingModule | null,
  account: Account,
): BillingService {
  const { api, database, sync, userId } = account
  const submitter = createReceiptSubmitter(getStore, account)

  function getStore(): StoreBillingModule {
    if (!storeModule) throw new Error('the StoreBilling module is not part of this build')
    return storeModule
  }

  async function fetchPlan(): Promise<Plan> {
    const { data } = await api.getPlanUsage()
    if (data.plan !== (await readPlan(database))) sync.requestSync()
    return data.plan
  }

  async function confirmHeldPurchases(): Promise<PurchaseOutcome | null> {
    const receipts = await getStore().getReceipts()
    const errors = await submitter.submitReceipts(receipts)
    if (errors.length < receipts.length) return 'purchased'
    const openErrors = errors.filter((error) => !isFinalRefusal(error))
    return openErrors.length > 0 ? toOutcome(openErrors[0]) : null
  }

  /** Leaves an unconfirmed payment to the background retries. */
  function toOutcome(submissionError: unknown): PurchaseOutcome {
    if (hasErrorCode(submissionError, 'purchase_pending')) return 'pending'
    if (!isTemporaryFailure(submissionError)) throw submissionError
    submitter.requestRetry()
    return 'unconfirmed'
  }

  async function purchase(productId: string): Promise<PurchaseOutcome> {
    // Nobody is charged while the server is unreachable, or twice after upgrading elsewhere.
    if ((await fetchPlan()) === 'pro') return 'purchased'
    // Play would sell the other product beside the one that it already holds.
    const heldOutcome = await confirmHeldPurchases()
    if (heldOutcome) return heldOutcome
    const result = await getStore().purchase(productId, userId)
    if (result.status !== 'purchased') return result.status
    const errors = await submitter.submitReceipts([result.receipt])
    return errors.length > 0 ? toOutcome(errors[0]) : 'purchased'
  }

  async function restore(): Promise<Plan> {
    await getStore().syncPurchases()
    const errors = await submitter.submitReceipts(await getStore().getReceipts())
    const plan = await fetchPlan()
    if (plan === 'free' && errors.length > 0) throw errors[0]
    return plan
  }

  return {
    store: storeModule?.store ?? null,
    getPlan: () => readPlan(database),
    getProducts: () => getStore().getProducts(Object.values(PRO_PRODUCT_IDS)),
    confirmHeldPurchases,
    purchase,
    restore,
    onPlanChange: (listener) => subscribeToPlan(database, listener),
    watchPurchases: () => (storeModule ? submitter.watchStore() : () => undefined),
  }
}
