import type { AxiosInstance } from 'axios'
import { and, eq, isNull, notInArray, or } from 'drizzle-orm'

import { ApiError } from '@/services/api/ApiError'
import { runTransfer } from '@/services/api/transfers'
import type { BlobStore } from '@/services/blobs/blobStore'
import { edits, type Upload, type UploadRequest, uploads } from '@/services/database/syncTables'
import type { SpeechService } from '@/services/device/speech/speechService'
import { type Change, createRecordLocally } from '@/services/sync/changes'
import { startBatch, type SyncContext } from '@/services/sync/context'
import { removeEdits } from '@/services/sync/overlay'
import { queueChanges } from '@/services/sync/queueChanges'
import type { SyncEngine } from '@/services/sync/syncEngine'
import type { CollectionName, RecordOf } from '@/types/records'
import { createRetryingRunner } from '@/utils/retryingRunner'

import { addTranscript } from './addTranscript'

export type NewUpload<Name extends CollectionName> = UploadRequest & {
  collection: Name
  /** Shown in the collection's table until the server's record with the same id arrives. */
  record: Partial<RecordOf<Name>> & { id: string; contactId?: string }
  contactName?: string
}

export type UploadQueue = {
  /** Queues the upload of a stored blob. It survives restarts, and the blob stays afterwards. */
  enqueue: <Name extends CollectionName>(upload: NewUpload<Name>) => Promise<void>
  retry: (id: string) => Promise<void>
  /** Cancels the upload and deletes its record, edits and blob. Does nothing once it is sent. */
  discard: (id: string) => Promise<void>
  /** Sends the pending uploads now, and rejects if one has to be retried. */
  sendPending: () => Promise<void>
  requestSend: () => void
  stop: () => void
}

type UploadDependencies = {
  http: AxiosInstance
  blobs: BlobStore
  speech: SpeechService
  sync: SyncEngine
}

/** The server stores a voice note over the quota, and then still answers 402. */
function rethrowUnlessStored(error: unknown): void {
  if (!(error instanceof ApiError && error.details.isStored === true)) throw error
}

/**
 * The server may hold the file although no response arrived, or may still be storing it. The
 * deletion leaves a tombstone in either case, which for a voice note needs `contactId`.
 */
function buildCancellation({ id, collection, contactId }: Upload): Change {
  return { action: 'delete', collection, recordId: id, fields: contactId ? { contactId } : {} }
}

export function createUploadQueue(
  context: SyncContext,
  { http, blobs, speech, sync }: UploadDependencies,
): UploadQueue {
  const { database } = context
  let activeTransfer: { id: string; controller: AbortController } | null = null

  function readSendableUploads(): Promise<Upload[]> {
    const unsentRecordIds = database
      .select({ id: edits.recordId })
      .from(edits)
      .where(and(eq(edits.status, 'pending'), eq(edits.action, 'create')))
    const isContactSent = or(
      isNull(uploads.contactId),
      notInArray(uploads.contactId, unsentRecordIds),
    )
    return database
      .select()
      .from(uploads)
      .where(and(eq(uploads.status, 'pending'), isContactSent))
      .orderBy(uploads.createdAt)
  }

  async function postForm({ id, request, createdAt }: Upload, signal: AbortSignal): Promise<void> {
    if (!(await blobs.has(request.file.blobKey))) {
      const message = `blob ${request.file.blobKey} does not exist`
      throw new ApiError(410, { code: 'local_file_missing', message })
    }
    const form = new FormData()
    for (const [name, value] of Object.entries(request.formFields)) form.append(name, value)
    // Dated by its arrival, the record would supersede the edits that were made while it waited.
    form.append('createdAt', createdAt)
    await blobs.appendToForm(form, request.file)
    await runTransfer('upload', (config) => http.postForm(request.path, form, config), {
      signal,
      onProgress: (progress) => sync.status.setState({ activeUpload: { id, progress } }),
    })
  }

  async function sendUpload(upload: Upload): Promise<void> {
    const isThisUpload = eq(uploads.id, upload.id)
    const controller = new AbortController()
    activeTransfer = { id: upload.id, controller }
    sync.status.setState({ activeUpload: { id: upload.id, progress: 0 } })
    try {
      const readyUpload = await addTranscript(
        { database, blobs, speech },
        upload,
        controller.signal,
      )
      await postForm(readyUpload, controller.signal).catch(rethrowUnlessStored)
      await database.delete(uploads).where(isThisUpload)
      sync.requestSync()
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) throw error
      await database
        .update(uploads)
        .set({ status: 'rejected', error: error.toBody() })
        .where(isThisUpload)
    } finally {
      activeTransfer = null
      sync.status.setState({ activeUpload: null })
      database.notifyChanged(['uploads'])
    }
  }

  const runner = createRetryingRunner(async () => {
    // One upload that keeps failing must not block those behind it.
    const errors: unknown[] = []
    for (const upload of await readSendableUploads()) {
      await sendUpload(upload).catch((error: unknown) => errors.push(error))
    }
    if (errors.length > 0) throw errors[0]
  })

  return {
    async enqueue({ collection, record, contactName, ...request }) {
      const { id, contactId } = record
      const batch = startBatch(context, id)
      await database.runTransaction(async (transaction) => {
        await transaction.insert(uploads).values({
          id,
          collection,
          contactId,
          contactName,
          request,
          status: 'pending',
          createdAt: batch.now,
        })
        await queueChanges(transaction, [createRecordLocally(collection, id, record)], batch)
      })
      database.notifyChanged(['uploads', collection])
      sync.requestSync()
    },

    async retry(id) {
      await database
        .update(uploads)
        .set({ status: 'pending', error: null })
        .where(eq(uploads.id, id))
      database.notifyChanged(['uploads'])
      sync.requestSync()
    },

    async discard(id) {
      if (activeTransfer?.id === id) activeTransfer.controller.abort()
      const upload = await database.runTransaction(async (transaction) => {
        const [deletedUpload] = await transaction
          .delete(uploads)
          .where(eq(uploads.id, id))
          .returning()
        if (!deletedUpload) return null
        await removeEdits(transaction, eq(edits.recordId, id))
        if (deletedUpload.status === 'pending') {
          await queueChanges(transaction, [buildCancellation(deletedUpload)], startBatch(context))
        }
        return deletedUpload
      })
      if (!upload) return
      database.notifyChanged(['uploads', 'edits', upload.collection])
      sync.requestSync()
      await blobs.remove(upload.request.file.blobKey)
    },

    sendPending: runner.run,
    requestSend: runner.requestRun,

    stop() {
      runner.stop()
      activeTransfer?.controller.abort()
    },
  }
}
