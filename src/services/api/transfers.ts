import type { AxiosInstance, AxiosProgressEvent } from 'axios'

import { ApiError } from './ApiError'
import { REQUEST_TIMEOUT_MS } from './createApiClient'

/**
 * The server reads an import's file after its last byte, and writes a whole export before its
 * first. iOS and Android end a download that is silent for longer.
 */
const RESPONSE_TIMEOUT_MS = 60_000

export type TransferOptions = {
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
  /** For a download. RESPONSE_TIMEOUT_MS by default. */
  firstByteTimeoutMs?: number
}

type ProgressHandler = (event: Pick<AxiosProgressEvent, 'progress'>) => void

type TransferConfig = {
  signal: AbortSignal
  timeout: number
  onUploadProgress?: ProgressHandler
  onDownloadProgress?: ProgressHandler
}

/**
 * Runs a request that may take any time, but fails after REQUEST_TIMEOUT_MS without progress, or
 * RESPONSE_TIMEOUT_MS before a download's first byte or after an upload's last.
 * `sendRequest` must spread the given config into its request.
 */
export async function runTransfer<Result>(
  direction: 'upload' | 'download',
  sendRequest: (config: TransferConfig) => Promise<Result>,
  { onProgress, signal, firstByteTimeoutMs = RESPONSE_TIMEOUT_MS }: TransferOptions = {},
): Promise<Result> {
  const controller = new AbortController()
  const abort = (): void => controller.abort()
  let timeoutMs = direction === 'download' ? firstByteTimeoutMs : REQUEST_TIMEOUT_MS
  let timer = setTimeout(abort, timeoutMs)

  function handleProgress(event: Pick<AxiosProgressEvent, 'progress'>): void {
    // axios throttles progress events, so the last one can arrive after the response.
    if (controller.signal.aborted) return
    clearTimeout(timer)
    timeoutMs = event.progress === 1 ? RESPONSE_TIMEOUT_MS : REQUEST_TIMEOUT_MS
    timer = setTimeout(abort, timeoutMs)
    onProgress?.(event.progress ?? 0)
  }

  if (signal?.aborted) abort()
  signal?.addEventListener('abort', abort)
  try {
    const progressKey = direction === 'upload' ? 'onUploadProgress' : 'onDownloadProgress'
    return await sendRequest({
      signal: controller.signal,
      timeout: 0,
      [progressKey]: handleProgress,
    })
  } catch (error) {
    if (!controller.signal.aborted || signal?.aborted) throw error
    const message = `${direction} made no progress for ${timeoutMs} ms`
    throw new ApiError(null, { code: 'network_unreachable', message })
  } finally {
    clearTimeout(timer)
    signal?.removeEventListener('abort', abort)
    abort()
  }
}

export async function downloadBytes(
  http: AxiosInstance,
  path: string,
  options?: TransferOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await runTransfer(
    'download',
    (config) => http.get<ArrayBuffer>(path, { ...config, responseType: 'arraybuffer' }),
    options,
  )
  return new Uint8Array(response.data)
}
