import type { Edit, Upload } from '@/services/database/syncTables'

import { getCollection } from './collections'
import { getEditedValue } from './editSubjects'

/** A rejected or superseded edit. What failed together with it is restored or discarded with it. */
export type FailureGroup = { edit: Edit; dependentEdits: Edit[]; dependentUploads: Upload[] }

/** Collections that a touch edits as a side effect, in the same write. */
const SIDE_EFFECT_COLLECTIONS = ['shortlistItems', 'signals']

function listReferencedIds(edit: Edit): unknown[] {
  const parentFields = Object.keys(getCollection(edit.collection).parents ?? {})
  return [edit.recordId, ...parentFields.map((field) => getEditedValue(edit, field))]
}

/**
 * Groups a creation with the edits and uploads that refer to it, the updates of one record with
 * each other, and a touch with its side effects. Returns the other uploads separately.
 */
export function groupFailures(
  failedEdits: Edit[],
  failedUploads: Upload[],
): { groups: FailureGroup[]; ungroupedUploads: Upload[] } {
  const groups: FailureGroup[] = []
  const groupsByCreatedId = new Map<unknown, FailureGroup>()
  const groupsByUpdatedId = new Map<string, FailureGroup>()
  const groupsByTouchBatchId = new Map<string, FailureGroup>()
  const isSideEffect = (edit: Edit): boolean => SIDE_EFFECT_COLLECTIONS.includes(edit.collection)

  function findGroup(edit: Edit): FailureGroup | undefined {
    const createdId = listReferencedIds(edit).find((id) => groupsByCreatedId.has(id))
    if (createdId) return groupsByCreatedId.get(createdId)
    if (isSideEffect(edit)) return groupsByTouchBatchId.get(edit.batchId)
    return edit.action === 'update' ? groupsByUpdatedId.get(edit.recordId) : undefined
  }

  const mainEdits = failedEdits.filter((edit) => !isSideEffect(edit))
  for (const edit of [...mainEdits, ...failedEdits.filter(isSideEffect)]) {
    let group = findGroup(edit)
    if (group) {
      group.dependentEdits.push(edit)
    } else {
      group = { edit, dependentEdits: [], dependentUploads: [] }
      groups.push(group)
    }
    if (edit.action === 'create') groupsByCreatedId.set(edit.recordId, group)
    if (edit.action === 'update') groupsByUpdatedId.set(edit.recordId, group)
    if (edit.collection === 'touches') groupsByTouchBatchId.set(edit.batchId, group)
  }
  for (const upload of failedUploads) {
    groupsByCreatedId.get(upload.contactId)?.dependentUploads.push(upload)
  }
  const ungroupedUploads = failedUploads.filter(
    ({ contactId }) => !groupsByCreatedId.has(contactId),
  )
  return { groups, ungroupedUploads }
}
