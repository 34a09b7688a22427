import { eq, inArray } from 'drizzle-orm'

import { isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { type Edit, edits, type Upload, uploads } from '@/services/database/syncTables'
import type { Account } from '@/services/session/openAccount'
import type { AnyFields, AnyRecord } from '@/types/records'

import type { Change } from './changes'
import { COLLECTION_NAMES, getCollection } from './collections'
import { startBatch } from './context'
import { getEditedValue, readContactNames } from './editSubjects'
import { type FailureGroup, groupFailures } from './groupFailures'
import { groupIdsByCollection } from './overlay'
import { queueChanges } from './queueChanges'
import { readRecords } from './recordRows'

const LISTED_PENDING_EDIT_COUNT = 50
const PERMANENT_ERROR_CODES = ['parent_deleted', 'read_only', 'local_file_missing']

export type FailedEdit = FailureGroup & {
  /** The fields of the group's edits of `edit`'s record, merged in order. */
  fields: AnyFields
  /** The record as the device shows it now, without the failed edits. */
  currentRecord: AnyRecord | null
  /** The record belongs to a contact that is no longer on this device. */
  isContactMissing: boolean
}

export type FailedUpload = Upload & { isContactMissing: boolean }

export type UnsentChanges = {
  failedEdits: FailedEdit[]
  failedUploads: FailedUpload[]
  /** The oldest pending edits only; the sync status has the full count. */
  pendingEdits: Edit[]
  pendingUploads: Upload[]
  contactNames: Record<string, string>
}

function listRecordEdits({ edit, dependentEdits }: FailureGroup): Edit[] {
  return [edit, ...dependentEdits.filter(({ recordId }) => recordId === edit.recordId)]
}

async function readCurrentRecords(
  queries: Queries,
  groups: FailureGroup[],
): Promise<Map<string, AnyRecord>> {
  const records = new Map<string, AnyRecord>()
  for (const [name, ids] of groupIdsByCollection(groups.map(({ edit }) => edit))) {
    for (const record of await readRecords(queries, name, ids)) records.set(record.id, record)
  }
  return records
}

export async function listUnsentChanges(queries: Queries): Promise<UnsentChanges> {
  const selectEdits = () => queries.select().from(edits).orderBy(edits.sequence)
  const failedEdits = await selectEdits().where(inArray(edits.status, ['rejected', 'superseded']))
  const pendingEdits = await selectEdits()
    .where(eq(edits.status, 'pending'))
    .limit(LISTED_PENDING_EDIT_COUNT)
  const allUploads = await queries.select().from(uploads).orderBy(uploads.createdAt)

  const contactNames = await readContactNames(queries, [
    ...[...failedEdits, ...pendingEdits].map((edit) => getEditedValue(edit, 'contactId')),
    ...allUploads.map((upload) => upload.contactId),
  ])
  const isMissing = (contactId: unknown): boolean =>
    typeof contactId === 'string' && !(contactId in contactNames)

  const failedUploads = allUploads.filter((upload) => upload.status === 'rejected')
  const { groups, ungroupedUploads } = groupFailures(failedEdits, failedUploads)
  const currentRecords = await readCurrentRecords(queries, groups)
  return {
    failedEdits: groups.map((group) => ({
      ...group,
      fields: Object.assign({}, ...listRecordEdits(group).map(({ fields }) => fields)),
      currentRecord: currentRecords.get(group.edit.recordId) ?? null,
      isContactMissing: isMissing(getEditedValue(group.edit, 'contactId')),
    })),
    failedUploads: ungroupedUploads.map((upload) => ({
      ...upload,
      contactName: contactNames[upload.contactId ?? ''] ?? upload.contactName,
      isContactMissing: isMissing(upload.contactId),
    })),
    pendingEdits,
    pendingUploads: allUploads.filter((upload) => upload.status === 'pending'),
    contactNames,
  }
}

export function buildUnsentChangesQuery(): LocalQuery<UnsentChanges> {
  return {
    queryKey: ['unsentChanges'],
    tables: ['edits', 'uploads', ...COLLECTION_NAMES],
    previewContactIds: [],
    read: listUnsentChanges,
  }
}

/** False when the server is sure to refuse again, such as for an edit of a deleted contact. */
export function canRestore(change: Edit | Upload): boolean {
  const { collection, error } = change
  // An import's Undo leaves no tombstone, so no edit can bring its records back.
  if (error?.code === 'not_found' && 'editId' in change) return false
  if (error?.code === 'record_deleted') return getCollection(collection).canUndelete ?? false
  return !PERMANENT_ERROR_CODES.includes(error?.code ?? '')
}

/** False also when the edit needs a correction or another contact first. */
export function canRestoreUnchanged({ edit, isContactMissing }: FailedEdit): boolean {
  return canRestore(edit) && !isContactMissing && edit.error?.code !== 'validation_failed'
}

function toRepeatedChange({ action, collection, recordId, fields, snapshot, error }: Edit): Change {
  const repeatedAction = error?.code === 'record_deleted' ? 'undelete' : action
  const needsRow = repeatedAction === 'create' || repeatedAction === 'undelete'
  const initialFields = needsRow ? (snapshot ?? undefined) : undefined
  return { action: repeatedAction, collection, recordId, fields, initialFields }
}

/** Deletes the entries of `failures`, and returns those that a concurrent call had not deleted. */
async function takeFailedEdits(transaction: Queries, failures: FailedEdit[]): Promise<Edit[]> {
  const editIds = failures
    .flatMap(({ edit, dependentEdits }) => [edit, ...dependentEdits])
    .map((edit) => edit.editId)
  const takenEdits = await transaction
    .delete(edits)
    .where(isOneOf(edits.editId, editIds))
    .returning()
  return takenEdits.sort((first, second) => first.sequence - second.sequence)
}

async function queueAgain(
  account: Account,
  failures: FailedEdit[],
  toChange: (edit: Edit) => Change,
): Promise<void> {
  const newEdits = await account.database.runTransaction(async (transaction) => {
    const changes = (await takeFailedEdits(transaction, failures)).map(toChange)
    return queueChanges(transaction, changes, startBatch(account))
  })
  account.database.notifyChanged(['edits', ...newEdits.map((edit) => edit.collection)])
  for (const { id } of failures.flatMap((failure) => failure.dependentUploads)) {
    await account.uploads.retry(id)
  }
  account.sync.requestSync()
}

/** Queues the edits again as new ones, so that they win over what superseded them. */
export function restoreFailedEdits(account: Account, failures: FailedEdit[]): Promise<void> {
  return queueAgain(account, failures, toRepeatedChange)
}

/** Restores `failure` with other values for its record. An undefined value omits its field. */
export function restoreCorrectedEdit(
  account: Account,
  failure: FailedEdit,
  corrections: AnyFields,
): Promise<void> {
  return queueAgain(account, [failure], (edit) => {
    const isCorrected = edit.recordId === failure.edit.recordId
    return toRepeatedChange(
      isCorrected ? { ...edit, fields: { ...edit.fields, ...corrections } } : edit,
    )
  })
}

export async function discardFailedEdits(account: Account, failures: FailedEdit[]): Promise<void> {
  await takeFailedEdits(account.database, failures)
  account.database.notifyChanged(['edits'])
  for (const { id } of failures.flatMap((failure) => failure.dependentUploads)) {
    await account.uploads.discard(id)
  }
}
