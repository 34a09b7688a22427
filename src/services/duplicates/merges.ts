/** Merging and scanning run on the server, so they need a connection. */
import type { Account } from '@/services/session/openAccount'
import { runBetweenSyncs } from '@/services/sync/runBetweenSyncs'

/** Below the server's limit of 1,000, so that each request stays within the timeout. */
const MERGE_BATCH_SIZE = 100

/** The server chooses which contact of each pair stays. Returns the number of merges. */
export function mergePairs(
  account: Account,
  pairIds: readonly string[],
  onProgress: (processedCount: number) => void,
): Promise<number> {
  return runBetweenSyncs(account.sync, async () => {
    let mergedCount = 0
    for (let index = 0; index < pairIds.length; index += MERGE_BATCH_SIZE) {
      onProgress(index)
      const body = { pairIds: pairIds.slice(index, index + MERGE_BATCH_SIZE) }
      mergedCount += (await account.api.mergeDuplicatePairs({ body })).data.mergedCount
    }
    return mergedCount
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
