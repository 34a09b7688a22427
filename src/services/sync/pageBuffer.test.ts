import { createPageBuffer, MAX_BUFFERED_PAGE_COUNT } from './pageBuffer'

/** The cursors are page numbers. */
function createFetchPage(pageCount: number, failingPage?: number) {
  return jest.fn(async (cursor: string | null) => {
    const page = Number(cursor) + 1
    if (page === failingPage) throw new Error('download failed')
    return { cursor: String(page), hasMore: page < pageCount }
  })
}

const waitForDownloads = () => jest.runAllTimersAsync()

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('returns the pages that have arrived, and none after the last', async () => {
  const buffer = createPageBuffer(createFetchPage(2), null)
  await waitForDownloads()

  expect(await buffer.takePages()).toMatchObject([{ cursor: '1' }, { cursor: '2' }])
  expect(await buffer.takePages()).toEqual([])
})

it('pauses while it is full', async () => {
  const fetchPage = createFetchPage(100)

  createPageBuffer(fetchPage, null)
  await waitForDownloads()

  expect(fetchPage).toHaveBeenCalledTimes(MAX_BUFFERED_PAGE_COUNT)
})

it('returns the pages before a failed download first', async () => {
  const buffer = createPageBuffer(createFetchPage(3, 2), null)
  await waitForDownloads()

  expect(await buffer.takePages()).toMatchObject([{ cursor: '1' }])
  await expect(buffer.takePages()).rejects.toThrow('download failed')
})

it('starts no download after it is stopped', async () => {
  const fetchPage = createFetchPage(3)

  createPageBuffer(fetchPage, null).stop()
  await waitForDownloads()

  expect(fetchPage).toHaveBeenCalledTimes(1)
})
