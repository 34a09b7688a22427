import type { SqlConnection, SqlValue } from './createDatabase'

export type PreparedStatement = {
  query: (parameters: SqlValue[]) => Promise<unknown[][]>
  finalize: () => Promise<void>
}

export type StatementCache = { query: SqlConnection['query']; clear: () => Promise<void> }

/**
 * Keeps the most recently used statements prepared. Each driver call crosses to another thread,
 * so this halves the cost of a small query. Queries must not overlap.
 */
export function createStatementCache(
  prepareStatement: (source: string) => Promise<PreparedStatement>,
  capacity = 150,
): StatementCache {
  const statements = new Map<string, PreparedStatement>()

  async function evictOldest(remainingCount: number): Promise<void> {
    for (const [source, statement] of statements) {
      if (statements.size <= remainingCount) return
      statements.delete(source)
      await statement.finalize()
    }
  }

  return {
    async query(source, parameters) {
      const statement = statements.get(source) ?? (await prepareStatement(source))
      statements.delete(source)
      const rows = await statement.query(parameters).catch(async (error: unknown) => {
        // Finalizing a failed statement reports the same error again.
        await statement.finalize().catch(() => undefined)
        throw error
      })
      statements.set(source, statement)
      await evictOldest(capacity)
      return rows
    },
    clear: () => evictOldest(0),
  }
}
