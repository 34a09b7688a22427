import { Directory, DownloadTask, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { createApiClient } from '@/services/api/createApiClient'
import { useNativeModalStore } from '@/stores/nativeModalStore'

import { createFileService } from './createFileService'

jest.mock('expo-document-picker', () => ({}))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

function shareText(name: string, text: string) {
  const source = new File(Paths.document, 'source')
  source.write(text)
  const content = { uri: source.uri }
  return createFileService().shareFile({ name, mimeType: 'text/plain', content })
}

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall![0])
}

it('shares a cached file as a copy under its real name', async () => {
  const blob = new File(Paths.document, 'blob-key')
  blob.write('deck content')

  await createFileService().shareFile({
    name: 'Deck.pdf',
    mimeType: 'application/pdf',
    content: { uri: blob.uri },
  })

  expect(getSharedFile().name).toBe('Deck.pdf')
  expect(await getSharedFile().text()).toBe('deck content')
})

it('streams a download to the shared file, past the HTTP client', async () => {
  const httpAdapter = jest.fn()
  const { http } = createApiClient({ apiBaseUrl: 'https://api.test', httpAdapter })
  jest.spyOn(File, 'createDownloadTask').mockImplementationOnce((url, destination) => {
    new File(destination.uri).write(`content of ${url}`)
    return new DownloadTask(url, destination)
  })
  const content = { http, apiPath: '/exports/contacts.csv' }

  await createFileService().shareFile({ name: 'contacts.csv', mimeType: 'text/csv', content })

  expect(await getSharedFile().text()).toBe('content of https://api.test/exports/contacts.csv')
  expect(httpAdapter).not.toHaveBeenCalled()
})

it('replaces the brackets that Android cannot parse in a file URI', async () => {
  await shareText('Notes[final].txt', 'notes')

  expect(getSharedFile().name).toBe('Notes(final).txt')
})

it('keeps only the copy of the latest share', async () => {
  await shareText('First.txt', 'first')
  await shareText('Second.txt', 'second')

  const copies = new Directory(Paths.cache, 'shared').list()
  expect(copies.map((copy) => copy.name)).toEqual(['Second.txt'])
})

it('reports a native modal while the share sheet is open', async () => {
  let openCount = 0
  jest.mocked(shareAsync).mockImplementationOnce(async () => {
    openCount = useNativeModalStore.getState().openCount
  })

  await shareText('Notes.txt', 'notes')

  expect(openCount).toBe(1)
})
