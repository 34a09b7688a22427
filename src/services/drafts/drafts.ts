import type { Account } from '@/services/session/openAccount'
import { updateChangedFields } from '@/services/sync/changedFields'
import { createRecord, createRecordLocally } from '@/services/sync/changes'
import { readRecord } from '@/services/sync/recordRows'
import { countUnsentChanges } from '@/services/sync/unsentCounts'
import type { Draft, DraftChannel, DraftContext, EditableDraft } from '@/types/drafts'
import type { DraftCreation } from '@/types/generated'

export function toEditableDraft(draft: Draft): EditableDraft {
  const isEdited = !draft.isGenerated || draft.isEdited
  return { ...draft, subject: draft.subject ?? '', isEdited }
}

export function createBlankDraft(
  id: string,
  { contact, signal, followUp }: DraftContext,
  channel: DraftChannel,
): EditableDraft {
  return {
    id,
    contactId: contact.id,
    followUpId: followUp?.id ?? null,
    channel,
    purpose: null,
    otherContactId: null,
    introductionStep: null,
    subject: '',
    body: signal?.opener ?? '',
    facts: [],
    isGenerated: false,
    isPromise: false,
    isEdited: false,
  }
}

export async function generateDraft(account: Account, body: DraftCreation): Promise<EditableDraft> {
  // The contact, a note or a tone sample that the draft should use may still be in the queue.
  const { pendingCount } = await countUnsentChanges(account.database)
  if (pendingCount > 0) await account.sync.synchronize()
  const { data: draft } = await account.api.createDraft({ body })
  // A refresh answers with the parent itself while that is current.
  if (draft.id !== body.parentDraftId) {
    await account.records.write([createRecordLocally('drafts', draft.id, draft)])
  }
  return toEditableDraft(draft)
}

export async function saveDraft(account: Account, draft: EditableDraft): Promise<void> {
  const { id, contactId, channel, body } = draft
  const text = { subject: draft.subject || null, body }
  const storedDraft = await readRecord(account.database, 'drafts', id)
  const fields = draft.isGenerated ? { ...text, isEdited: draft.isEdited } : { ...text, channel }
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
