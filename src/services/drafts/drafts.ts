import { desc, eq } from 'drizzle-orm'

import { logTouch } from '@/services/contacts/touches'
import type { Queries } from '@/services/database/createDatabase'
import { drafts } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { updateChangedFields } from '@/services/sync/changedFields'
import { createRecord, createRecordLocally, updateRecord } from '@/services/sync/changes'
import { readRecord } from '@/services/sync/recordRows'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Contact } from '@/types/contacts'
import type { Draft, DraftChannel, EditableDraft } from '@/types/drafts'
import type { DraftCreation } from '@/types/generated'
import type { Signal } from '@/types/signals'

function getDefaultChannel(contact: Pick<Contact, 'email' | 'phone'>): DraftChannel {
  if (contact.email) return 'email'
  return contact.phone ? 'sms' : 'copy'
}

function toEditableDraft(draft: Draft): EditableDraft {
  const { id, contactId, channel, body, basedOn, isGenerated } = draft
  const isEdited = !isGenerated || draft.updatedAt > draft.createdAt
  return {
    id,
    contactId,
    channel,
    subject: draft.subject ?? '',
    body,
    basedOn,
    isGenerated,
    isEdited,
  }
}

export function createBlankDraft(id: string, contact: Contact, body: string): EditableDraft {
  return {
    id,
    contactId: contact.id,
    channel: getDefaultChannel(contact),
    subject: '',
    body,
    basedOn: [],
    isGenerated: false,
    isEdited: false,
  }
}

/** The draft to reopen: the latest unsent one, unless a touch or `signal` has overtaken it. */
export async function readUnsentDraft(
  database: Queries,
  contact: Contact,
  signal: Signal | null,
): Promise<EditableDraft | null> {
  const draft = await database
    .select()
    .from(drafts)
    .where(eq(drafts.contactId, contact.id))
    .orderBy(desc(drafts.updatedAt))
    .get()
  if (!draft || draft.sent || !draft.body.trim()) return null
  if (contact.lastTouchAt && contact.lastTouchAt > draft.updatedAt) return null
  const editableDraft = toEditableDraft(draft)
  if (!signal || draft.signalId === signal.id) return editableDraft
  return editableDraft.isEdited && draft.updatedAt >= signal.detectedAt ? editableDraft : null
}

export async function generateDraft(account: Account, body: DraftCreation): Promise<EditableDraft> {
  // The contact, or a note that the draft should use, may still be in the queue.
  if (account.sync.status.getState().pendingCount > 0) await account.sync.synchronize()
  const { data: draft } = await account.api.createDraft({ body })
  await account.records.write([createRecordLocally('drafts', draft.id, draft)])
  return toEditableDraft(draft)
}

export async function saveDraft(account: Account, draft: EditableDraft): Promise<void> {
  const { id, contactId, channel, body } = draft
  const text = { subject: draft.subject || null, body }
  const storedDraft = await readRecord(account.database, 'drafts', id)
  const fields = draft.isGenerated ? text : { ...text, channel }
  await account.records.write(
    storedDraft
      ? updateChangedFields('drafts', storedDraft, fields)
      : [createRecord('drafts', id, { ...text, contactId, channel })],
  )
}

/**
 * Logs the touch, which also ticks today's card. Undo leaves the draft unsent and the signal
 * that it answers unread, although opening the draft from the feed had marked it read.
 */
export async function markDraftSent(
  account: Account,
  draft: EditableDraft,
  signalId?: string,
): Promise<WriteResult> {
  await saveDraft(account, draft)
  const channel = draft.channel === 'copy' ? 'other' : draft.channel
  const { undo } = await logTouch(account, { contactId: draft.contactId, channel }, [
    updateRecord('drafts', draft.id, { sent: true }),
  ])
  return {
    async undo() {
      await undo()
      if (signalId)
        await account.records.write([updateRecord('signals', signalId, { read: false })])
    },
  }
}
