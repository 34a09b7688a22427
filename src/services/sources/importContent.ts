import type { PickedFile } from '@/services/device/files/fileService'
import type {
  CalendarImportRequestWritable,
  FileUpload,
  ImportRequestWritable,
} from '@/types/generated'

/** A .vcf, .xlsx or .ics file, which the server reads. */
export type FileUploadContent = Pick<FileUpload, 'encoding' | 'sheetName'> &
  Pick<ImportRequestWritable, 'fileName' | 'columnMapping' | 'dateOrder'> & { file: PickedFile }

export type ImportContent =
  (Omit<ImportRequestWritable, 'tier'> & CalendarImportRequestWritable) | FileUploadContent
