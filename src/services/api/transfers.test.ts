import type { AxiosProgressEvent } from 'axios'

import { runTransfer, type TransferOptions } from './transfers'

/** Starts an upload that reports progress at the given times and finishes after a minute. */
function startUpload(progressTimesMs: number[], options?: TransferOptions) {
  const upload = runTransfer(
    'upload',
    ({ signal, onUploadProgress }) =>
      new Promise((resolve, reject) => {
        signal?.addEventListener?.('abort', () => reject(new Error('cancelled')))
        for (const timeMs of progressTimesMs) {
          const event = { progress: timeMs / 60_000 } as AxiosProgressEvent
          setTimeout(() => onUploadProgress?.(event), timeMs)
        }
        setTimeout(() => resolve('finished'), 60_000)
      }),
    options,
  )
  return upload.catch((error: unknown) => error)
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('lets a slow transfer run while it makes progress', async () => {
  const outcome = startUpload([12_000, 24_000, 36_000, 48_000])

  await jest.runAllTimersAsync()

  expect(await outcome).toBe('finished')
})

it('fails after 15 s without progress', async () => {
  const outcome = startUpload([12_000])

  await jest.advanceTimersByTimeAsync(27_000)

  expect(await outcome).toMatchObject({ code: 'network_unreachable' })
})

it('waits 60 s for the response to a complete upload', async () => {
  const outcome = runTransfer(
    'upload',
    ({ signal, onUploadProgress }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('cancelled')))
        onUploadProgress?.({ progress: 1 })
      }),
  ).catch(() => jest.now())
  const startTime = jest.now()

  await jest.runAllTimersAsync()

  expect(await outcome).toBe(startTime + 60_000)
})

it.each([
  { progressTimeMs: 50_000, expectedTimeMs: 65_000 },
  { progressTimeMs: 70_000, expectedTimeMs: 60_000 },
])(
  'ends a download at $expectedTimeMs ms if its only bytes are due at $progressTimeMs ms',
  async ({ progressTimeMs, expectedTimeMs }) => {
    const startTime = jest.now()
    const outcome = runTransfer(
      'download',
      ({ signal, onDownloadProgress }) =>
        new Promise((_resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('cancelled')))
          setTimeout(() => onDownloadProgress?.({ progress: 0.1 }), progressTimeMs)
        }),
    ).catch(() => jest.now())

    await jest.runAllTimersAsync()

    expect(await outcome).toBe(startTime + expectedTimeMs)
  },
)

it('reports progress as a fraction', async () => {
  const onProgress = jest.fn()
  void startUpload([6000, 15_000], { onProgress })

  await jest.runAllTimersAsync()

  expect(onProgress.mock.calls).toEqual([[0.1], [0.25]])
})

it('does not report a cancellation as a network failure', async () => {
  const controller = new AbortController()
  const outcome = startUpload([], { signal: controller.signal })

  controller.abort()

  expect(await outcome).toEqual(new Error('cancelled'))
})
