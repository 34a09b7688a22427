/** Bounds the memory of a pull, and the length of the transaction that stores the pages. */
export const MAX_BUFFERED_PAGE_COUNT = 5

type LinkedPage = { cursor: string; hasMore: boolean }

export type PageBuffer<Page> = {
  /**
   * Resolves to the pages that have arrived, after waiting for one, or to none after the last.
   * A failed download rejects once the pages before it are taken.
   */
  takePages: () => Promise<Page[]>
  /** Starts no further download. */
  stop: () => void
}

/** Downloads pages ahead of a caller that is storing the earlier ones. */
export function createPageBuffer<Page extends LinkedPage>(
  fetchPage: (cursor: string | null) => Promise<Page>,
  firstCursor: string | null,
): PageBuffer<Page> {
  const pages: Page[] = []
  let cursor = firstCursor
  let hasMore = true
  let isStopped = false
  /** The running download, or the failed one. */
  let download: Promise<void> | null = null

  function downloadNextPage(): void {
    if (download || !hasMore || isStopped || pages.length >= MAX_BUFFERED_PAGE_COUNT) return
    download = fetchPage(cursor).then((page) => {
      pages.push(page)
      cursor = page.cursor
      hasMore = page.hasMore
      download = null
      downloadNextPage()
    })
    download.catch(() => undefined)
  }

  downloadNextPage()
  return {
    async takePages() {
      if (pages.length === 0) await download
      const takenPages = pages.splice(0)
      downloadNextPage()
      return takenPages
    },
    stop() {
      isStopped = true
    },
  }
}
