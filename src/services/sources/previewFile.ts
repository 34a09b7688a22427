import { runTransfer } from '@/services/api/transfers'
import type { FileService, PickedFile } from '@/services/device/files/fileService'
import { isWorkbook } from '@/services/imports/archives'
import { requireSizeWithinLimit } from '@/services/imports/importLimits'
import {
  type MessageHistory,
  readMessageHistory,
} from '@/services/imports/messages/readMessageHistory'
import { readTableFile } from '@/services/imports/readTableFile'
import type { Account } from '@/services/session/openAccount'
import type { ImportPreview, TextEncoding } from '@/types/generated'
import { zImportPreview } from '@/types/generated/zod.gen'
import type { FileKind, FileOrigin } from '@/types/sources'

import type { ImportContent } from './importContent'
import { postImportFile } from './postImportFile'

// Where each stage ends on a CSV file's progress bar. The upload takes the rest.
const TABLE_END_PROGRESS = 0.3
const MESSAGES_END_PROGRESS = 0.7

/** A file, and how the user chose to read it. */
export type FileReading = { file: PickedFile; encoding?: TextEncoding; sheetName?: string }

export type FilePreview = ImportPreview & {
  reading: FileReading
  content: ImportContent
  /** Set for a LinkedIn export that the device reads. */
  messageHistory?: MessageHistory
}

type PreviewContext = {
  account: Account
  files: FileService
  kind: FileKind
  phoneRegion: string
  onProgress: (fraction: number) => void
}

/** Reads a file and has the server describe it. Nothing is imported yet. */
export async function previewFile(
  context: PreviewContext,
  reading: FileReading,
): Promise<FilePreview> {
  const { account, files, kind, phoneRegion, onProgress } = context
  requireSizeWithinLimit('file', reading.file.sizeBytes)
  if (kind === 'addressbook') return previewUpload(context, reading)
  const bytes = await files.readFileBytes(reading.file)
  if (isWorkbook(bytes)) return previewUpload(context, reading)

  const reportStage = (start: number, end: number) => (fraction: number) =>
    onProgress(start + fraction * (end - start))
  const { rows, encoding } = await readTableFile(bytes, {
    phoneRegion,
    encoding: reading.encoding,
    onProgress: reportStage(0, TABLE_END_PROGRESS),
  })
  const messageHistory =
    kind === 'network'
      ? await readMessageHistory(
          bytes,
          rows,
          reportStage(TABLE_END_PROGRESS, MESSAGES_END_PROGRESS),
        )
      : undefined
  const { data } = await runTransfer(
    'upload',
    (config) => account.api.previewImport({ ...config, path: { kind }, body: { rows } }),
    { onProgress: reportStage(MESSAGES_END_PROGRESS, 1) },
  )
  // A UTF-16 file is never mistaken for another encoding, so there is nothing to choose.
  const changeableEncoding = encoding.startsWith('utf-16') ? null : encoding
  return { ...data, encoding: changeableEncoding, reading, content: { rows }, messageHistory }
}

async function previewUpload(
  { account, files, kind, onProgress }: PreviewContext,
  reading: FileReading,
): Promise<FilePreview> {
  const path = `/imports/${kind}/file/preview`
  const body = await postImportFile({ http: account.http, files }, path, reading, { onProgress })
  return { ...zImportPreview.parse(body), reading, content: reading }
}

/** Chooses the wizard for a file that was dropped without a source being selected. */
export function detectFileOrigin(fileName: string): FileOrigin {
  if (/\.(vcf|vcard)$/i.test(fileName)) return 'vcard'
  return /linkedin|connections|\.zip$/i.test(fileName) ? 'linkedin' : 'crm'
}
