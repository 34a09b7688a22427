import { createApiClient } from '@/services/api/createApiClient'

import { createFileService } from './createFileService.web'

jest.mock('expo-document-picker', () => ({}))

const { http } = createApiClient({ apiBaseUrl: 'https://api.test' })
jest.spyOn(http, 'get').mockResolvedValue({ data: new ArrayBuffer(3) })

const FILE = {
  name: 'Q1/Q2.pdf',
  mimeType: 'application/pdf',
  content: { http, apiPath: '/exports/contacts.csv' },
}

function setUpBrowser(navigator: Partial<Navigator>) {
  const link = { download: '', click: jest.fn() }
  Object.assign(globalThis, { navigator, document: { createElement: () => link } })
  jest.spyOn(URL, 'createObjectURL').mockReturnValue('blob:download')
  return link
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('downloads the file under its name where the browser cannot share', async () => {
  const link = setUpBrowser({})

  expect(await createFileService().shareFile(FILE)).toBe('downloaded')
  expect(link).toMatchObject({ href: 'blob:download', download: 'Q1-Q2.pdf' })
})

it('uses Web Share where the browser takes the file', async () => {
  const share = jest.fn()
  setUpBrowser({ canShare: () => true, share })

  expect(await createFileService().shareFile(FILE)).toBe('shared')
  expect(share.mock.calls[0][0].files[0].name).toBe('Q1-Q2.pdf')
})

it.each([
  ['AbortError', 'cancelled'],
  ['NotAllowedError', 'downloaded'],
])('treats %s from Web Share as %s', async (errorName, expectedOutcome) => {
  setUpBrowser({
    canShare: () => true,
    share: () => Promise.reject(new DOMException('', errorName)),
  })

  expect(await createFileService().shareFile(FILE)).toBe(expectedOutcome)
})
