import { runTransfer } from '@/services/api/transfers'
import type { FileService, PickedFile } from '@/services/device/files/fileService'
import { ImportFileError } from '@/services/imports/ImportFileError'
import { MAX_IMPORT_BYTE_COUNT } from '@/services/imports/importLimits'
import { readTableFile } from '@/services/imports/readTableFile'
import { readVcardFile } from '@/services/imports/readVcardFile'
import type { Account } from '@/services/session/openAccount'
import type { ColumnPreview } from '@/types/generated'
import type { FileKind, FileOrigin, ImportContent } from '@/types/sources'

export type FilePreview = {
  fileName: string
  content: ImportContent
  rowCount: number
  /** Empty for a vCard file. */
  columns: ColumnPreview[]
}

/** Reads `file` and has the server check a table's columns. Nothing is imported yet. */
export async function previewFile(
  { api }: Account,
  files: FileService,
  kind: FileKind,
  file: PickedFile,
): Promise<FilePreview> {
  if (file.sizeBytes > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportFileError(
      'file_too_large',
      `sizeBytes must be at most ${MAX_IMPORT_BYTE_COUNT}, got ${file.sizeBytes}`,
    )
  }
  const bytes = await files.readFileBytes(file)
  if (kind === 'addressbook') return previewVcardText(file.name, readVcardFile(bytes))

  const rows = readTableFile(bytes)
  const { data } = await runTransfer('upload', (config) =>
    api.previewImport({ ...config, path: { kind }, body: { rows } }),
  )
  if (data.dataRowCount === 0) throw new ImportFileError('empty_file', 'dataRowCount is 0')
  const { dataRowCount: rowCount, columns } = data
  return { fileName: file.name, content: { rows }, rowCount, columns }
}

function previewVcardText(fileName: string, vcardText: string): FilePreview {
  const rowCount = vcardText.match(/BEGIN:\s*VCARD/gi)?.length ?? 0
  if (rowCount === 0) throw new ImportFileError('not_vcard', 'vcardText has no BEGIN:VCARD line')
  return { fileName, content: { vcardText }, rowCount, columns: [] }
}

/** Chooses the wizard for a file that was dropped without a source being selected. */
export function detectFileOrigin(fileName: string): FileOrigin {
  if (/\.(vcf|vcard)$/i.test(fileName)) return 'vcard'
  return /linkedin|connections|\.zip$/i.test(fileName) ? 'linkedin' : 'crm'
}
