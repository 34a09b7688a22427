import { AppState } from 'react-native'

import { ApiError, hasErrorCode } from '@/services/api/ApiError'
import type { Account } from '@/services/session/openAccount'
import { createRetryingRunner, type RetryingRunner } from '@/utils/retryingRunner'

import type { StoreBillingModule } from './billingService'
import { readPlan } from './planObserver'

/** The server has recorded these outcomes, so the store need not deliver the receipt again. */
const FINAL_REFUSAL_CODES = ['purchase_expired', 'purchase_refunded']

export function isFinalRefusal(error: unknown): boolean {
  return FINAL_REFUSAL_CODES.some((code) => hasErrorCode(error, code))
}

export function isTemporaryFailure(error: unknown): boolean {
  return error instanceof ApiError && !error.isRefusal
}

type ReceiptSubmitter = {
  /** Returns the error of each receipt that the server did not accept. */
  submitReceipts: (receipts: string[]) => Promise<unknown[]>
  /** Submits the store's receipts in the background, with backoff, while `watchStore` runs. */
  requestRetry: () => void
  /** Returns a function that stops watching. */
  watchStore: () => () => void
}

export function createReceiptSubmitter(
  getStore: () => StoreBillingModule,
  { api, database, sync }: Account,
): ReceiptSubmitter {
  const acceptedReceipts = new Set<string>()
  // Kept until the server answers: the store omits a refunded purchase, and its query can fail.
  const unconfirmedReceipts = new Set<string>()
  let runner: RetryingRunner | null = null

  /** Leaves the purchase unfinished on any other failure, so that the store delivers it again. */
  async function submitReceipt(receipt: string): Promise<void> {
    const store = getStore()
    try {
      await api.submitReceipt({ body: { store: store.store, receipt } })
    } catch (error) {
      if (isTemporaryFailure(error)) unconfirmedReceipts.add(receipt)
      else unconfirmedReceipts.delete(receipt)
      if (isFinalRefusal(error)) await store.finishPurchase(receipt)
      throw error
    }
    unconfirmedReceipts.delete(receipt)
    acceptedReceipts.add(receipt)
    sync.requestSync()
    await store.finishPurchase(receipt)
  }

  async function submitReceipts(receipts: string[]): Promise<unknown[]> {
    const results = await Promise.allSettled(receipts.map(submitReceipt))
    return results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []))
  }

  /** Play keeps its token when a lapsed subscription recovers, so a free user submits it again. */
  async function listNewReceipts(): Promise<string[]> {
    const receipts = await getStore().getReceipts()
    if ((await readPlan(database)) === 'free') return receipts
    return receipts.filter((receipt) => !acceptedReceipts.has(receipt))
  }

  async function submitOutstandingReceipts(): Promise<void> {
    // A device without a store always fails here, so the query waits for the next resume.
    const newReceipts = await listNewReceipts().catch(() => [])
    const errors = await submitReceipts([...new Set([...unconfirmedReceipts, ...newReceipts])])
    const temporaryError = errors.find(isTemporaryFailure)
    if (temporaryError) throw temporaryError
  }

  function watchStore(): () => void {
    runner = createRetryingRunner(submitOutstandingReceipts)
    const { requestRun, stop } = runner
    const storeSubscription = getStore().addListener('onReceipt', ({ receipt }) => {
      unconfirmedReceipts.add(receipt)
      requestRun()
    })
    // Play announces no purchase that was made or approved while the app was in the background.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') requestRun()
    })
    const unsubscribeFromSync = sync.status.subscribe((status, previousStatus) => {
      if (previousStatus.isOffline && !status.isOffline) requestRun()
    })
    requestRun()
    return () => {
      storeSubscription.remove()
      appStateSubscription.remove()
      unsubscribeFromSync()
      stop()
    }
  }

  return { submitReceipts, requestRetry: () => runner?.requestRun(), watchStore }
}
