/**
 * Keeps the invariant of the local database: a row equals the server's record with the pending
 * and local edits applied over it in order. Every function here runs inside a transaction.
 */
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm'

import { formatRowJson, insertRows, isOneOf, selectRows } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import { edits, serverRecords, type Edit, type NewEdit } from '@/services/database/syncTables'
import type { AnyRecord, CollectionName } from '@/types/records'
import { groupBy } from '@/utils/groupBy'
import { splitIntoChunks } from '@/utils/splitIntoChunks'

import { getCollection } from './collections'
import { readRecordsById, type RecordStates } from './recordRows'
import { writeRecords } from './writeRecords'

/** Bounds the memory of a statement, and lets the interface respond between statements. */
export const RECORD_CHUNK_SIZE = 1000

export type RecordReference = Pick<Edit, 'collection' | 'recordId'>

export function applyEdit(
  record: AnyRecord | null,
  edit: Pick<NewEdit, 'action' | 'fields' | 'snapshot'>,
): AnyRecord | null {
  const canCreate = edit.action === 'create' || edit.action === 'undelete'
  const baseRecord = record ?? (canCreate ? edit.snapshot : null)
  return baseRecord ? { ...baseRecord, ...edit.fields } : null
}

export function groupIdsByCollection(
  references: readonly RecordReference[],
): [CollectionName, string[]][] {
  const groups = groupBy(references, (reference) => reference.collection)
  return [...groups].map(([name, group]) => [name, group.map(({ recordId }) => recordId)])
}

function matchServerRecords(name: CollectionName, ids: Iterable<string>) {
  return and(eq(serverRecords.collection, name), isOneOf(serverRecords.id, ids))
}

function readActiveEdits(transaction: Queries, name: CollectionName, ids: Iterable<string>) {
  const { recordId, action, fields } = edits
  // `applyEdit` reads no other snapshot, and they are most of the table's bytes.
  const snapshot = sql`CASE WHEN ${action} IN ('create', 'undelete') THEN ${edits.snapshot} END`
  return transaction
    .select({ recordId, action, fields, snapshot: snapshot.mapWith(edits.snapshot) })
    .from(edits)
    .where(
      and(
        isOneOf(recordId, ids),
        eq(edits.collection, name),
        // The plus sign keeps SQLite from scanning the whole queue through `editsByStatus`.
        inArray(sql`+${edits.status}`, ['pending', 'local']),
      ),
    )
    .orderBy(edits.sequence)
}

/** Writes the rows for `states` with their edits applied, and keeps the states that have edits. */
export async function storeServerRecords(
  transaction: Queries,
  name: CollectionName,
  states: RecordStates,
  knownRows?: ReadonlyMap<string, AnyRecord>,
): Promise<void> {
  const activeEdits = await readActiveEdits(transaction, name, states.keys())
  const visibleStates = new Map(states)
  for (const edit of activeEdits) {
    visibleStates.set(edit.recordId, applyEdit(visibleStates.get(edit.recordId) ?? null, edit))
  }
  await writeRecords(transaction, name, visibleStates, knownRows)

  const editedIds = [...new Set(activeEdits.map((edit) => edit.recordId))]
  await transaction.delete(serverRecords).where(matchServerRecords(name, states.keys()))
  await insertRows(
    transaction,
    serverRecords,
    editedIds.map((id) => ({ collection: name, id, record: states.get(id) })),
  )
}

/** Recomputes the rows of records whose edits were added or removed. */
export async function rebuildRecords(
  transaction: Queries,
  references: readonly RecordReference[],
): Promise<void> {
  for (const [name, ids] of groupIdsByCollection(references)) {
    for (const chunkIds of splitIntoChunks([...new Set(ids)], RECORD_CHUNK_SIZE)) {
      const rows = await readRecordsById(transaction, name, chunkIds)
      // A record without an entry in serverRecords had no edits, so its row is the server's state.
      const states: RecordStates = new Map(chunkIds.map((id) => [id, rows.get(id) ?? null]))
      const entries = await selectRows(
        transaction,
        serverRecords,
        matchServerRecords(name, chunkIds),
      )
      for (const entry of entries) states.set(entry.id, entry.record)
      await storeServerRecords(transaction, name, states, rows)
    }
  }
}

/** Call it before a record's first edit is applied, while its row is still the server's state. */
async function keepServerRecords(transaction: Queries, name: CollectionName, ids: string[]) {
  if (ids.length === 0) return
  const { table } = getCollection(name)
  await transaction.run(sql`
    INSERT OR IGNORE INTO ${serverRecords} (collection, id, record)
    SELECT ${name}, id, ${formatRowJson(table)} FROM ${table} WHERE ${isOneOf(table.id, ids)}`)
}

/** `rows` holds the stored rows of the edited records, which all belong to the collection `name`. */
export async function applyNewEdits(
  transaction: Queries,
  name: CollectionName,
  newEdits: readonly NewEdit[],
  rows: ReadonlyMap<string, AnyRecord>,
): Promise<void> {
  // A row already shows the earlier edits. A record without one needs them all applied again.
  const states: RecordStates = new Map(rows)
  for (const edit of newEdits.filter(({ recordId }) => rows.has(recordId))) {
    states.set(edit.recordId, applyEdit(states.get(edit.recordId) ?? null, edit))
  }
  await keepServerRecords(transaction, name, [...rows.keys()])
  await writeRecords(transaction, name, states, rows)
  await rebuildRecords(
    transaction,
    newEdits.filter(({ recordId }) => !rows.has(recordId)),
  )
}

/** Returns the records whose edits met `condition`. */
export async function removeEdits(
  transaction: Queries,
  condition: SQL | undefined,
): Promise<RecordReference[]> {
  const references = await transaction
    .delete(edits)
    .where(condition)
    .returning({ collection: edits.collection, recordId: edits.recordId })
  await rebuildRecords(transaction, references)
  return references
}
