/**
 * A page's ids are random, so with indexes in place each commit rewrites most of their pages. A
 * long first sync drops the large tables' indexes and the search triggers, and stores the
 * statements that create them again.
 */
import { getTableColumns, getTableName, sql } from 'drizzle-orm'

import type { Database, Queries } from '@/services/database/createDatabase'
import { readValue, writeValue } from '@/services/database/keyValueStore'

import { COLLECTION_NAMES, getCollection } from './collections'

const STATEMENTS_KEY = 'sync.deferredStatements'

/** Does for all contacts what the triggers do for one. */
function listNoteRebuildStatements(): string[] {
  const selections = COLLECTION_NAMES.map((name) => getCollection(name).table)
    .filter((table) => ['contactId', 'searchText'].every((key) => key in getTableColumns(table)))
    .map((table) => `SELECT contactId, searchText FROM ${getTableName(table)}`)
  return [
    'DELETE FROM contactNotes',
    `INSERT OR REPLACE INTO contactNotes
    SELECT contactId, group_concat(searchText, char(10)) FROM (${selections.join(' UNION ALL ')})
    WHERE searchText IS NOT NULL GROUP BY contactId`,
  ]
}

async function readStatements(queries: Queries): Promise<string[]> {
  return JSON.parse((await readValue(queries, STATEMENTS_KEY)) ?? '[]')
}

/** Does nothing while an earlier suspension has statements left. */
export async function suspendIndexes(transaction: Queries): Promise<void> {
  if ((await readStatements(transaction)).length > 0) return
  const objects = await transaction.values<[type: string, name: string, statement: string]>(sql`
    SELECT type, name, sql FROM sqlite_schema
    WHERE type = 'trigger'
      OR (type = 'index' AND tbl_name IN ('contacts', 'touches') AND sql IS NOT NULL)
    ORDER BY type`)
  for (const [type, name] of objects) {
    await transaction.run(sql`DROP ${sql.raw(type)} ${sql.identifier(name)}`)
  }
  const statements = [
    ...objects.map(([, , statement]) => statement),
    ...listNoteRebuildStatements(),
  ]
  await writeValue(transaction, STATEMENTS_KEY, JSON.stringify(statements))
}

/** Each statement has its own transaction, so that the user's reads and writes run between them. */
export async function restoreIndexes(database: Database): Promise<void> {
  const statements = await readStatements(database)
  for (const [index, statement] of statements.entries()) {
    await database.runRepeatableTransaction(async (transaction) => {
      await transaction.run(sql.raw(statement))
      await writeValue(transaction, STATEMENTS_KEY, JSON.stringify(statements.slice(index + 1)))
    })
  }
}
