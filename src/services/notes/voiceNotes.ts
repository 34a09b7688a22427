import { eq } from 'drizzle-orm'
import { z } from 'zod'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { type Upload, uploads } from '@/services/database/syncTables'
import type { Account } from '@/services/session/openAccount'
import { createRecord, updateRecord, updateRecordLocally } from '@/services/sync/changes'
import { deleteUploadedRecord } from '@/services/uploads/deleteUploadedRecord'
import type { Contact } from '@/types/contacts'
import type { Recording } from '@/types/notes'
import { MAX_LENGTHS } from '@/constants/fieldLimits'
import { createTextSchema } from '@/services/forms/createTextSchema'

export const noteFormSchema = z.object({
  text: createTextSchema(MAX_LENGTHS.noteText).min(1, 'Write a few words first'),
})

export type NoteValues = z.infer<typeof noteFormSchema>

/** iOS picks its decoder by the extension. Browsers and the server read the bytes instead. */
export function getBlobKey(voiceNoteId: string): string {
  return `${voiceNoteId}.m4a`
}

async function readUpload(database: Queries, voiceNoteId: string): Promise<Upload | null> {
  return (await database.select().from(uploads).where(eq(uploads.id, voiceNoteId)).get()) ?? null
}

export function buildNoteUploadQuery(voiceNoteId: string): LocalQuery<Upload | null> {
  return {
    queryKey: ['noteUpload', voiceNoteId],
    tables: ['uploads'],
    read: (database) => readUpload(database, voiceNoteId),
  }
}

/** Stores the audio on the device and queues its upload. Returns the note's id. */
export async function saveRecordedNote(
  account: Account,
  { id: contactId, name: contactName }: Pick<Contact, 'id' | 'name'>,
  { uri, durationMs, waveform, recordedAt }: Recording,
): Promise<string> {
  const id = account.createId()
  const blobKey = getBlobKey(id)
  const durationSec = Math.round(durationMs / 1000)
  await account.blobs.importFile(blobKey, uri)
  await account.uploads.enqueue({
    collection: 'voiceNotes',
    contactName,
    record: { id, contactId, recordedAt, durationSec, waveform, status: 'recorded' },
    path: '/voice-notes',
    formFields: { id, contactId, recordedAt },
    file: { fieldName: 'audio', blobKey, name: 'note', mimeType: 'application/octet-stream' },
    needsTranscript: true,
  })
  return id
}

/** Returns the note's id. */
export async function saveTypedNote(
  { records, clock, createId }: Account,
  contactId: string,
  transcript: string,
): Promise<string> {
  const id = createId()
  const fields = { contactId, recordedAt: clock.now().toISOString(), transcript }
  await records.write([createRecord('voiceNotes', id, fields, { status: 'extracting' })])
  return id
}

export async function correctTranscript(
  account: Account,
  voiceNoteId: string,
  transcript: string,
): Promise<void> {
  await account.records.write([
    updateRecord('voiceNotes', voiceNoteId, { transcript }),
    updateRecordLocally('voiceNotes', voiceNoteId, { status: 'extracting', errorCode: null }),
  ])
}

export async function retryNote(account: Account, voiceNoteId: string): Promise<void> {
  if (await readUpload(account.database, voiceNoteId)) return account.uploads.retry(voiceNoteId)
  await account.api.retryVoiceNote({ path: { voice_note_id: voiceNoteId } })
  await account.sync.synchronize()
}

export function deleteNote(account: Account, voiceNoteId: string): Promise<void> {
  return deleteUploadedRecord(account, 'voiceNotes', voiceNoteId, getBlobKey(voiceNoteId))
}

/** Downloads the audio first if another device recorded it. */
export async function loadAudioUri({ blobs, http }: Account, voiceNoteId: string): Promise<string> {
  const blobKey = getBlobKey(voiceNoteId)
  if (!(await blobs.has(blobKey))) {
    await blobs.download(blobKey, http, `/voice-notes/${voiceNoteId}/audio`)
  }
  const uri = await blobs.getUri(blobKey)
  if (uri === null) throw new Error(`blob ${blobKey} does not exist`)
  return uri
}
