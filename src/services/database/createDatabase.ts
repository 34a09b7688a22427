import { Mutex } from 'async-mutex'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import mitt from 'mitt'

import type { CollectionName } from '@/types/records'

export type SqlValue = string | number | null

/** The part of a SQLite driver that the app uses. */
export type SqlConnection = {
  /** Runs one statement and returns its rows as arrays of column values. */
  query: (statement: string, parameters: SqlValue[]) => Promise<unknown[][]>
  /** Runs any number of statements without parameters. */
  execute: (script: string) => Promise<void>
  close: () => Promise<void>
}

export type TableName = CollectionName | 'edits' | 'uploads' | 'keyValues'

/** Drizzle's query builder, either inside a transaction or outside one. */
export type Queries = SqliteRemoteDatabase

export type Database = Queries & {
  /**
   * Runs `work` alone: every other statement waits until it commits or rolls back.
   * `work` must query through its argument; a query on the Database itself would deadlock.
   */
  runTransaction: <Result>(work: (transaction: Queries) => Promise<Result>) => Promise<Result>
  /**
   * Like `runTransaction`, without waiting for the disk. A power cut can undo the transaction, as
   * a whole and until the next durable one, so it is for work that can be repeated.
   */
  runRepeatableTransaction: Database['runTransaction']
  notifyChanged: (tableNames: Iterable<TableName>) => void
  subscribe: (listener: (tableNames: ReadonlySet<TableName>) => void) => () => void
  close: () => Promise<void>
}

function createQueries(query: SqlConnection['query']): Queries {
  return drizzle(async (statement, parameters, method) => {
    const rows = await query(statement, parameters)
    // For `get`, the proxy driver expects the single row, or undefined if there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows }
  })
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE')
  try {
    const result = await work()
    await connection.execute('COMMIT')
    return result
  } catch (error) {
    // SQLite rolls back by itself on a full disk; the failing ROLLBACK must not hide that cause.
    await connection.execute('ROLLBACK').catch(() => undefined)
    throw error
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex()
  const emitter = mitt<{ changed: ReadonlySet<TableName> }>()
  const transaction = createQueries(connection.query)
  let isClosed = false

  function runExclusive<Result>(work: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => {
      if (isClosed) throw new Error('database is closed')
      return work()
    })
  }

  const queries = createQueries((statement, parameters) =>
    runExclusive(() => connection.query(statement, parameters)),
  )

  const methods: Omit<Database, keyof Queries> = {
    runTransaction: (work) =>
      runExclusive(() => runInTransaction(connection, () => work(transaction))),
    runRepeatableTransaction: (work) =>
      runExclusive(async () => {
        await connection.execute('PRAGMA synchronous = NORMAL')
        try {
          return await runInTransaction(connection, () => work(transaction))
        } finally {
          await connection.execute('PRAGMA synchronous = FULL')
        }
      }),
    notifyChanged(tableNames) {
      const uniqueNames = new Set(tableNames)
      if (uniqueNames.size > 0) emitter.emit('changed', uniqueNames)
    },
    subscribe(listener) {
      emitter.on('changed', listener)
      return () => emitter.off('changed', listener)
    },
    close: () =>
      mutex.runExclusive(async () => {
        if (isClosed) return
        isClosed = true
        await connection.close()
      }),
  }
  return Object.assign(queries, methods)
}
