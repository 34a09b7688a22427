import type { AxiosInstance } from 'axios'

import type { TransferOptions } from '@/services/api/transfers'
import type { UploadRequest } from '@/services/database/syncTables'

/**
 * One account's files on this device. A key is the id of a voice note or briefcase file, with an
 * optional extension (`<id>.m4a`); a blob whose record no longer exists is removed after the next
 * sync or at start-up.
 */
export type BlobStore = {
  /** Copies a picked or recorded file: a file URI on the phone, an object URL on the desktop. */
  importFile: (key: string, sourceUri: string) => Promise<void>
  /** Stores the response to a GET of the API `path`. Fails with an ApiError. */
  download: (
    key: string,
    http: AxiosInstance,
    path: string,
    options?: TransferOptions,
  ) => Promise<void>
  has: (key: string) => Promise<boolean>
  /** Returns a URI for playing or sharing the blob, or null if it does not exist. */
  getUri: (key: string) => Promise<string | null>
  appendToForm: (form: FormData, file: UploadRequest['file']) => Promise<void>
  listKeys: () => Promise<string[]>
  remove: (key: string) => Promise<void>
  clear: () => Promise<void>
}
