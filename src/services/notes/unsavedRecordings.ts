/** A finished recording that awaits Save is an unsaved input, whose `recordId` names its blob. */
import type { Account } from '@/services/session/openAccount'
import type { Contact } from '@/types/contacts'
import type { UnsavedInput } from '@/types/forms'
import type { Recording } from '@/types/notes'

import { getBlobKey, loadAudioUri, saveRecordedNote } from './voiceNotes'

type NamedContact = Pick<Contact, 'id' | 'name'>

export type UnsavedRecording = UnsavedInput & { recordId: string; values: Omit<Recording, 'uri'> }

export function isUnsavedRecording(input: UnsavedInput): input is UnsavedRecording {
  return input.formName === 'recording'
}

export function buildUnsavedRecording(
  recordId: string,
  contact: NamedContact,
  { durationMs, waveform, recordedAt }: Recording,
): UnsavedRecording {
  const values = { durationMs, waveform, recordedAt }
  return {
    formName: 'recording',
    recordId,
    contactId: contact.id,
    contactName: contact.name,
    values,
  }
}

export async function storeUnsavedRecording(
  { unsavedInputs, blobs }: Account,
  input: UnsavedRecording,
  uri: string,
): Promise<void> {
  unsavedInputs.set(input)
  await blobs.importFile(getBlobKey(input.recordId), uri)
}

export async function discardUnsavedRecording(
  { unsavedInputs, blobs }: Account,
  input: UnsavedRecording,
): Promise<void> {
  unsavedInputs.remove(input)
  await blobs.remove(getBlobKey(input.recordId))
}

/** Returns the id of the new note. */
export async function saveUnsavedRecording(
  account: Account,
  input: UnsavedRecording,
  contact: NamedContact,
): Promise<string> {
  const uri = await loadAudioUri(account, input.recordId)
  const voiceNoteId = await saveRecordedNote(account, contact, { ...input.values, uri })
  await discardUnsavedRecording(account, input)
  return voiceNoteId
}
