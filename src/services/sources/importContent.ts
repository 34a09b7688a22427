import type { PickedFile } from '@/services/device/files/fileService'
import type { FileUpload, ImportRequestWritable } from '@/types/generated'

/** A .vcf or an .xlsx, which the server reads. */
export type FileUploadContent = Pick<FileUpload, 'encoding' | 'sheetName'> &
  Pick<ImportRequestWritable, 'fileName' | 'columnMapping' | 'dateOrder'> & { file: PickedFile }

export type ImportContent = Omit<ImportRequestWritable, 'tier'> | FileUploadContent
