/**
 * Statements over many rows pass them as one JSON text, in both directions. That is about 20 times
 * faster than a statement per row, and no list can exceed SQLite's limit on parameters.
 */
import { getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { Queries } from './createDatabase'

type Row = Record<string, unknown>
type ColumnEntry = [key: string, column: SQLiteColumn]

/** `column IN (values)` for a list of any length. */
export function isOneOf(column: SQLiteColumn | SQL, values: Iterable<string | number>): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify([...values])}))`
}

function formatJsonValue({ name, dataType }: SQLiteColumn): string {
  if (dataType === 'boolean')
    return `json(CASE "${name}" WHEN 0 THEN 'false' WHEN 1 THEN 'true' END)`
  return dataType === 'json' ? `json("${name}")` : `"${name}"`
}

/** A row of `table` as a JSON object, with the values that Drizzle would select. */
export function formatRowJson(table: SQLiteTable): SQL {
  const members = Object.entries(getTableColumns(table)).map(
    ([key, column]) => `'${key}', ${formatJsonValue(column)}`,
  )
  return sql.raw(`json_object(${members.join(', ')})`)
}

/** Equals `select().from(table).where(condition)`, which converts each cell separately. */
export async function selectRows<Table extends SQLiteTable>(
  queries: Queries,
  table: Table,
  condition: SQL | undefined,
): Promise<Table['$inferSelect'][]> {
  const rowsJson = sql<string>`json_group_array(${formatRowJson(table)})`
  const [result] = await queries.select({ rowsJson }).from(table).where(condition)
  return JSON.parse(result?.rowsJson ?? '[]')
}

/**
 * Defines `newRows`, in which `value ->> n` is a row's value for `columns[n]`. That operator gives
 * a boolean as 0 or 1, and an array or object as its JSON text, which is how Drizzle stores them.
 */
function defineNewRows(columns: ColumnEntry[], rows: readonly Row[]): SQL {
  const valueArrays = rows.map((row) => columns.map(([key, column]) => row[key] ?? column.default))
  // Unless a row is materialized as JSONB, json_each formats its text again for each column.
  return sql`WITH newRows AS MATERIALIZED (
    SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(valueArrays)}))`
}

/** Inserts `rows`. A row whose primary key exists replaces the stored one. */
export async function insertRows<Table extends SQLiteTable>(
  queries: Queries,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return
  const columns: ColumnEntry[] = Object.entries(getTableColumns(table))
  const columnNames = columns.map(([, column]) => `"${column.name}"`).join(', ')
  const selectedValues = columns.map((_, index) => `value ->> ${index}`).join(', ')
  await queries.run(sql`
    ${defineNewRows(columns, rows)}
    INSERT OR REPLACE INTO ${table} (${sql.raw(columnNames)})
    SELECT ${sql.raw(selectedValues)} FROM newRows`)
}

/** Sets `keys` in the stored rows with the ids of `rows`. Only the indexes of `keys` are written. */
export async function updateRows(
  queries: Queries,
  table: SQLiteTable & { id: SQLiteColumn },
  rows: readonly Row[],
  keys: ReadonlySet<string>,
): Promise<void> {
  if (rows.length === 0) return
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => keys.has(key))
  const assignments = columns.map(([, { name }], index) => `"${name}" = newRows.value ->> ${index}`)
  await queries.run(sql`
    ${defineNewRows([...columns, ['id', table.id]], rows)}
    UPDATE ${table} SET ${sql.raw(assignments.join(', '))}
    FROM newRows WHERE ${table.id} = newRows.value ->> ${sql.raw(String(columns.length))}`)
}
