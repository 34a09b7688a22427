/** A full pull marks every record stale, and finally removes those that it did not deliver. */
import { and, eq, sql } from 'drizzle-orm'

import { isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import { serverRecords, staleRecords } from '@/services/database/syncTables'
import type { CollectionName } from '@/types/records'

import { COLLECTION_NAMES, getCollection } from './collections'
import { groupIdsByCollection, storeServerRecords } from './overlay'

export async function markAllRecordsStale(transaction: Queries): Promise<void> {
  const selections = COLLECTION_NAMES.map(
    (name) => sql`SELECT ${name}, id FROM ${getCollection(name).table}`,
  )
  // A record with a pending deletion has no row, but its server state is kept.
  selections.push(sql`SELECT collection, id FROM ${serverRecords}`)
  await transaction.run(
    sql`INSERT OR IGNORE INTO ${staleRecords} ${sql.join(selections, sql` UNION ALL `)}`,
  )
}

export async function markRecordsFresh(
  transaction: Queries,
  name: CollectionName,
  ids: Iterable<string>,
): Promise<void> {
  await transaction
    .delete(staleRecords)
    .where(and(eq(staleRecords.collection, name), isOneOf(staleRecords.id, ids)))
}

/** Returns the collections that changed. */
export async function sweepStaleRecords(transaction: Queries): Promise<CollectionName[]> {
  const references = await transaction
    .select({ collection: staleRecords.collection, recordId: staleRecords.id })
    .from(staleRecords)
  if (references.length === 0) return []
  const groups = groupIdsByCollection(references)
  for (const [name, ids] of groups) {
    await storeServerRecords(transaction, name, new Map(ids.map((id) => [id, null])))
  }
  await transaction.delete(staleRecords)
  return groups.map(([name]) => name)
}
