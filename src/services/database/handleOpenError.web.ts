const FILE_LOCKED_MESSAGE = /another open Access Handle|No modification allowed/i
const RELOAD_DELAY_MS = 1000

/**
 * After a reload during a long write, the previous page's worker holds the files a little longer
 * than its instance lock. expo-sqlite cannot open them a second time, so the page loads again.
 */
export function handleOpenError(error: unknown): Promise<never> {
  if (!FILE_LOCKED_MESSAGE.test(String(error))) return Promise.reject(error)
  setTimeout(() => location.reload(), RELOAD_DELAY_MS)
  return new Promise(() => undefined)
}
