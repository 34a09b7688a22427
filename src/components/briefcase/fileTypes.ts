import type { LucideIcon } from 'lucide-react-native'
import File from 'lucide-react-native/icons/file'
import FileArchive from 'lucide-react-native/icons/file-archive'
import FileImage from 'lucide-react-native/icons/file-image'
import FilePlay from 'lucide-react-native/icons/file-play'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import Presentation from 'lucide-react-native/icons/presentation'

import type { ColorName } from '@/constants/theme'
import { splitFileName } from '@/utils/files/fileNames'
import { formatFileSize } from '@/utils/files/formatFileSize'

type FileType = { label: string; icon: LucideIcon; color: ColorName }

type FileMetadata = { name: string; mime: string; sizeBytes: number }

/** The first pattern that matches the MIME type wins. */
const FILE_TYPES: [RegExp, FileType][] = [
  [/pdf/, { label: 'PDF', icon: FileText, color: 'accentText' }],
  [/presentation|powerpoint|keynote/, { label: 'Slides', icon: Presentation, color: 'tierWarm' }],
  [/spreadsheet|excel|numbers|csv/, { label: 'Sheet', icon: FileSpreadsheet, color: 'success' }],
  [/word|pages|rtf|\.text$|^text\//, { label: 'Document', icon: FileText, color: 'tierOther' }],
  [/^image\//, { label: 'Image', icon: FileImage, color: 'signal' }],
  [/^video\//, { label: 'Video', icon: FilePlay, color: 'signal' }],
  [/^audio\//, { label: 'Audio', icon: FilePlay, color: 'signal' }],
  [/zip|compressed/, { label: 'Archive', icon: FileArchive, color: 'textSecondary' }],
]

export function getFileType({ name, mime }: FileMetadata): FileType {
  const knownType = FILE_TYPES.find(([pattern]) => pattern.test(mime))?.[1]
  const label = splitFileName(name).extension.slice(1).toUpperCase() || 'File'
  return knownType ?? { label, icon: File, color: 'textSecondary' }
}

/** "PDF · 2 MB" */
export function formatTypeAndSize(file: FileMetadata): string {
  return `${getFileType(file).label} · ${formatFileSize(file.sizeBytes)}`
}
