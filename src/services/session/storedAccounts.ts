/** Manages the data of accounts that are stored on this device and not open. */
import { createDatabase } from '@/services/database/createDatabase'
import { migrateDatabase } from '@/services/database/migrate'
import { readUnsavedInputs } from '@/services/forms/unsavedInputs'
import { countUnsentChanges } from '@/services/sync/unsentCounts'

import { getDatabaseName } from './openAccount'
import type { Platform } from './platform'

export async function eraseStoredAccount(platform: Platform, userId: string): Promise<void> {
  await platform.deleteDatabase(getDatabaseName(userId))
  await platform.openBlobStore(userId).clear()
  platform.deleteTemporaryFiles()
}

async function hasUnsentData(platform: Platform, userId: string): Promise<boolean> {
  const connection = await platform.openConnection(getDatabaseName(userId))
  const database = createDatabase(connection)
  try {
    await migrateDatabase(connection)
    const { pendingCount, failedCount } = await countUnsentChanges(database)
    return pendingCount + failedCount + (await readUnsavedInputs(database)).length > 0
  } finally {
    await database.close()
  }
}

/**
 * Erases other accounts until the pool has room for the database of `userId`: first those with
 * nothing unsent, and among equals the oldest.
 */
export async function evictStoredAccounts(platform: Platform, userId: string): Promise<void> {
  const pool = platform.databasePool
  if (!pool) return
  const otherUserIds = (await pool.listUserIds()).filter((id) => id !== userId)
  const excessCount = otherUserIds.length - pool.maxClosedDatabaseCount
  if (excessCount <= 0) return

  const syncedUserIds: string[] = []
  for (const id of otherUserIds) {
    // In a full pool no database opens, so age alone decides.
    if (!(await hasUnsentData(platform, id).catch(() => true))) syncedUserIds.push(id)
  }
  const orderedUserIds = [...new Set([...syncedUserIds, ...otherUserIds])]
  for (const id of orderedUserIds.slice(0, excessCount)) await eraseStoredAccount(platform, id)
}
