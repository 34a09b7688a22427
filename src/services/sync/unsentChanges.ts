import { eq, inArray } from 'drizzle-orm'

import { isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { type Edit, edits, type Upload, uploads } from '@/services/database/syncTables'
import type { Account } from '@/services/session/openAccount'

import type { Change } from './changes'
import { getCollection } from './collections'
import { startBatch } from './context'
import { getEditedValue, readContactNames } from './editSubjects'
import { queueChanges } from './queueChanges'

const LISTED_PENDING_EDIT_COUNT = 50
const PERMANENT_ERROR_CODES = ['parent_deleted', 'read_only', 'local_file_missing']

/** A rejected or superseded edit. What failed only because of it is restored or discarded with it. */
export type FailedEdit = { edit: Edit; dependentEdits: Edit[]; dependentUploads: Upload[] }

export type UnsentChanges = {
  failedEdits: FailedEdit[]
  failedUploads: Upload[]
  /** The oldest pending edits only; the sync status has the full count. */
  pendingEdits: Edit[]
  pendingUploads: Upload[]
  contactNames: Record<string, string>
}

function listReferencedIds(edit: Edit): unknown[] {
  const parentFields = Object.keys(getCollection(edit.collection).parents ?? {})
  return [edit.recordId, ...parentFields.map((field) => getEditedValue(edit, field))]
}

function groupFailures(
  failedEdits: Edit[],
  failedUploads: Upload[],
): Pick<UnsentChanges, 'failedEdits' | 'failedUploads'> {
  const groups: FailedEdit[] = []
  const groupsByCreatedId = new Map<unknown, FailedEdit>()
  for (const edit of failedEdits) {
    const referencedId = listReferencedIds(edit).find((id) => groupsByCreatedId.has(id))
    let group = groupsByCreatedId.get(referencedId)
    if (group) {
      group.dependentEdits.push(edit)
    } else {
      group = { edit, dependentEdits: [], dependentUploads: [] }
      groups.push(group)
    }
    if (edit.action === 'create') groupsByCreatedId.set(edit.recordId, group)
  }
  for (const upload of failedUploads) {
    groupsByCreatedId.get(upload.contactId)?.dependentUploads.push(upload)
  }
  return {
    failedEdits: groups,
    failedUploads: failedUploads.filter((upload) => !groupsByCreatedId.has(upload.contactId)),
  }
}

export async function listUnsentChanges(queries: Queries): Promise<UnsentChanges> {
  const selectEdits = () => queries.select().from(edits).orderBy(edits.sequence)
  const failedEdits = await selectEdits().where(inArray(edits.status, ['rejected', 'superseded']))
  const pendingEdits = await selectEdits()
    .where(eq(edits.status, 'pending'))
    .limit(LISTED_PENDING_EDIT_COUNT)
  const allUploads = await queries.select().from(uploads).orderBy(uploads.createdAt)

  const contactIds = [
    ...pendingEdits.map((edit) => getEditedValue(edit, 'contactId')),
    ...allUploads.map((upload) => upload.contactId),
  ]

  const failedUploads = allUploads.filter((upload) => upload.status === 'rejected')
  return {
    ...groupFailures(failedEdits, failedUploads),
    pendingEdits,
    pendingUploads: allUploads.filter((upload) => upload.status === 'pending'),
    contactNames: await readContactNames(queries, contactIds),
  }
}

export function buildUnsentChangesQuery(): LocalQuery<UnsentChanges> {
  return {
    queryKey: ['unsentChanges'],
    tables: ['edits', 'uploads', 'contacts'],
    read: listUnsentChanges,
  }
}

/** False when the server is sure to refuse again, such as for an edit of a deleted contact. */
export function canRestore({ collection, error }: Edit | Upload): boolean {
  if (error?.code === 'record_deleted') return getCollection(collection).canUndelete ?? false
  return !PERMANENT_ERROR_CODES.includes(error?.code ?? '')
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

/** Queues the edits again as new ones, so that they win over what superseded them. */
export async function restoreFailedEdits(account: Account, failures: FailedEdit[]): Promise<void> {
  const newEdits = await account.database.runTransaction(async (transaction) => {
    const changes = (await takeFailedEdits(transaction, failures)).map(toRepeatedChange)
    return queueChanges(transaction, changes, startBatch(account))
  })
  account.database.notifyChanged(['edits', ...newEdits.map((edit) => edit.collection)])
  for (const { id } of failures.flatMap((failure) => failure.dependentUploads)) {
    await account.uploads.retry(id)
  }
  account.sync.requestSync()
}

export async function discardFailedEdits(account: Account, failures: FailedEdit[]): Promise<void> {
  await takeFailedEdits(account.database, failures)
  account.database.notifyChanged(['edits'])
  for (const { id } of failures.flatMap((failure) => failure.dependentUploads)) {
    await account.uploads.discard(id)
  }
}
