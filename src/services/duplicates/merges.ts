/** Merging and scanning run on the server, so they need a connection. */
import type { Account } from '@/services/session/openAccount'
import { runBetweenSyncs } from '@/services/sync/runBetweenSyncs'
import type { BulkMergeResult } from '@/types/generated'

/** Below the server's limit of 1,000, so that each request stays within the timeout. */
const MERGE_BATCH_SIZE = 100

/** The server chooses which contact of each pair stays. */
export function mergePairs(
  account: Account,
  pairIds: readonly string[],
  onProgress: (processedCount: number) => void,
): Promise<BulkMergeResult> {
  return runBetweenSyncs(account.sync, async () => {
    const total = { mergedCount: 0, refusedCount: 0 }
    for (let index = 0; index < pairIds.length; index += MERGE_BATCH_SIZE) {
      onProgress(index)
      const body = { pairIds: pairIds.slice(index, index + MERGE_BATCH_SIZE) }
      const { data } = await account.api.mergeDuplicatePairs({ body })
      total.mergedCount += data.mergedCount
      total.refusedCount += data.refusedCount
    }
    return total
  })
}

export async function mergeContacts(
  account: Account,
  sourceContactId: string,
  targetContactId: string,
): Promise<void> {
  await runBetweenSyncs(account.sync, () =>
    account.api.mergeContact({ path: { contact_id: sourceContactId }, body: { targetContactId } }),
  )
}

/** Returns the number of pairs that the scan added. */
export async function scanForDuplicates(account: Account): Promise<number> {
  const { data } = await runBetweenSyncs(account.sync, () => account.api.scanDuplicates())
  return data.newPairCount
}
