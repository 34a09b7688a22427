import { and, inArray } from 'drizzle-orm'

import { insertRows, isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import { edits, type NewEdit } from '@/services/database/syncTables'
import type { AnyFields, AnyRecord, CollectionName } from '@/types/records'

import type { Change } from './changes'
import { COLLECTION_NAMES, getCollection } from './collections'
import { applyEdit, applyNewEdits, groupIdsByCollection } from './overlay'
import { buildDefaultRecord, listRecordIds, readRecordsById } from './recordRows'

export type Batch = { batchId: string; now: string; createId: () => string }

/** Returns local deletions for the stored children of the records that `changes` delete. */
async function listCascadedChanges(
  transaction: Queries,
  changes: readonly Change[],
): Promise<Change[]> {
  const deletions = changes.filter((change) => change.action === 'delete')
  const children = new Map<string, Change>()
  for (const [parentName, parentIds] of groupIdsByCollection(deletions)) {
    for (const collection of COLLECTION_NAMES) {
      for (const [field, name] of Object.entries(getCollection(collection).parents ?? {})) {
        if (name !== parentName) continue
        for (const id of await listRecordIds(transaction, collection, field, parentIds)) {
          children.set(id, {
            action: 'delete',
            collection,
            recordId: id,
            fields: {},
            isLocal: true,
          })
        }
      }
    }
  }
  if (children.size === 0) return []
  const childChanges = [...children.values()]
  return [...childChanges, ...(await listCascadedChanges(transaction, childChanges))]
}

function buildSnapshot(change: Change, row: AnyRecord | null, now: string): AnyRecord | null {
  if (row || !change.initialFields) return row
  const defaultRecord = buildDefaultRecord(change.collection, change.recordId, now)
  return { ...defaultRecord, ...change.initialFields }
}

function buildEdit(change: Change, row: AnyRecord | null, batch: Batch): NewEdit {
  const { action, collection, recordId, isLocal } = change
  const snapshot = buildSnapshot(change, row, batch.now)
  // An edit of the record as the user saw it must win, even if this device's clock is behind.
  const updatedAt = snapshot && snapshot.updatedAt > batch.now ? snapshot.updatedAt : batch.now
  const fields: AnyFields = Object.fromEntries(
    Object.entries(change.fields).filter(([, value]) => value !== undefined),
  )
  if (!isLocal) fields.updatedAt = updatedAt
  if (action === 'create' && !isLocal) fields.createdAt = snapshot?.createdAt
  if (action === 'delete') fields.deletedAt = updatedAt
  if (action === 'undelete') fields.deletedAt = null
  return {
    editId: batch.createId(),
    batchId: batch.batchId,
    collection,
    recordId,
    action,
    fields,
    snapshot,
    status: isLocal ? 'local' : 'pending',
    createdAt: batch.now,
  }
}

/** A cascaded deletion is local, and no undo restores it. */
function isFinalDeletion({ action, collection, isLocal }: Change): boolean {
  return action === 'delete' && (isLocal === true || !getCollection(collection).canUndelete)
}

/** A final deletion also deletes the record's rejected and superseded edits, which hold its text. */
async function removeFailedEdits(transaction: Queries, changes: readonly Change[]): Promise<void> {
  const deletedIds = changes.filter(isFinalDeletion).map(({ recordId }) => recordId)
  if (deletedIds.length === 0) return
  await transaction
    .delete(edits)
    .where(
      and(inArray(edits.status, ['rejected', 'superseded']), isOneOf(edits.recordId, deletedIds)),
    )
}

/** A local edit never fails, so its snapshot is read only if it creates the row. */
function omitUnusedSnapshot(edit: NewEdit): NewEdit {
  const isUnused = edit.status === 'local' && ['update', 'delete'].includes(edit.action)
  return isUnused ? { ...edit, snapshot: null } : edit
}

/** Queues `changes` and updates their rows. Returns their edits, followed by the cascaded ones. */
export async function queueChanges(
  transaction: Queries,
  changes: readonly Change[],
  batch: Batch,
): Promise<NewEdit[]> {
  const allChanges = [...changes, ...(await listCascadedChanges(transaction, changes))]
  const rowsByCollection = new Map<CollectionName, Map<string, AnyRecord>>()
  for (const [name, ids] of groupIdsByCollection(allChanges)) {
    rowsByCollection.set(name, await readRecordsById(transaction, name, ids))
  }
  const editedRows = new Map<string, AnyRecord | null>()
  const newEdits = allChanges.map((change) => {
    const { collection, recordId } = change
    const key = `${collection}/${recordId}`
    const row = editedRows.get(key) ?? rowsByCollection.get(collection)?.get(recordId) ?? null
    const edit = buildEdit(change, row, batch)
    editedRows.set(key, applyEdit(row, edit))
    return edit
  })
  await removeFailedEdits(transaction, allChanges)
  await insertRows(transaction, edits, newEdits.map(omitUnusedSnapshot))
  for (const [name, rows] of rowsByCollection) {
    const collectionEdits = newEdits.filter((edit) => edit.collection === name)
    await applyNewEdits(transaction, name, collectionEdits, rows)
  }
  return newEdits
}
