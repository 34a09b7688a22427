import { eq, inArray } from 'drizzle-orm'
import { z } from 'zod'

import { MAX_LENGTHS } from '@/constants/fieldLimits'
import { followUpFormSchema } from '@/services/contacts/followUps'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { extractions, followUps } from '@/services/database/tables'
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
import type { Extraction, ExtractionKind, NoteItem, VoiceNote } from '@/types/notes'
import { capitalizeSentences } from '@/utils/notes/formatTranscript'

// The server would take an added item with a declined item's rank for that item, reworded.
const MIN_ADDED_RANK = 1000

export function isFollowUpKind(kind: ExtractionKind): boolean {
  return kind === 'followup' || kind === 'date'
}

export const itemFormSchema = followUpFormSchema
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

type ItemFields = ItemValues & Pick<Extraction, 'voiceNoteId' | 'rank' | 'accepted' | 'sourceText'>

export async function listItems(database: Queries, voiceNoteId: string): Promise<NoteItem[]> {
  const isOfNote = eq(extractions.voiceNoteId, voiceNoteId)
  const [items, followUpRows] = await Promise.all([
    database
      .select()
      .from(extractions)
      .where(isOfNote)
      .orderBy(extractions.rank, extractions.createdAt),
    database
      .select()
      .from(followUps)
      .where(
        inArray(
          followUps.id,
          database.select({ id: extractions.id }).from(extractions).where(isOfNote),
        ),
      ),
  ])
  return items.map((item) => {
    const followUp = followUpRows.find(({ id }) => id === item.id) ?? null
    const { text, dueDate, owner } = followUp ?? item
    return { ...item, text, dueDate, owner, followUp }
  })
}

export function buildNoteItemsQuery(voiceNoteId: string): LocalQuery<NoteItem[]> {
  return {
    queryKey: ['noteItems', voiceNoteId],
    tables: ['extractions', 'followUps'],
    read: (database) => listItems(database, voiceNoteId),
  }
}

/** The follow-up is sent too, and first, so that Undo deletes it on the server. */
function listCreationChanges(id: string, fields: ItemFields): Change[] {
  const { contactId, text, dueDate, owner } = fields
  const creation = createRecord('extractions', id, fields)
  if (!fields.accepted || !isFollowUpKind(fields.kind)) return [creation]
  return [createRecord('followUps', id, { contactId, text, dueDate, owner }), creation]
}

function listDeletionChanges({ id, followUp }: NoteItem): Change[] {
  return [deleteRecord('extractions', id), ...(followUp ? [deleteRecord('followUps', id)] : [])]
}

/** An item that is added after the review is saved to the contact at once. */
export async function addItem(
  { records, database, createId }: Account,
  note: VoiceNote,
  values: ItemValues,
  sourceText: string | null = null,
): Promise<WriteResult> {
  const lastItem = (await listItems(database, note.id)).at(-1)
  const rank = Math.max((lastItem?.rank ?? 0) + 1, MIN_ADDED_RANK)
  const fields = { ...values, voiceNoteId: note.id, rank, accepted: note.isReviewed, sourceText }
  return records.write(listCreationChanges(createId(), fields))
}

export function addPassageAsFollowUp(
  account: Account,
  note: VoiceNote,
  passage: string,
): Promise<WriteResult> {
  const text = [...capitalizeSentences(passage)].slice(0, MAX_LENGTHS.followUpText).join('')
  const values = { contactId: note.contactId, text, dueDate: null }
  return addItem(account, note, { ...values, kind: 'followup', owner: 'user' }, passage)
}

/**
 * Changes the item and its follow-up. Both are replaced when the contact changes, which a record's
 * cannot, and when an accepted item starts or stops being a follow-up.
 */
export function updateItem(
  { records, createId }: Account,
  item: NoteItem,
  values: Partial<ItemValues>,
): Promise<WriteResult> {
  const { voiceNoteId, rank, accepted, sourceText, followUp } = item
  const { contactId, kind, text, dueDate, owner } = { ...item, ...values }
  const isConverted = accepted && isFollowUpKind(kind) !== isFollowUpKind(item.kind)
  if (isConverted || contactId !== item.contactId) {
    const fields = {
      voiceNoteId,
      rank,
      accepted,
      sourceText,
      contactId,
      kind,
      text,
      dueDate,
      owner,
    }
    return records.write([...listDeletionChanges(item), ...listCreationChanges(createId(), fields)])
  }
  return records.write([
    ...updateChangedFields('extractions', item, values),
    ...(followUp ? updateChangedFields('followUps', followUp, { text, dueDate, owner }) : []),
  ])
}

export function deleteItem({ records }: Account, item: NoteItem): Promise<WriteResult> {
  return records.write(listDeletionChanges(item))
}

/** The server creates the follow-up under the item's id; the local one shows it until then. */
function listAcceptanceChanges({
  id,
  kind,
  contactId,
  text,
  dueDate,
  owner,
}: Extraction): Change[] {
  const acceptance = updateRecord('extractions', id, { accepted: true })
  if (!isFollowUpKind(kind)) return [acceptance]
  return [acceptance, createRecordLocally('followUps', id, { contactId, text, dueDate, owner })]
}

export async function confirmReview(
  account: Account,
  voiceNoteId: string,
  acceptedItems: Extraction[],
  declinedItems: Extraction[],
): Promise<void> {
  const changes = [
    ...acceptedItems.flatMap(listAcceptanceChanges),
    ...declinedItems.map((item) => deleteRecord('extractions', item.id)),
    updateRecord('voiceNotes', voiceNoteId, { isReviewed: true }),
  ]
  await account.records.write(changes)
}
