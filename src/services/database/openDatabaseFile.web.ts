import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'

// After one failure, expo-sqlite answers "Invalid VFS state" until the page loads again.
const FILE_LOCKED_MESSAGE = /another open Access Handle|No modification allowed|Invalid VFS state/i
const RELOAD_COUNT_KEY = 'warmlist.databaseReloadCount'
const RELOAD_DELAY_MS = 1000
export const MAX_RELOAD_COUNT = 5

/**
 * After a reload during a long write, the previous page's worker holds the files a little longer
 * than its instance lock. expo-sqlite cannot open them a second time, so the page loads again, at
 * most MAX_RELOAD_COUNT times in a row.
 */
export async function openDatabaseFile(databaseName: string): Promise<SQLiteDatabase> {
  const reloadCount = Number(sessionStorage.getItem(RELOAD_COUNT_KEY))
  sessionStorage.removeItem(RELOAD_COUNT_KEY)
  try {
    return await openDatabaseAsync(databaseName)
  } catch (error) {
    if (!FILE_LOCKED_MESSAGE.test(String(error)) || reloadCount >= MAX_RELOAD_COUNT) throw error
    sessionStorage.setItem(RELOAD_COUNT_KEY, String(reloadCount + 1))
    setTimeout(() => location.reload(), RELOAD_DELAY_MS)
    return new Promise(() => undefined)
  }
}
