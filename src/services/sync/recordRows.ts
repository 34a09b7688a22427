/** Reads the rows of any collection's table. */
import { getTableColumns } from 'drizzle-orm'

import { isOneOf, selectRows } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import type { AnyFields, AnyRecord, CollectionName, RecordOf } from '@/types/records'

import { getCollection } from './collections'

/** Records by id. Null, like a record with `deletedAt`, means that the record does not exist. */
export type RecordStates = Map<string, AnyRecord | null>

export async function readRecords(
  queries: Queries,
  name: CollectionName,
  ids: readonly string[],
): Promise<AnyRecord[]> {
  if (ids.length === 0) return []
  const { table } = getCollection(name)
  return (await selectRows(queries, table, isOneOf(table.id, ids))) as AnyRecord[]
}

export async function readRecordsById(
  queries: Queries,
  name: CollectionName,
  ids: readonly string[],
): Promise<Map<string, AnyRecord>> {
  return new Map((await readRecords(queries, name, ids)).map((record) => [record.id, record]))
}

/** Lists the records whose `field` has one of `values`. */
export async function listRecordIds(
  queries: Queries,
  name: CollectionName,
  field: string,
  values: readonly string[],
): Promise<string[]> {
  const { table } = getCollection(name)
  const column = getTableColumns(table)[field]
  if (!column) throw new Error(`collection ${name} has no field ${field}`)
  const rows = await queries.select({ id: table.id }).from(table).where(isOneOf(column, values))
  return rows.map(({ id }) => String(id))
}

export async function readRecord<Name extends CollectionName>(
  queries: Queries,
  name: Name,
  id: string,
): Promise<RecordOf<Name> | null> {
  const [record] = await readRecords(queries, name, [id])
  return (record as RecordOf<Name> | undefined) ?? null
}

export function buildRecordQuery<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): LocalQuery<RecordOf<Name> | null> {
  return {
    queryKey: ['record', name, id],
    tables: [name],
    previewContactIds: [],
    read: async (database) => (id ? readRecord(database, name, id) : null),
  }
}

export function getColumnDefaults(name: CollectionName): AnyFields {
  const columns = Object.entries(getTableColumns(getCollection(name).table))
  return Object.fromEntries(columns.map(([key, column]) => [key, column.default ?? null]))
}

/** Returns a record that has each column's default value. */
export function buildDefaultRecord(name: CollectionName, id: string, now: string): AnyRecord {
  return { ...getColumnDefaults(name), id, createdAt: now, updatedAt: now, deletedAt: null }
}
