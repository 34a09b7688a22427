/** Reads and writes the rows of any collection's table. */
import { getTableColumns } from 'drizzle-orm'

import { insertRows, isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import type { AnyFields, AnyRecord, CollectionName, RecordOf } from '@/types/records'

import { getCollection } from './collections'

/** Records by id. Null, like a record with `deletedAt`, means that the record does not exist. */
export type RecordStates = Map<string, AnyRecord | null>

export async function readRecords(
  queries: Queries,
  name: CollectionName,
  values: Iterable<string>,
  field = 'id',
): Promise<AnyRecord[]> {
  const { table } = getCollection(name)
  const column = getTableColumns(table)[field]
  if (!column) throw new Error(`collection ${name} has no field ${field}`)
  return (await queries.select().from(table).where(isOneOf(column, values))) as AnyRecord[]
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

export async function writeRecords(
  queries: Queries,
  name: CollectionName,
  states: RecordStates,
): Promise<void> {
  const { table, computeColumns } = getCollection(name)
  const defaults = getColumnDefaults(name)
  const rows: AnyFields[] = []
  const deletedIds: string[] = []
  for (const [id, record] of states) {
    if (record && !record.deletedAt) {
      // A snapshot that an earlier release queued lacks the fields that were added since.
      const row = { ...defaults, ...record }
      rows.push(Object.assign(row, computeColumns?.(row)))
    } else {
      deletedIds.push(id)
    }
  }
  await insertRows(queries, table, rows)
  if (deletedIds.length > 0) await queries.delete(table).where(isOneOf(table.id, deletedIds))
}

/** Returns a record that has each column's default value. */
export function buildDefaultRecord(name: CollectionName, id: string, now: string): AnyRecord {
  return { ...getColumnDefaults(name), id, createdAt: now, updatedAt: now, deletedAt: null }
}
