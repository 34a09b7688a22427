/** Removes the copies of a deleted record that outlive its row. */
import { and, eq, inArray, ne, notInArray, sql } from 'drizzle-orm'

import type { BlobStore } from '@/services/blobs/blobStore'
import { listBlobOwnerIds, removeBlobsOf } from '@/services/blobs/removeOrphanedBlobs'
import type { Database, Queries, SqlConnection } from '@/services/database/createDatabase'
import { readValue, writeValue } from '@/services/database/keyValueStore'
import { edits } from '@/services/database/syncTables'
import { contacts } from '@/services/database/tables'

const IS_VACUUMED_KEY = 'erasure.isVacuumed'

/** Call it before any other statement. Both settings last as long as the connection. */
export function enableSecureDeletion(connection: SqlConnection): Promise<void> {
  // secure_delete overwrites freed space. recursive_triggers makes INSERT OR REPLACE run the delete
  // triggers, without which a note that a merge moves stays in its former contact's search text.
  return connection.execute('PRAGMA secure_delete = ON; PRAGMA recursive_triggers = ON')
}

/** Release 0.1.0 ran without secure_delete, so the space that it freed still holds deleted text. */
async function vacuumOnce(database: Database): Promise<void> {
  if (await readValue(database, IS_VACUUMED_KEY)) return
  try {
    await database.run(sql`VACUUM`)
    await writeValue(database, IS_VACUUMED_KEY, 'true')
  } catch {
    // It needs disk space for a copy of the database. The next launch tries again.
  }
}

/** A failed edit of a deleted contact keeps what the user typed, and whom it was about. */
async function reduceContactSnapshots(queries: Queries): Promise<void> {
  const snapshot = sql`json_object('id', ${edits.recordId}, 'name', ${edits.snapshot} ->> 'name')`
  await queries
    .update(edits)
    .set({ snapshot })
    .where(
      and(
        inArray(edits.status, ['rejected', 'superseded']),
        eq(edits.collection, 'contacts'),
        ne(edits.action, 'create'),
        notInArray(edits.recordId, queries.select({ id: contacts.id }).from(contacts)),
        ne(edits.snapshot, snapshot),
      ),
    )
}

/** Returns the function to call after each sync. */
export async function createEraser(
  database: Database,
  blobs: BlobStore,
): Promise<() => Promise<void>> {
  await vacuumOnce(database)
  let previousOwnerIds = await listBlobOwnerIds(database)
  return async () => {
    // A blob is stored before its record, so only one that had a record is known to be orphaned.
    const ownerIds = await listBlobOwnerIds(database)
    const deletedIds = new Set([...previousOwnerIds].filter((id) => !ownerIds.has(id)))
    previousOwnerIds = ownerIds
    if (deletedIds.size > 0) await removeBlobsOf(blobs, (id) => deletedIds.has(id))
    await reduceContactSnapshots(database)
    // The write-ahead log holds earlier versions of the pages.
    await database.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`)
  }
}
