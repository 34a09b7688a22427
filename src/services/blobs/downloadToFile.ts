import type { AxiosInstance } from 'axios'
import { File } from 'expo-file-system'

import { ApiError } from '@/services/api/ApiError'
import { runTransfer, type TransferOptions } from '@/services/api/transfers'

/** expo-file-system reports a response's status only in its error message. */
const STATUS_PATTERN = /HTTP (\d{3})/

function toDownloadError(error: unknown): ApiError {
  const message = String(error)
  const status = STATUS_PATTERN.exec(message)?.[1]
  if (!status) return new ApiError(null, { code: 'network_unreachable', message })
  return new ApiError(Number(status), { code: `http_${status}`, message })
}

/**
 * Streams the response to disk. Through axios, React Native would hold it in memory as base64 and
 * decode that on the JavaScript thread. `File.downloadFileAsync` has a 10 s timeout on Android.
 */
export async function downloadToFile(
  http: AxiosInstance,
  path: string,
  destination: File,
  options?: TransferOptions,
): Promise<void> {
  await runTransfer(
    'download',
    ({ signal, onDownloadProgress }) =>
      new Promise((resolve, reject) => {
        const rejectWithApiError = (error: unknown): void => reject(toDownloadError(error))
        // On Android, a task that is cancelled between two reads never settles.
        signal.addEventListener('abort', () => rejectWithApiError('download was aborted'))
        File.createDownloadTask(http.getUri({ url: path }), destination, {
          headers: { Authorization: String(http.defaults.headers.Authorization) },
          // A background session waits for a connection instead of failing.
          sessionType: 'foreground',
          signal,
          // totalBytes is -1 without a Content-Length header.
          onProgress: ({ bytesWritten, totalBytes }) =>
            onDownloadProgress?.({ progress: totalBytes > 0 ? bytesWritten / totalBytes : 0 }),
        })
          .downloadAsync()
          .then(resolve, rejectWithApiError)
      }),
    options,
  )
}
