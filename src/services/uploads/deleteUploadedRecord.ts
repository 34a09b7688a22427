import type { Account } from '@/services/session/openAccount'
import { deleteRecord } from '@/services/sync/changes'
import { readRecord } from '@/services/sync/recordRows'
import type { WritableCollectionName } from '@/types/records'

/** Deletes a record and its blob, whether its upload is queued, running or finished. */
export async function deleteUploadedRecord(
  account: Account,
  collection: WritableCollectionName,
  id: string,
  blobKey: string,
): Promise<void> {
  await account.uploads.discard(id)
  if (await readRecord(account.database, collection, id)) {
    await account.records.write([deleteRecord(collection, id)])
  }
  await account.blobs.remove(blobKey)
}
