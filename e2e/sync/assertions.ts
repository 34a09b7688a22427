import assert from 'node:assert/strict'
import { isDeepStrictEqual } from 'node:util'

import { COLLECTION_NAMES, getCollection } from '@/services/sync/collections'
import { listUnsentChanges } from '@/services/sync/unsentChanges'
import type { WarmlistApi } from '@/types/generated'
import { zSyncChanges } from '@/types/generated/zod.gen'
import type { AnyFields, CollectionName } from '@/types/records'

import { fetchRecords } from '../support/accounts'
import { UPLOADED_FILE_NAME } from './randomActions'
import type { EditOutcome, QueuedEdit, SimulatedDevice } from './simulatedDevice'

/** The collection, the field, and its value in a record for which no edit has set it. */
const CHECKED_FIELDS = [
  ['contacts', 'name'],
  ['touches', 'note'],
  ['touches', 'channel'],
  ['followUps', 'text'],
  ['followUps', 'dueDate', null],
  ['savedFilters', 'name'],
  ['followUps', 'done', false],
  ['wins', 'text'],
  ['wins', 'amount'],
  ['wins', 'currency'],
  ['briefcaseFiles', 'name', UPLOADED_FILE_NAME],
] as const

/** Omits the columns that exist only on the device. */
function indexById(name: CollectionName, rows: AnyFields[]): Record<string, AnyFields> {
  const fields = Object.keys(zSyncChanges.shape[name].element.shape)
  return Object.fromEntries(
    rows.map((row) => [row.id, Object.fromEntries(fields.map((field) => [field, row[field]]))]),
  )
}

function listOutcomes(devices: SimulatedDevice[]): EditOutcome[] {
  return devices.flatMap((device) => [...device.outcomes.values()])
}

export async function assertEqualToServer(
  devices: SimulatedDevice[],
  api: WarmlistApi,
): Promise<void> {
  const getServerRecords = await fetchRecords(api)
  for (const { account } of devices) {
    for (const name of COLLECTION_NAMES) {
      const rows = await account.database.select().from(getCollection(name).table)
      assert.deepEqual(
        { [name]: indexById(name, rows) },
        { [name]: indexById(name, getServerRecords(name)) },
      )
    }
  }
}

/** A deletion that no undo reverts also erases the record's unsent edits. */
function erasesEdits(edit: QueuedEdit, recordId: string): boolean {
  const canUndo = edit.status === 'pending' && getCollection(edit.collection).canUndelete
  return edit.action === 'delete' && edit.recordId === recordId && !canUndo
}

function isSupersededByEqualValues({ edit, result }: EditOutcome): boolean {
  return (
    result.status === 'superseded' &&
    Object.entries(edit.record).every(
      ([field, value]) => field === 'updatedAt' || isDeepStrictEqual(value, result.record?.[field]),
    )
  )
}

export async function assertEditsAppliedOrListed(device: SimulatedDevice): Promise<void> {
  const { failedEdits } = await listUnsentChanges(device.account.database)
  const listedEditIds = failedEdits
    .flatMap(({ edit, dependentEdits }) => [edit, ...dependentEdits])
    .map((edit) => edit.editId)
  const queuedEdits = await device.listQueuedEdits()
  for (const [index, { editId, recordId, action, status }] of queuedEdits.entries()) {
    const outcome = device.outcomes.get(editId)
    const result = outcome?.result
    const isListed = listedEditIds.includes(editId)
    if (status === 'local' || result?.status === 'applied' || device.resolvedEditIds.has(editId)) {
      assert.ok(!isListed, `edit ${editId} is applied or resolved, and must not be listed`)
    } else {
      const isErased = queuedEdits.slice(index + 1).some((edit) => erasesEdits(edit, recordId))
      const hadNothingToDelete = action === 'delete' && result?.record === null
      const isRedundant = outcome !== undefined && isSupersededByEqualValues(outcome)
      assert.ok(
        isListed || isErased || hadNothingToDelete || isRedundant,
        `edit ${editId} is neither applied nor listed`,
      )
    }
  }
}

/** Guards against a server that reports `applied` and stores something else. */
export async function assertLastAppliedValuesStored(
  devices: SimulatedDevice[],
  api: WarmlistApi,
): Promise<void> {
  const getServerRecords = await fetchRecords(api)
  const appliedEdits = listOutcomes(devices)
    .filter(({ result }) => result.status === 'applied')
    .sort(
      (first, second) =>
        Number(first.result.record?.version) - Number(second.result.record?.version),
    )
    .map(({ edit }) => edit.record)
  for (const [name, field, initialValue] of CHECKED_FIELDS) {
    for (const record of getServerRecords(name)) {
      const lastEdit = appliedEdits.findLast((edit) => edit.id === record.id && field in edit)
      assert.equal(record[field], lastEdit ? lastEdit[field] : initialValue)
    }
  }
}

export async function assertCompletionTimesMatchDone(api: WarmlistApi): Promise<void> {
  for (const { id, done, completedAt } of (await fetchRecords(api))('followUps')) {
    assert.deepEqual({ id, done }, { id, done: completedAt !== null })
  }
}

export async function assertFilesStoredUnlessDeleted(
  devices: SimulatedDevice[],
  api: WarmlistApi,
): Promise<void> {
  const storedIds = new Set((await fetchRecords(api))('briefcaseFiles').map(({ id }) => id))
  const supersededDeletions = listOutcomes(devices).filter(
    ({ edit, result }) => edit.record.deletedAt && result.status === 'superseded',
  )
  for (const id of devices.flatMap((device) => [...device.addedFileIds])) {
    if (supersededDeletions.some(({ edit }) => edit.record.id === id)) continue
    const isDeleted = devices.some((device) => device.deletedFileIds.has(id))
    assert.deepEqual({ id, isStored: storedIds.has(id) }, { id, isStored: !isDeleted })
  }
}

/** Only another edit of a file may supersede an edit of it. */
export function assertUploadsSupersedeNoEdit(devices: SimulatedDevice[]): void {
  const outcomes = listOutcomes(devices).filter(({ edit }) => edit.collection === 'briefcaseFiles')
  const listFileIds = (status: string): unknown[] =>
    outcomes.filter(({ result }) => result.status === status).map(({ edit }) => edit.record.id)
  const editedIds = new Set(listFileIds('applied'))
  assert.deepEqual(
    listFileIds('superseded').filter((id) => !editedIds.has(id)),
    [],
  )
}
