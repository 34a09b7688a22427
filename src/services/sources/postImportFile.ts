import type { AxiosInstance } from 'axios'

import { runTransfer, type TransferOptions } from '@/services/api/transfers'
import type { FileService } from '@/services/device/files/fileService'

import type { FileUploadContent } from './importContent'

/** Posts a picked file as a multipart form, which the platform streams from disk. */
export async function postImportFile(
  { http, files }: { http: AxiosInstance; files: FileService },
  path: string,
  { file, ...fields }: FileUploadContent & { tier?: string },
  options?: TransferOptions,
): Promise<unknown> {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) {
    if (value) form.append(name, typeof value === 'string' ? value : JSON.stringify(value))
  }
  await files.appendToForm(form, 'file', file)
  const response = await runTransfer(
    'upload',
    (config) => http.postForm(path, form, config),
    options,
  )
  return response.data
}
