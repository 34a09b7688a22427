import {
  DEFAULT_MIME_TYPE,
  type FileService,
  type OutgoingFile,
  type PickedFile,
  type ShareOutcome,
} from '@/services/device/files/fileService'

type FileToPick = { name: string; mimeType?: string; bytes?: Uint8Array; sizeBytes?: number }

export type FakeFileService = FileService & {
  /** Adds a file to the result of the next pick. A pick without one is a cancelled pick. */
  selectFile(file: FileToPick): PickedFile
  sharedFiles: OutgoingFile[]
  shareOutcome: ShareOutcome
}

export function createFakeFileService(): FakeFileService {
  const selectedFiles: PickedFile[] = []
  const bytesByUri = new Map<string, Uint8Array>()

  const service: FakeFileService = {
    sharedFiles: [],
    shareOutcome: 'shared',
    selectFile({ name, mimeType = DEFAULT_MIME_TYPE, bytes = new Uint8Array(1), sizeBytes }) {
      const uri = `file:///picked/${bytesByUri.size}`
      const file = { name, mimeType, sizeBytes: sizeBytes ?? bytes.length, uri }
      bytesByUri.set(uri, bytes)
      selectedFiles.push(file)
      return file
    },
    pickFile: async () => selectedFiles.shift() ?? null,
    pickFiles: async () => selectedFiles.splice(0),
    async readFileBytes(file) {
      const bytes = bytesByUri.get(file.uri)
      if (!bytes) throw new Error(`No file was selected with uri ${file.uri}`)
      return bytes
    },
    appendToForm: async (form, fieldName, file) => form.append(fieldName, file.uri),
    async shareFile(file) {
      service.sharedFiles.push(file)
      return service.shareOutcome
    },
  }
  return service
}
