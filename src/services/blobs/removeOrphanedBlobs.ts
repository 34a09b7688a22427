import { union } from 'drizzle-orm/sqlite-core'

import type { Queries } from '@/services/database/createDatabase'
import { uploads } from '@/services/database/syncTables'
import { briefcaseFiles, voiceNotes } from '@/services/database/tables'
import { readUnsavedInputs } from '@/services/forms/unsavedInputs'

import type { BlobStore } from './blobStore'

export async function listBlobOwnerIds(queries: Queries): Promise<Set<string>> {
  const owners = await union(
    queries.select({ id: uploads.id }).from(uploads),
    queries.select({ id: voiceNotes.id }).from(voiceNotes),
    queries.select({ id: briefcaseFiles.id }).from(briefcaseFiles),
  )
  const unsavedRecordingIds = (await readUnsavedInputs(queries)).flatMap(
    ({ formName, recordId }) => (formName === 'recording' && recordId ? [recordId] : []),
  )
  return new Set([...owners.map((owner) => owner.id), ...unsavedRecordingIds])
}

export async function removeBlobsOf(
  blobs: BlobStore,
  isDeleted: (ownerId: string) => boolean,
): Promise<void> {
  const keys = (await blobs.listKeys()).filter((key) => isDeleted(key.replace(/\..*$/, '')))
  await Promise.all(keys.map((key) => blobs.remove(key)))
}

/** Removes the blobs of deleted records. Must finish before a screen can store a new blob. */
export async function removeOrphanedBlobs(queries: Queries, blobs: BlobStore): Promise<void> {
  const ownerIds = await listBlobOwnerIds(queries)
  await removeBlobsOf(blobs, (ownerId) => !ownerIds.has(ownerId))
}
