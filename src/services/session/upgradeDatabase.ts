import type { Database, SqlConnection } from '@/services/database/createDatabase'
import { migrateDatabase, needsUpgrade } from '@/services/database/migrate'
import { enableSecureDeletion } from '@/services/erasure/eraser'
import { restoreIndexes } from '@/services/sync/suspendedIndexes'

/** Brings a database that has just been opened to this release's schema. */
export async function upgradeDatabase(
  connection: SqlConnection,
  database: Database,
): Promise<void> {
  await enableSecureDeletion(connection)
  // A migration may alter an index that an interrupted first sync has dropped.
  if (await needsUpgrade(connection)) await restoreIndexes(database)
  await migrateDatabase(connection)
}
