import { openDatabaseAsync } from 'expo-sqlite'

import type { SqlConnection } from './createDatabase'

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName)
  await database.execAsync('PRAGMA journal_mode = WAL')
  return {
    async query(source, parameters) {
      const statement = await database.prepareAsync(source)
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters)
        return await result.getAllAsync()
      } finally {
        await statement.finalizeAsync()
      }
    },
    execute: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
  }
}
