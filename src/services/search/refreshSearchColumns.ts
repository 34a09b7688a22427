import { gt } from 'drizzle-orm'

import type { Database, Queries } from '@/services/database/createDatabase'
import { readValue, writeValue } from '@/services/database/keyValueStore'
import { contactNotes } from '@/services/database/syncTables'
import { SEARCH_COLUMNS_VERSION } from './searchColumns'
import type { AnyRecord, CollectionName } from '@/types/records'

import { COLLECTION_NAMES, getCollection } from '@/services/sync/collections'
import { replaceRecords } from '@/services/sync/writeRecords'

const VERSION_KEY = 'search.columnsVersion'
const BATCH_SIZE = 2000

async function rewriteRows(transaction: Queries, name: CollectionName): Promise<void> {
  const { table } = getCollection(name)
  let lastId: string | undefined = ''
  while (lastId !== undefined) {
    const rows = (await transaction
      .select()
      .from(table)
      .where(gt(table.id, lastId))
      .orderBy(table.id)
      .limit(BATCH_SIZE)) as AnyRecord[]
    await replaceRecords(transaction, name, new Map(rows.map((row) => [row.id, row])))
    lastId = rows.at(-1)?.id
  }
}

/** Recomputes the columns that another version of the app computed. It needs no network. */
export async function refreshSearchColumns(database: Database): Promise<void> {
  const version = String(SEARCH_COLUMNS_VERSION)
  if ((await readValue(database, VERSION_KEY)) === version) return
  await database.runTransaction(async (transaction) => {
    // The triggers on the note tables fill it again.
    await transaction.delete(contactNotes)
    for (const name of COLLECTION_NAMES) {
      if (getCollection(name).computeColumns) await rewriteRows(transaction, name)
    }
    await writeValue(transaction, VERSION_KEY, version)
  })
}
