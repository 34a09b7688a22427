import { Platform } from 'react-native'

import type { SqlConnection } from './createDatabase'
import { openDatabaseFile } from './openDatabaseFile'
import { createStatementCache } from './statementCache'

/** A search reads about 35 MB of 100,000 contacts. A smaller cache would keep none of it for the next. */
const PAGE_CACHE_KIB = 64_000
/** Each page is a write call, which costs more than its bytes. An existing file keeps its size. */
const PAGE_SIZE_BYTES = 16_384

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseFile(databaseName)
  // The browser's file system has no shared memory, so WAL works there only with an exclusive lock.
  if (Platform.OS === 'web') await database.execAsync('PRAGMA locking_mode = EXCLUSIVE')
  await database.execAsync(`
    PRAGMA page_size = ${PAGE_SIZE_BYTES};
    PRAGMA journal_mode = WAL;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -${PAGE_CACHE_KIB}`)

  const statements = createStatementCache(async (source) => {
    const statement = await database.prepareAsync(source)
    return {
      async query(parameters) {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters)
        return result.getAllAsync()
      },
      finalize: () => statement.finalizeAsync(),
    }
  })

  return {
    query: statements.query,
    execute: (script) => database.execAsync(script),
    async close() {
      await statements.clear()
      await database.closeAsync()
    },
  }
}
