/** Manages the data of accounts that are stored on this device and not open. */
import { createDatabase } from '@/services/database/createDatabase'
import { readUnsavedInputs } from '@/services/forms/unsavedInputs'
import { countUnsentChanges } from '@/services/sync/unsentCounts'

import { getDatabaseName } from './openAccount'
import type { Platform } from './platform'
import { upgradeDatabase } from './upgradeDatabase'

export async function eraseStoredAccount(platform: Platform, userId: string): Promise<void> {
  await platform.deleteDatabase(getDatabaseName(userId))
  await platform.openBlobStore(userId).clear()
  platform.deleteTemporaryFiles()
}

async function hasUnsentData(platform: Platform, userId: string): Promise<boolean> {
  const connection = await platform.openConnection(getDatabaseName(userId))
  const database = createDatabase(connection)
  try {
    await upgradeDatabase(connection, database)
    const { pendingCount, failedCount } = await countUnsentChanges(database)
    return pendingCount + failedCount + (await readUnsavedInputs(database)).length > 0
  } finally {
    await database.close()
  }
}

/**
 * Erases other accounts that have nothing unsent, oldest first, until the pool has room for the
 * database of `userId`. Returns false if it still has none.
 */
export async function evictSyncedAccounts(platform: Platform, userId: string): Promise<boolean> {
  const pool = platform.databasePool
  if (!pool) return true
  const userIds = await pool.listUserIds()
  const otherUserIds = userIds.filter((id) => id !== userId)
  let excessCount = otherUserIds.length - pool.maxClosedDatabaseCount
  // A first opening that failed leaves an empty database, which may be the pool's last file.
  if (excessCount > 0 && !userIds.includes(userId))
    await platform.deleteDatabase(getDatabaseName(userId))
  for (const id of otherUserIds) {
    if (excessCount <= 0) break
    // In a full pool no database opens, so each may hold unsent data.
    if (await hasUnsentData(platform, id).catch(() => true)) continue
    await eraseStoredAccount(platform, id)
    excessCount -= 1
  }
  return excessCount <= 0
}

/** Erases the oldest account other than `userId`, with its unsent data. */
export async function eraseOldestStoredAccount(platform: Platform, userId: string): Promise<void> {
  const oldestUserId = (await platform.databasePool?.listUserIds())?.find((id) => id !== userId)
  if (oldestUserId) await eraseStoredAccount(platform, oldestUserId)
}
