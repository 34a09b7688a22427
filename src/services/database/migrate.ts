import { runInTransaction, type SqlConnection } from './createDatabase'
import { MIGRATIONS } from './migrations'

/** The first migration after which `keyValues` exists. */
const SYNC_TABLES_VERSION = 2

/** A database's `user_version` is the number of migrations that it has run. */
async function countAppliedMigrations(connection: SqlConnection): Promise<number> {
  const [versionRow] = await connection.query('PRAGMA user_version', [])
  return Number(versionRow?.[0])
}

/** True if the database may hold sync state, and has migrations to run. */
export async function needsUpgrade(connection: SqlConnection): Promise<boolean> {
  const appliedCount = await countAppliedMigrations(connection)
  return appliedCount >= SYNC_TABLES_VERSION && appliedCount < MIGRATIONS.length
}

export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const appliedCount = await countAppliedMigrations(connection)
  if (appliedCount > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${appliedCount}`)
  }
  if (appliedCount === migrations.length) return
  const scripts = [...migrations.slice(appliedCount), `PRAGMA user_version = ${migrations.length}`]
  await runInTransaction(connection, () => connection.execute(scripts.join(';\n')))
}
