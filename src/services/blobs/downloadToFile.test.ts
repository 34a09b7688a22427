import { DownloadTask, File, Paths } from 'expo-file-system'

import { createApiClient } from '@/services/api/createApiClient'

import { downloadToFile } from './downloadToFile'

const { http } = createApiClient({ apiBaseUrl: 'https://api.test', token: 'token-1' })
const destination = new File(Paths.document, 'file-1')
const createDownloadTask = jest.spyOn(File, 'createDownloadTask')
const downloadAsync = jest.spyOn(DownloadTask.prototype, 'downloadAsync')

it("requests the API path with the session's token", async () => {
  downloadAsync.mockResolvedValueOnce(destination)

  await downloadToFile(http, '/briefcase/file-1/content', destination)

  expect(createDownloadTask).toHaveBeenLastCalledWith(
    'https://api.test/briefcase/file-1/content',
    destination,
    expect.objectContaining({ headers: { Authorization: 'Bearer token-1' } }),
  )
})

it('reports the downloaded fraction', async () => {
  const onProgress = jest.fn()
  downloadAsync.mockImplementationOnce(async () => {
    createDownloadTask.mock.lastCall?.[2]?.onProgress?.({ bytesWritten: 50, totalBytes: 200 })
    return destination
  })

  await downloadToFile(http, '/content', destination, { onProgress })

  expect(onProgress).toHaveBeenCalledWith(0.25)
})

it('rejects on a cancellation that the native task does not answer', async () => {
  downloadAsync.mockReturnValueOnce(new Promise(() => {}))
  const controller = new AbortController()
  const download = downloadToFile(http, '/content', destination, { signal: controller.signal })

  controller.abort()

  await expect(download).rejects.toThrow('download was aborted')
})

it.each([
  ['Unable to download a file: server returned HTTP 404', 404, 'http_404'],
  ['Unable to download a file: HTTP 503', 503, 'http_503'],
  ['The Internet connection appears to be offline.', null, 'network_unreachable'],
])('converts the failure "%s" to an ApiError', async (message, status, code) => {
  downloadAsync.mockRejectedValueOnce(new Error(message))

  await expect(downloadToFile(http, '/content', destination)).rejects.toMatchObject({
    status,
    code,
  })
})
