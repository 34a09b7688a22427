import { buildContact, buildFollowUp, buildTouch } from '@test/builders'
import { createTestDevice, getAccount, startSession } from '@test/createTestDevice'
import { interruptLongFirstSync } from '@test/interruptLongFirstSync'
import { sql } from 'drizzle-orm'

import { DEFAULT_CRITERIA, listContacts } from '@/services/contacts/listContacts'
import type { Queries } from '@/services/database/createDatabase'
import { buildValueQuery } from '@/services/database/keyValueStore'
import { MIGRATIONS } from '@/services/database/migrations'
import { contacts } from '@/services/database/tables'
import { buildDefaultCurrencyQuery } from '@/services/wins/wins'

import { createRecord, updateRecord } from './changes'
import { waitForRecords } from './firstSync'
import { readRecord } from './recordRows'
import { buildUnsentChangesQuery } from './unsentChanges'

const PREVIEW_RECORDS = { contacts: [buildContact({ id: 'maya', name: 'Maya' })] }
const OTHER_RECORDS = {
  contacts: [buildContact({ id: 'ben', name: 'Ben' })],
  touches: [buildTouch({ contactId: 'ben', note: 'Sailing in June' })],
  followUps: [buildFollowUp({ contactId: 'ben', text: 'Send the quote' })],
}

/** Stops after the user, Ben and his touch. Two records remain. */
const interruptSync = () => interruptLongFirstSync(PREVIEW_RECORDS, OTHER_RECORDS, 3)

function listSchemaObjects(database: Queries) {
  return database.values(sql`SELECT name, sql FROM sqlite_schema ORDER BY name`)
}

async function searchNames(database: Queries, searchText: string) {
  const matches = await listContacts(database, { ...DEFAULT_CRITERIA, searchText }, 10)
  return matches.map(({ name }) => name)
}

it('reports the stored share of the records', async () => {
  const { account } = await interruptSync()

  expect(account.sync.status.getState()).toMatchObject({
    hasCompletedFirstSync: false,
    firstSyncProgress: { storedCount: 3, totalCount: 5, previewContactIds: ['maya'] },
  })
})

it('keeps the progress across an offline restart', async () => {
  const { session, platform } = await interruptSync()
  await session.close()

  const account = getAccount(await startSession(platform))

  expect(account.sync.status.getState().firstSyncProgress).toMatchObject({ storedCount: 3 })
})

it('ends with every index and trigger after a restart', async () => {
  const { session, platform, server } = await interruptSync()
  await session.close()
  server.isReachable = true
  const account = getAccount(await startSession(platform))

  await account.sync.synchronize()

  const expectedObjects = await listSchemaObjects((await createTestDevice()).account.database)
  expect(await listSchemaObjects(account.database)).toEqual(expectedObjects)
  expect(account.sync.status.getState().firstSyncProgress).toBeNull()
})

it('restores the indexes before a later release migrates them', async () => {
  const { session, platform } = await interruptSync()
  await session.close()
  const migrations = MIGRATIONS as string[]
  migrations.push('DROP INDEX touchesByTime')

  const nextSession = await startSession(platform).finally(() => migrations.pop())

  expect(nextSession.store.getState().status).toBe('signedIn')
})

it.each([
  { searchText: 'sailing quote', expectedNames: ['Ben'] },
  { searchText: 'pottery', expectedNames: ['Maya'] },
])('finds $searchText in notes stored without triggers', async ({ searchText, expectedNames }) => {
  const { account, server } = await interruptSync()
  const touch = { contactId: 'maya', at: server.now, channel: 'call', note: 'Pottery' } as const
  await account.records.write([createRecord('touches', 'new', touch)])
  server.isReachable = true

  await account.sync.synchronize()

  expect(await searchNames(account.database, searchText)).toEqual(expectedNames)
})

it('keeps an edit of a previewed contact', async () => {
  const { account, server } = await interruptSync()
  await account.records.write([updateRecord('contacts', 'maya', { company: 'Acme' })])
  server.isReachable = true

  await account.sync.synchronize()

  expect(await readRecord(account.database, 'contacts', 'maya')).toMatchObject({ company: 'Acme' })
})

it('removes a previewed contact that a new epoch does not deliver', async () => {
  const { account, server } = await interruptSync()
  server.previewRecords = {}
  server.resetEpoch(['maya'])
  server.isReachable = true

  await account.sync.synchronize()

  expect(await account.database.select().from(contacts)).toMatchObject([{ id: 'ben' }])
})

it.each([buildUnsentChangesQuery(), buildDefaultCurrencyQuery()])(
  'runs the query $queryKey before the last page',
  async (query) => {
    const { account } = await interruptSync()

    await expect(waitForRecords(account.sync.status, query)).resolves.toBeUndefined()
  },
)

it('runs a query of device tables after a preview without contacts', async () => {
  const { account } = await interruptLongFirstSync({}, OTHER_RECORDS, 1)

  await expect(waitForRecords(account.sync.status, buildValueQuery('key'))).resolves.toBeUndefined()
})

it('completes against a server without previews', async () => {
  const { account } = await createTestDevice({
    records: OTHER_RECORDS,
    setUpServer: (server) => (server.pageSize = 1),
  })

  expect(await searchNames(account.database, 'sailing')).toEqual(['Ben'])
})
