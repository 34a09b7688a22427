import { desc, eq, getTableColumns } from 'drizzle-orm'

import type { ErrorBody } from '@/services/api/ApiError'
import type { TransferOptions } from '@/services/api/transfers'
import type { LocalQuery } from '@/services/database/localQuery'
import { uploads } from '@/services/database/syncTables'
import { briefcaseFiles } from '@/services/database/tables'
import type { OutgoingFile, PickedFile } from '@/services/device/files/fileService'
import type { Account } from '@/services/session/openAccount'
import { updateRecord } from '@/services/sync/changes'
import { deleteUploadedRecord } from '@/services/uploads/deleteUploadedRecord'
import type { RecordOf } from '@/types/records'

export const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024

export type BriefcaseItem = RecordOf<'briefcaseFiles'> & {
  /** The content is on this device, under the blob key `id`. */
  isCached: boolean
  /** Null once the server has the file. */
  uploadStatus: 'pending' | 'rejected' | null
  uploadError: ErrorBody | null
}

async function listBriefcaseItems({ database, blobs }: Account): Promise<BriefcaseItem[]> {
  const cachedIds = new Set(await blobs.listKeys())
  const rows = await database
    .select({
      ...getTableColumns(briefcaseFiles),
      uploadStatus: uploads.status,
      uploadError: uploads.error,
    })
    .from(briefcaseFiles)
    .leftJoin(uploads, eq(uploads.id, briefcaseFiles.id))
    .orderBy(desc(briefcaseFiles.createdAt), briefcaseFiles.name)
  return rows.map((row) => ({ ...row, isCached: cachedIds.has(row.id) }))
}

export function buildBriefcaseItemsQuery(account: Account): LocalQuery<BriefcaseItem[]> {
  return {
    queryKey: ['briefcaseItems'],
    tables: ['briefcaseFiles', 'uploads'],
    read: () => listBriefcaseItems(account),
  }
}

/** Stores and queues the files within the size limit, and returns the others. */
export async function addBriefcaseFiles(
  account: Account,
  pickedFiles: PickedFile[],
): Promise<{ oversizedFiles: PickedFile[] }> {
  const oversizedFiles: PickedFile[] = []
  for (const file of pickedFiles) {
    if (file.sizeBytes > MAX_FILE_SIZE_BYTES) oversizedFiles.push(file)
    else await queueUpload(account, file)
  }
  return { oversizedFiles }
}

async function queueUpload(account: Account, file: PickedFile): Promise<void> {
  const { name, mimeType, sizeBytes } = file
  const id = account.createId()
  await account.blobs.importFile(id, file.uri)
  await account.uploads.enqueue({
    collection: 'briefcaseFiles',
    record: { id, name, mime: mimeType, sizeBytes },
    path: '/briefcase',
    formFields: { id, name },
    file: { fieldName: 'file', blobKey: id, name, mimeType },
  })
}

export function renameBriefcaseFile({ records }: Account, id: string, name: string) {
  return records.write([updateRecord('briefcaseFiles', id, { name })])
}

export function deleteBriefcaseFile(account: Account, id: string): Promise<void> {
  return deleteUploadedRecord(account, 'briefcaseFiles', id, id)
}

export async function downloadBriefcaseFile(
  { blobs, database, http }: Account,
  id: string,
  options?: TransferOptions,
): Promise<void> {
  await blobs.download(id, http, `/briefcase/${id}/content`, options)
  database.notifyChanged(['briefcaseFiles'])
}

export async function removeBriefcaseDownload(account: Account, id: string): Promise<void> {
  await account.blobs.remove(id)
  account.database.notifyChanged(['briefcaseFiles'])
}

/** Returns the cached file in the form that the share sheet takes. */
export async function getOutgoingFile(
  account: Account,
  item: BriefcaseItem,
): Promise<OutgoingFile> {
  const uri = await account.blobs.getUri(item.id)
  if (uri === null) throw new Error(`briefcase file ${item.id} is not cached`)
  return { name: item.name, mimeType: item.mime, content: { uri } }
}
