import { and, desc, eq, isNull, or } from 'drizzle-orm'

import { logTouch } from '@/services/contacts/touches'
import type { Queries } from '@/services/database/createDatabase'
import { drafts } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { updateChangedFields } from '@/services/sync/changedFields'
import {
  type Change,
  createRecord,
  createRecordLocally,
  updateRecord,
} from '@/services/sync/changes'
import { readRecord } from '@/services/sync/recordRows'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Contact } from '@/types/contacts'
import type { Draft, DraftChannel, DraftContext, EditableDraft } from '@/types/drafts'
import type { DraftCreation } from '@/types/generated'

function getDefaultChannel(contact: Pick<Contact, 'email' | 'phone'>): DraftChannel {
  if (contact.email) return 'email'
  return contact.phone ? 'sms' : 'copy'
}

function toEditableDraft(draft: Draft): EditableDraft {
  const { id, contactId, followUpId, channel, body, basedOn, isGenerated, isPromise } = draft
  const isEdited = !isGenerated || draft.updatedAt > draft.createdAt
  return {
    id,
    contactId,
    followUpId,
    channel,
    subject: draft.subject ?? '',
    body,
    basedOn,
    isGenerated,
    isPromise,
    isEdited,
  }
}

export function createBlankDraft(
  id: string,
  { contact, signal, followUp }: DraftContext,
): EditableDraft {
  return {
    id,
    contactId: contact.id,
    followUpId: followUp?.id ?? null,
    channel: getDefaultChannel(contact),
    subject: '',
    body: signal?.opener ?? '',
    basedOn: [],
    isGenerated: false,
    isPromise: false,
    isEdited: false,
  }
}

/**
 * The draft to reopen: the latest unsent one, unless a touch or `signal` has overtaken it. For
 * `followUp`, it is the one about that follow-up, or an edited one that is about none.
 */
export async function readUnsentDraft(
  database: Queries,
  { contact, signal, followUp }: DraftContext,
): Promise<EditableDraft | null> {
  const matchesFollowUp = followUp
    ? or(eq(drafts.followUpId, followUp.id), isNull(drafts.followUpId))
    : undefined
  const draft = await database
    .select()
    .from(drafts)
    .where(and(eq(drafts.contactId, contact.id), matchesFollowUp))
    .orderBy(desc(drafts.updatedAt))
    .get()
  if (!draft || draft.sent || !draft.body.trim()) return null
  if (contact.lastTouchAt && contact.lastTouchAt > draft.updatedAt) return null
  const editableDraft = toEditableDraft(draft)
  if (followUp && !draft.followUpId && !editableDraft.isEdited) return null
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
      : [
          createRecord('drafts', id, {
            ...text,
            contactId,
            channel,
            followUpId: draft.followUpId ?? undefined,
          }),
        ],
  )
}

/**
 * Logs the touch, which also ticks today's card, together with `otherChanges`. Undo leaves the
 * draft unsent and the signal that it answers unread, although opening the draft from the feed
 * had marked it read.
 */
export async function markDraftSent(
  account: Account,
  draft: EditableDraft,
  otherChanges: readonly Change[],
  signalId?: string,
): Promise<WriteResult> {
  await saveDraft(account, draft)
  const channel = draft.channel === 'copy' ? 'other' : draft.channel
  const { undo } = await logTouch(account, { contactId: draft.contactId, channel }, [
    updateRecord('drafts', draft.id, { sent: true }),
    ...otherChanges,
  ])
  return {
    async undo() {
      await undo()
      if (signalId)
        await account.records.write([updateRecord('signals', signalId, { read: false })])
    },
  }
}
