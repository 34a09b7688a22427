import { eq } from 'drizzle-orm'
import { z } from 'zod'

import { followUpFormSchema } from '@/services/contacts/followUps'
import { logTouch, type NewTouch } from '@/services/contacts/touches'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { extractions } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { updateChangedFields } from '@/services/sync/changedFields'
import {
  type Change,
  createRecord,
  createRecordLocally,
  deleteRecord,
  updateRecord,
} from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import { zExtractionRecord } from '@/types/generated/zod.gen'
import type { Extraction, ExtractionKind, VoiceNote } from '@/types/notes'

export function isFollowUpKind(kind: ExtractionKind): boolean {
  return kind === 'followup' || kind === 'date'
}

export const itemFormSchema = followUpFormSchema
  .omit({ owner: true })
  .extend({
    contactId: z.string(),
    kind: zExtractionRecord.shape.kind,
    text: z.string().trim().min(1, 'Write a few words first').pipe(followUpFormSchema.shape.text),
  })
  .refine(({ kind, dueDate }) => kind !== 'date' || dueDate !== null, {
    path: ['dueDate'],
    message: 'Choose a date',
  })
  .transform((values) => (isFollowUpKind(values.kind) ? values : { ...values, dueDate: null }))

export type ItemValues = z.output<typeof itemFormSchema>

export async function listItems(database: Queries, voiceNoteId: string): Promise<Extraction[]> {
  return database
    .select()
    .from(extractions)
    .where(eq(extractions.voiceNoteId, voiceNoteId))
    .orderBy(extractions.rank, extractions.createdAt)
}

export function buildNoteItemsQuery(voiceNoteId: string): LocalQuery<Extraction[]> {
  return {
    queryKey: ['noteItems', voiceNoteId],
    tables: ['extractions'],
    read: (database) => listItems(database, voiceNoteId),
  }
}

export async function addItem(
  { records, database, createId }: Account,
  note: VoiceNote,
  values: ItemValues,
): Promise<WriteResult> {
  const lastItem = (await listItems(database, note.id)).at(-1)
  const fields = { voiceNoteId: note.id, rank: (lastItem?.rank ?? -1) + 1 }
  return records.write([createRecord('extractions', createId(), { ...fields, ...values })])
}

/** A record's contact cannot change, so an item for another contact replaces the old one. */
export function updateItem(
  { records, createId }: Account,
  item: Extraction,
  values: Partial<ItemValues>,
): Promise<WriteResult> {
  if (values.contactId === undefined || values.contactId === item.contactId) {
    return records.write(updateChangedFields('extractions', item, values))
  }
  const { voiceNoteId, kind, text, dueDate, rank, accepted } = item
  const fields = { voiceNoteId, kind, text, dueDate, rank, accepted, ...values }
  return records.write([
    deleteRecord('extractions', item.id),
    createRecord('extractions', createId(), fields),
  ])
}

export function deleteItem({ records }: Account, itemId: string): Promise<WriteResult> {
  return records.write([deleteRecord('extractions', itemId)])
}

/** The server creates the follow-up under the item's id; the local one shows it until then. */
function listAcceptanceChanges({ id, kind, contactId, text, dueDate }: Extraction): Change[] {
  const acceptance = updateRecord('extractions', id, { accepted: true })
  if (!isFollowUpKind(kind)) return [acceptance]
  return [acceptance, createRecordLocally('followUps', id, { contactId, text, dueDate })]
}

/** Ends the review, and logs `touch` in the same write unless it is null. */
export async function confirmReview(
  account: Account,
  voiceNoteId: string,
  acceptedItems: Extraction[],
  declinedItems: Extraction[],
  touch: NewTouch | null,
): Promise<void> {
  const changes = [
    ...acceptedItems.flatMap(listAcceptanceChanges),
    ...declinedItems.map((item) => deleteRecord('extractions', item.id)),
    updateRecord('voiceNotes', voiceNoteId, { isReviewed: true }),
  ]
  await (touch ? logTouch(account, touch, changes) : account.records.write(changes))
}
