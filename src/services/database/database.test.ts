import { buildContact } from '@test/builders'
import { openMemoryConnection } from '@test/fakes/fakePlatform'
import { getTableColumns, getTableName, sql } from 'drizzle-orm'
import { getTableConfig } from 'drizzle-orm/sqlite-core'

import { insertRows, isOneOf, selectRows } from './bulk'
import { createDatabase } from './createDatabase'
import { readValue, writeValue } from './keyValueStore'
import { migrateDatabase } from './migrate'
import { MIGRATIONS } from './migrations'
import * as syncTables from './syncTables'
import * as recordTables from './tables'

async function openMigratedConnection() {
  const connection = await openMemoryConnection()
  await migrateDatabase(connection)
  return connection
}

const openDatabase = async () => createDatabase(await openMigratedConnection())

describe('migrateDatabase', () => {
  it.each(Object.entries({ ...recordTables, ...syncTables }))(
    'creates the declared columns of %s',
    async (_, table) => {
      const connection = await openMigratedConnection()

      const rows = await connection.query('SELECT name FROM pragma_table_info(?)', [
        getTableName(table),
      ])

      expect(rows.flat().sort()).toEqual(Object.keys(getTableColumns(table)).sort())
    },
  )

  it.each(Object.entries({ ...recordTables, ...syncTables }))(
    'creates the declared indexes of %s',
    async (_, table) => {
      const connection = await openMigratedConnection()
      const expectedNames = getTableConfig(table).indexes.map(({ config }) => config.name)

      const rows = await connection.query(
        "SELECT name FROM pragma_index_list(?) WHERE origin = 'c'",
        [getTableName(table)],
      )

      expect(rows.flat().sort()).toEqual(expectedNames.sort())
    },
  )

  it('keeps the search triggers, which a rebuild of their table would drop', async () => {
    const connection = await openMigratedConnection()

    const rows = await connection.query(
      "SELECT DISTINCT tbl_name FROM sqlite_master WHERE type = 'trigger'",
      [],
    )

    expect(rows.flat()).toEqual(
      expect.arrayContaining(['extractions', 'followUps', 'touches', 'voiceNotes']),
    )
  })

  it('runs only new migrations, and keeps the data', async () => {
    const connection = await openMigratedConnection()
    await connection.execute("INSERT INTO keyValues VALUES ('key', 'value')")

    await migrateDatabase(connection, [...MIGRATIONS, 'ALTER TABLE keyValues ADD note TEXT'])

    expect(await connection.query('SELECT * FROM keyValues', [])).toEqual([['key', 'value', null]])
  })

  it('rolls back a migration that fails', async () => {
    const connection = await openMemoryConnection()

    await expect(migrateDatabase(connection, ['CREATE TABLE a (id); NOT SQL'])).rejects.toThrow()

    expect(await connection.query('SELECT name FROM sqlite_master', [])).toEqual([])
  })

  it('refuses a database from a newer release', async () => {
    const connection = await openMemoryConnection()
    await connection.execute('PRAGMA user_version = 5')

    await expect(migrateDatabase(connection, [])).rejects.toThrow(
      'user_version must be at most 0, got 5',
    )
  })
})

describe('runTransaction', () => {
  it('runs overlapping transactions one after the other', async () => {
    const database = await openDatabase()
    const append = (letter: string) =>
      database.runTransaction(async (transaction) => {
        await writeValue(transaction, 'key', ((await readValue(transaction, 'key')) ?? '') + letter)
      })

    await Promise.all([append('a'), append('b'), append('c')])

    expect(await readValue(database, 'key')).toBe('abc')
  })

  it('waits for the disk again after a repeatable transaction that fails', async () => {
    const database = await openDatabase()

    await expect(
      database.runRepeatableTransaction(() => Promise.reject(new Error('failed'))),
    ).rejects.toThrow('failed')

    expect(await database.values(sql`PRAGMA synchronous`)).toEqual([[2]])
  })

  it('hides a transaction that rolls back from a concurrent read', async () => {
    const database = await openDatabase()
    let concurrentRead
    const transaction = database.runTransaction(async (queries) => {
      await writeValue(queries, 'key', 'uncommitted')
      concurrentRead = readValue(database, 'key')
      throw new Error('failed')
    })

    await expect(transaction).rejects.toThrow('failed')

    expect(await concurrentRead).toBeNull()
  })
})

it('selects as JSON the same rows as Drizzle does', async () => {
  const database = await openDatabase()
  const { contacts } = recordTables
  const contact = {
    name: '["not JSON"] \\ 李 🙂',
    company: '007',
    isArchived: true,
    alternateEmails: ['bob@example.com'],
  }
  await insertRows(database, contacts, [{ ...buildContact(contact), sortName: '', searchText: '' }])

  const rows = await selectRows(database, contacts, undefined)

  expect(rows).toEqual(await database.select().from(contacts))
  expect(rows).toMatchObject([contact])
})

it("handles more rows than SQLite's parameter limit", async () => {
  const database = await openDatabase()
  const { keyValues } = syncTables
  const keys = Array.from({ length: 40_000 }, (_, index) => `key-${index}`)

  await insertRows(
    database,
    keyValues,
    keys.map((key) => ({ key, value: key })),
  )

  expect(await database.$count(keyValues, isOneOf(keyValues.key, keys))).toBe(40_000)
})
