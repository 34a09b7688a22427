import { runInTransaction, type SqlConnection } from './createDatabase'
import { MIGRATIONS } from './migrations'

/** A database's `user_version` is the number of migrations that it has run. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [versionRow] = await connection.query('PRAGMA user_version', [])
  const appliedCount = Number(versionRow?.[0])
  if (appliedCount > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${appliedCount}`)
  }
  for (const [index, script] of migrations.entries()) {
    if (index < appliedCount) continue
    await runInTransaction(connection, () =>
      connection.execute(`${script}; PRAGMA user_version = ${index + 1}`),
    )
  }
}
