/**
 * Keeps the invariant of the local database: a row equals the server's record with the pending
 * and local edits applied over it in order. Every function here runs inside a transaction.
 */
import { and, eq, inArray } from 'drizzle-orm'

import { insertRows, isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import { edits, serverRecords, type Edit, type NewEdit } from '@/services/database/syncTables'
import type { AnyRecord, CollectionName } from '@/types/records'
import { groupBy } from '@/utils/groupBy'

import { readRecords, writeRecords, type RecordStates } from './recordRows'

export type RecordReference = Pick<Edit, 'collection' | 'recordId'>

export function applyEdit(record: AnyRecord | null, edit: NewEdit): AnyRecord | null {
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

/** Writes the rows for `states` with their edits applied, and keeps the states that have edits. */
export async function storeServerRecords(
  transaction: Queries,
  name: CollectionName,
  states: RecordStates,
): Promise<void> {
  const activeEdits = await transaction
    .select()
    .from(edits)
    .where(
      and(
        isOneOf(edits.recordId, states.keys()),
        eq(edits.collection, name),
        inArray(edits.status, ['pending', 'local']),
      ),
    )
    .orderBy(edits.sequence)

  const visibleStates = new Map(states)
  for (const edit of activeEdits) {
    visibleStates.set(edit.recordId, applyEdit(visibleStates.get(edit.recordId) ?? null, edit))
  }
  await writeRecords(transaction, name, visibleStates)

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
    const states: RecordStates = new Map(ids.map((id) => [id, null]))
    // A record without an entry in serverRecords had no edits, so its row is the server's state.
    for (const row of await readRecords(transaction, name, ids)) states.set(row.id, row)
    const entries = await transaction
      .select()
      .from(serverRecords)
      .where(matchServerRecords(name, ids))
    for (const entry of entries) states.set(entry.id, entry.record)
    await storeServerRecords(transaction, name, states)
  }
}

export async function addEdits(transaction: Queries, newEdits: readonly NewEdit[]): Promise<void> {
  await insertRows(transaction, edits, newEdits)
  await rebuildRecords(transaction, newEdits)
}

export async function removeEdits(transaction: Queries, oldEdits: readonly Edit[]): Promise<void> {
  const sequences = oldEdits.map((edit) => edit.sequence)
  await transaction.delete(edits).where(isOneOf(edits.sequence, sequences))
  await rebuildRecords(transaction, oldEdits)
}
