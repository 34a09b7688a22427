/**
 * Statements over many rows pass them as one JSON parameter. That is about 20 times faster than
 * a statement per row, and no list can exceed SQLite's limit on the number of parameters.
 */
import { getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { Queries } from './createDatabase'

/** `column IN (values)` for a list of any length. */
export function isOneOf(column: SQLiteColumn | SQL, values: Iterable<string | number>): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify([...values])}))`
}

/** Inserts `rows`. A row whose primary key exists replaces the stored one, or is ignored. */
export async function insertRows<Table extends SQLiteTable>(
  queries: Queries,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: 'REPLACE' | 'IGNORE' = 'REPLACE',
): Promise<void> {
  if (rows.length === 0) return
  const columns = Object.entries(getTableColumns(table))
  const valueArrays = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => {
      const value = row[key] ?? column.default ?? null
      return value === null ? null : column.mapToDriverValue(value)
    }),
  )
  const columnNames = columns.map(([, column]) => `"${column.name}"`).join(', ')
  const selectedValues = columns.map((_, index) => `value ->> ${index}`).join(', ')
  // Unless a row is materialized as JSONB, json_each formats its text again for each column.
  await queries.run(sql`
    WITH newRows AS MATERIALIZED (
      SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(valueArrays)}))
    INSERT OR ${sql.raw(onConflict)} INTO ${table} (${sql.raw(columnNames)})
    SELECT ${sql.raw(selectedValues)} FROM newRows`)
}
