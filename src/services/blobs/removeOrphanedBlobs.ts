import { union } from 'drizzle-orm/sqlite-core'

import type { Queries } from '@/services/database/createDatabase'
import { uploads } from '@/services/database/syncTables'
import { briefcaseFiles, voiceNotes } from '@/services/database/tables'

import type { BlobStore } from './blobStore'

/** Removes the blobs of deleted records. Must finish before a screen can store a new blob. */
export async function removeOrphanedBlobs(queries: Queries, blobs: BlobStore): Promise<void> {
  const keys = await blobs.listKeys()
  if (keys.length === 0) return
  const owners = await union(
    queries.select({ id: uploads.id }).from(uploads),
    queries.select({ id: voiceNotes.id }).from(voiceNotes),
    queries.select({ id: briefcaseFiles.id }).from(briefcaseFiles),
  )
  const ownerIds = new Set(owners.map((owner) => owner.id))
  const orphanedKeys = keys.filter((key) => !ownerIds.has(key.replace(/\..*$/, '')))
  await Promise.all(orphanedKeys.map((key) => blobs.remove(key)))
}
