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
import { createSyncStatusStore } from '@/stores/syncStatusStore'

import { createRecord, updateRecord } from './changes'
import { waitForRecords } from './firstSync'
import { buildRecordQuery, readRecord } from './recordRows'
import { suspendIndexes } from './suspendedIndexes'
import { buildUnsentChangesQuery } from './unsentChanges'

const PREVIEW_RECORDS = { contacts: [buildContact({ id: 'maya', name: 'Maya' })] }
const OTHER_RECORDS = {
  contacts: [buildContact({ id: 'ben', name: 'Ben' })],
  touches: [buildTouch({ contactId: 'ben', note: 'Sailing in June' })],
  followUps: [buildFollowUp({ contactId: 'ben', text: 'Send the quote' })],
}

/** Stops after the user, Ben and his touch. Two records remain. */
const interruptSync = () => interruptLongFirstSync(PREVIEW_RECORDS, OTHER_RECORDS, 3)

/** Unlike a failed request, the end of the process leaves the indexes suspended. */
async function killDuringSync() {
  const device = await interruptSync()
  await device.account.database.runTransaction(suspendIndexes)
  return device
}

function createRunningStatus(previewContactIds: string[]) {
  return createSyncStatusStore({
    firstSyncProgress: { storedCount: 0, totalCount: 5, previewContactIds },
  })
}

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
  const { session, platform, server } = await killDuringSync()
  await session.close()
  server.isReachable = true
  const account = getAccount(await startSession(platform))

  await account.sync.synchronize()

  const expectedObjects = await listSchemaObjects((await createTestDevice()).account.database)
  expect(await listSchemaObjects(account.database)).toEqual(expectedObjects)
  expect(account.sync.status.getState().firstSyncProgress).toBeNull()
})

it('restores the indexes before a later release migrates them', async () => {
  const { session, platform } = await killDuringSync()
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
  const { account, server } = await killDuringSync()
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
    await expect(waitForRecords(createRunningStatus(['maya']), query)).resolves.toBeUndefined()
  },
)

it.each([buildValueQuery('key'), buildRecordQuery('users', 'user-1')])(
  'runs the query $queryKey after a preview without contacts',
  async (query) => {
    await expect(waitForRecords(createRunningStatus([]), query)).resolves.toBeUndefined()
  },
)

it('has every index and trigger while it is interrupted', async () => {
  const { account } = await interruptSync()

  const expectedObjects = await listSchemaObjects((await createTestDevice()).account.database)
  expect(await listSchemaObjects(account.database)).toEqual(expectedObjects)
})

it('is no longer offline once a page has arrived again', async () => {
  const { account, server } = await interruptSync()
  const listener = jest.fn()
  account.sync.status.subscribe((status) => listener(status))
  server.isReachable = true

  await account.sync.synchronize()

  expect(listener).toHaveBeenCalledWith(
    expect.objectContaining({ hasCompletedFirstSync: false, isOffline: false, error: null }),
  )
})

it('completes against a server without previews', async () => {
  const { account } = await createTestDevice({
    records: OTHER_RECORDS,
    setUpServer: (server) => (server.pageSize = 1),
  })

  expect(await searchNames(account.database, 'sailing')).toEqual(['Ben'])
})
