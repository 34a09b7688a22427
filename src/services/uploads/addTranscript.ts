import { eq } from 'drizzle-orm'

import { MAX_LENGTHS } from '@/constants/fieldLimits'
import type { BlobStore } from '@/services/blobs/blobStore'
import type { Queries } from '@/services/database/createDatabase'
import { type Upload, type UploadRequest, uploads } from '@/services/database/syncTables'
import type { SpeechService } from '@/services/device/speech/speechService'
import { readRecord } from '@/services/sync/recordRows'

type Dependencies = { database: Queries; blobs: BlobStore; speech: SpeechService }

async function readHints(database: Queries, contactId: string | null): Promise<string[]> {
  const contact = contactId ? await readRecord(database, 'contacts', contactId) : null
  if (!contact) return []
  // People say "Maya" more often than "Maya Chen".
  const hints = [contact.name, ...contact.name.split(' '), contact.company ?? '']
  return [...new Set(hints)].filter(Boolean)
}

/** Returns `upload` with the device's transcript in its form, and stores that for a retry. */
export async function addTranscript(
  { database, blobs, speech }: Dependencies,
  upload: Upload,
  signal: AbortSignal,
): Promise<Upload> {
  const { needsTranscript, ...request } = upload.request
  if (!needsTranscript) return upload

  async function storeRequest(nextRequest: UploadRequest): Promise<Upload> {
    await database.update(uploads).set({ request: nextRequest }).where(eq(uploads.id, upload.id))
    return { ...upload, request: nextRequest }
  }

  // Stored first, so that a recognizer that hangs or crashes the app is tried only once.
  const plainUpload = await storeRequest(request)
  const uri = await blobs.getUri(request.file.blobKey)
  const hints = await readHints(database, upload.contactId)
  const transcript = uri && (await speech.transcribeRecording({ uri, hints, signal }))
  // The server would refuse a longer transcript, and the audio with it.
  if (!transcript || transcript.length > MAX_LENGTHS.noteText) return plainUpload
  return storeRequest({ ...request, formFields: { ...request.formFields, transcript } })
}
