import { and, eq, notInArray } from 'drizzle-orm'

import { ApiError } from '@/services/api/ApiError'
import { parsePlanLimit, PLAN_LIMIT_ERROR_CODE } from '@/services/api/planLimit'
import { insertRows, isOneOf } from '@/services/database/bulk'
import { type Edit, edits, uploads } from '@/services/database/syncTables'
import type { EditResult } from '@/types/generated'
import { groupBy } from '@/utils/groupBy'

import { pickChangedFields } from './changedFields'
import { createChangeNotifier } from './changeNotifier'
import { findIgnoredEdit } from './compatibility/findIgnoredEdit'
import { parseRecord } from './compatibility/parseRecords'
import type { SyncContext } from './context'
import { addContactNames } from './editSubjects'
import { rebuildRecords, storeServerRecords } from './overlay'
import { markRecordsFresh } from './staleRecords'

/** Below the server's limit of 1,000, so that a slow connection stays within the timeout. */
const PUSH_BATCH_SIZE = 250
const INVALID_REQUEST_STATUSES = [400, 413, 422]

type Outcome = { edit: Edit; result: EditResult }

function readSendableEdits({ database }: SyncContext): Promise<Edit[]> {
  // The server learns of an uploaded record from its upload, so edits of it wait until then.
  const uploadIds = database.select({ id: uploads.id }).from(uploads)
  return database
    .select()
    .from(edits)
    .where(and(eq(edits.status, 'pending'), notInArray(edits.recordId, uploadIds)))
    .orderBy(edits.sequence)
    .limit(PUSH_BATCH_SIZE)
}

/** Returns what the user must decide on, or null if nothing of `edit` is lost. */
function toFailedEdit(edit: Edit, { status, error, record }: EditResult): Edit | null {
  if (status === 'applied') return record && findIgnoredEdit(edit, record)
  // Neither side has the record of a discarded upload, so there is nothing to restore.
  if (edit.action === 'delete' && !edit.snapshot && !record) return null
  return { ...edit, status, error }
}

/** True if `edit` was superseded by an update that stored the same values. */
function isRedundant({ edit, result: { status, record } }: Outcome): boolean {
  if (status !== 'superseded' || edit.action !== 'update' || !record) return false
  return Object.keys(pickChangedFields(record, edit.fields)).every((field) => field === 'updatedAt')
}

/** A redundant edit stays beside another failure of its record, whose value it may overwrite. */
function listFailedEdits(outcomes: Outcome[]): Edit[] {
  const failedRecordIds = new Set(
    outcomes
      .filter((outcome) => outcome.result.status !== 'applied' && !isRedundant(outcome))
      .map(({ edit }) => edit.recordId),
  )
  return outcomes
    .filter((outcome) => !isRedundant(outcome) || failedRecordIds.has(outcome.edit.recordId))
    .flatMap(({ edit, result }) => toFailedEdit(edit, result) ?? [])
}

async function storeResults(
  { database }: SyncContext,
  sentEdits: Edit[],
  results: EditResult[],
): Promise<void> {
  const resultsByEditId = new Map(results.map((result) => [result.editId, result]))
  const outcomes = sentEdits.map((edit) => {
    const result = resultsByEditId.get(edit.editId)
    if (!result) throw new Error(`push response has no result for editId ${edit.editId}`)
    return { edit, result }
  })
  const failedEdits = listFailedEdits(outcomes)
  const outcomesByCollection = groupBy(outcomes, ({ edit }) => edit.collection)

  await database.runTransaction(async (transaction) => {
    const sequences = sentEdits.map((edit) => edit.sequence)
    await transaction.delete(edits).where(isOneOf(edits.sequence, sequences))
    await insertRows(transaction, edits, await addContactNames(transaction, failedEdits))
    for (const [name, group] of outcomesByCollection) {
      const states = new Map(
        group.map(({ edit, result: { record } }) => [
          edit.recordId,
          record && parseRecord(name, record),
        ]),
      )
      await storeServerRecords(transaction, name, states)
      await markRecordsFresh(transaction, name, states.keys())
    }
  })
}

async function rejectEdit({ database }: SyncContext, edit: Edit, error: ApiError): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const rejectedEdit: Edit = { ...edit, status: 'rejected', error: error.toBody() }
    await insertRows(transaction, edits, await addContactNames(transaction, [rejectedEdit]))
    await rebuildRecords(transaction, [edit])
  })
}

async function sendEdits(context: SyncContext, sentEdits: Edit[]): Promise<void> {
  const body = {
    edits: sentEdits.map(({ editId, collection, recordId, action, fields, snapshot }) => ({
      editId,
      collection,
      isUpdate: action === 'update',
      // The server erases a deleted record's text after a while, and recovers it from the snapshot.
      record: { ...fields, id: recordId, ...(action === 'undelete' && { snapshot }) },
    })),
  }
  const { data } = await context.api.pushEdits({ body })
  await context.clock.calibrate(data.serverTime)
  await storeResults(context, sentEdits, data.results)

  const limitError = data.results.find(({ error }) => error?.code === PLAN_LIMIT_ERROR_CODE)?.error
  if (limitError) context.reportPlanLimit(parsePlanLimit(limitError))
}

/** If the server refuses a request as a whole, bisects it so that only the cause is rejected. */
async function sendOrBisect(context: SyncContext, batch: Edit[]): Promise<void> {
  try {
    await sendEdits(context, batch)
  } catch (error) {
    if (!(error instanceof ApiError && INVALID_REQUEST_STATUSES.includes(error.status ?? 0))) {
      throw error
    }
    const [firstEdit] = batch
    if (firstEdit && batch.length === 1) return rejectEdit(context, firstEdit, error)
    const middleIndex = Math.floor(batch.length / 2)
    await sendOrBisect(context, batch.slice(0, middleIndex))
    await sendOrBisect(context, batch.slice(middleIndex))
  }
}

export async function pushPendingEdits(context: SyncContext): Promise<void> {
  const notifier = createChangeNotifier(context)
  try {
    let batch = await readSendableEdits(context)
    while (batch.length > 0) {
      notifier.add(['edits', ...batch.map((edit) => edit.collection)])
      await sendOrBisect(context, batch)
      notifier.notifyIfDue()
      batch = await readSendableEdits(context)
    }
  } finally {
    notifier.notify()
  }
}
