/** Writes records to their collection's table, with the columns that the device computes. */
import { getTableColumns } from 'drizzle-orm'

import { insertRows, isOneOf, updateRows } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import type { AnyFields, AnyRecord, CollectionName } from '@/types/records'

import { getCollection } from './collections'
import { getColumnDefaults, readRecordsById, type RecordStates } from './recordRows'

/** The search triggers read these, and run only when a row is inserted or deleted. */
const TRIGGER_KEYS = ['contactId', 'searchText']

function isLive(record: AnyRecord | null): record is AnyRecord {
  return record !== null && !record.deletedAt
}

async function deleteRows(queries: Queries, name: CollectionName, states: RecordStates) {
  const { table } = getCollection(name)
  const deletedIds = [...states].filter(([, record]) => !isLive(record)).map(([id]) => id)
  if (deletedIds.length > 0) await queries.delete(table).where(isOneOf(table.id, deletedIds))
}

/** Changes `records` in place, which spares a first sync a copy of each. */
function addComputedColumns(name: CollectionName, records: AnyRecord[]): AnyRecord[] {
  const { computeColumns } = getCollection(name)
  return records.map((record) => Object.assign(record, computeColumns?.(record)))
}

function isEqualValue(first: unknown, second: unknown): boolean {
  if (first === second) return true
  return typeof first === 'object' && JSON.stringify(first) === JSON.stringify(second)
}

/** Writes whole rows, whatever is stored. Each record must have every field, and gains the computed ones. */
export async function replaceRecords(
  queries: Queries,
  name: CollectionName,
  states: RecordStates,
): Promise<void> {
  const rows = addComputedColumns(name, [...states.values()].filter(isLive))
  await insertRows(queries, getCollection(name).table, rows)
  await deleteRows(queries, name, states)
}

/**
 * Writes only what differs from the stored rows, since replacing a contact rewrites up to 16
 * indexes. A caller that has just read those rows passes them as `knownRows`.
 */
export async function writeRecords(
  queries: Queries,
  name: CollectionName,
  states: RecordStates,
  knownRows?: ReadonlyMap<string, AnyRecord>,
): Promise<void> {
  const { table } = getCollection(name)
  const keys = Object.keys(getTableColumns(table))
  const defaults = getColumnDefaults(name)
  // A snapshot that an earlier release queued lacks the fields that were added since.
  const records = [...states.values()].filter(isLive).map((record) => ({ ...defaults, ...record }))
  const ids = records.map(({ id }) => id)
  const storedRows = knownRows ?? (await readRecordsById(queries, name, ids))

  const insertedRows: AnyFields[] = []
  const updatedRows: AnyFields[] = []
  const updatedKeys = new Set<string>()
  for (const row of addComputedColumns(name, records)) {
    const storedRow = storedRows.get(row.id)
    const changedKeys = storedRow && keys.filter((key) => !isEqualValue(row[key], storedRow[key]))
    if (!changedKeys || changedKeys.some((key) => TRIGGER_KEYS.includes(key))) {
      insertedRows.push(row)
    } else if (changedKeys.length > 0) {
      updatedRows.push(row)
      changedKeys.forEach((key) => updatedKeys.add(key))
    }
  }
  await insertRows(queries, table, insertedRows)
  await updateRows(queries, table, updatedRows, updatedKeys)
  await deleteRows(queries, name, states)
}
