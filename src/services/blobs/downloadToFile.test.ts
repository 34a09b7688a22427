import { File, Paths } from 'expo-file-system'

import { createApiClient } from '@/services/api/createApiClient'

import { downloadToFile } from './downloadToFile'

const { http } = createApiClient({ apiBaseUrl: 'https://api.test', token: 'token-1' })
const destination = new File(Paths.document, 'file-1')
const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync')

it("requests the API path with the session's token", async () => {
  downloadFileAsync.mockResolvedValueOnce(destination)

  await downloadToFile(http, '/briefcase/file-1/content', destination)

  expect(downloadFileAsync).toHaveBeenLastCalledWith(
    'https://api.test/briefcase/file-1/content',
    destination,
    expect.objectContaining({ headers: { Authorization: 'Bearer token-1' } }),
  )
})

it('reports the downloaded fraction', async () => {
  const onProgress = jest.fn()
  downloadFileAsync.mockImplementationOnce(async (_url, _destination, options) => {
    options?.onProgress?.({ bytesWritten: 50, totalBytes: 200 })
    return destination
  })

  await downloadToFile(http, '/content', destination, { onProgress })

  expect(onProgress).toHaveBeenCalledWith(0.25)
})

it.each([
  ['Unable to download a file: response has status 404', 404, 'http_404'],
  ['Unable to download a file: response has status: 503', 503, 'http_503'],
  ['The Internet connection appears to be offline.', null, 'network_unreachable'],
])('converts the failure "%s" to an ApiError', async (message, status, code) => {
  downloadFileAsync.mockRejectedValueOnce(new Error(message))

  await expect(downloadToFile(http, '/content', destination)).rejects.toMatchObject({
    status,
    code,
  })
})
