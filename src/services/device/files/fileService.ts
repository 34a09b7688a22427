import type { AxiosInstance } from 'axios'

export const DEFAULT_MIME_TYPE = 'application/octet-stream'

export type PickedFile = {
  name: string
  mimeType: string
  sizeBytes: number
  /** A file URL on the phone, an object URL on the desktop. */
  uri: string
}

export type PickOptions = { mimeTypes?: string[] }

export type OutgoingFile = {
  name: string
  mimeType: string
  /** A stored file, or the response to a GET of `apiPath`, which a phone streams to disk. */
  content: { uri: string } | { http: AxiosInstance; apiPath: string }
}

/** A phone does not report whether its share sheet was dismissed, so it always gives 'shared'. */
export type ShareOutcome = 'shared' | 'downloaded' | 'cancelled'

export type FileService = {
  /** Resolves to null when the user cancels. */
  pickFile(options?: PickOptions): Promise<PickedFile | null>
  pickFiles(options?: PickOptions): Promise<PickedFile[]>
  readFileBytes(file: PickedFile): Promise<Uint8Array>
  /** Adds the file to a multipart form without reading it into JavaScript. */
  appendToForm(form: FormData, fieldName: string, file: PickedFile): Promise<void>
  /** Opens the share sheet, or downloads the file in a browser that cannot share it. */
  shareFile(file: OutgoingFile): Promise<ShareOutcome>
}
