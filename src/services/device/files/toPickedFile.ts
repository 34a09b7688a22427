import { DEFAULT_MIME_TYPE, type PickedFile } from './fileService'

/** Describes a file that was dropped on the desktop client as if it had been picked. */
export function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    mimeType: file.type || DEFAULT_MIME_TYPE,
    sizeBytes: file.size,
    uri: URL.createObjectURL(file),
  }
}
