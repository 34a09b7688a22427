import { buildContact, buildTouch, TEST_TIME } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import type { FakeServer } from '@test/fakes/fakeServer'

import { contacts, touches } from '@/services/database/tables'

import { createRecord, updateRecord } from './changes'
import { pullChanges } from './pull'
import { readRecord } from './recordRows'

const buildContacts = (...ids: string[]) => ids.map((id) => buildContact({ id }))

/** Stops the background sync, so that only the test's own pulls run. */
async function createIdleDevice(records = {}) {
  const device = await createTestDevice({ records })
  device.account.sync.stop()
  const listContactIds = async () =>
    (await device.account.database.select().from(contacts).orderBy(contacts.id)).map(({ id }) => id)
  return { ...device, listContactIds }
}

function disconnectAfterNextPage(server: FakeServer): void {
  const requestCount = server.getRequests('GET /sync').length + 1
  server.on('GET /sync', ({ query }) => {
    server.isReachable = server.getRequests('GET /sync').length !== requestCount
    return server.readPage(query)
  })
}

describe('pullChanges', () => {
  it('stores text, numbers, lists and booleans unchanged', async () => {
    const fields = {
      name: 'O\'Brien "Bob" \\ 李 🙂',
      phone: '+14155550123',
      company: '007',
      cadenceDays: 14,
      alternateEmails: ['bob@example.com'],
      isCadenceDeferred: true,
    }
    const contact = buildContact(fields)
    const { account } = await createTestDevice({ records: { contacts: [contact] } })

    expect(await readRecord(account.database, 'contacts', contact.id)).toMatchObject(fields)
  })

  it('follows the cursor through all pages', async () => {
    const { account, server, listContactIds } = await createIdleDevice()
    server.pageSize = 2
    server.putRecords({ contacts: buildContacts('a', 'b', 'c', 'd', 'e') })

    await pullChanges(account)

    expect(await listContactIds()).toEqual(['a', 'b', 'c', 'd', 'e'])
  })

  it('stores a child whose parent has not arrived', async () => {
    const { account } = await createTestDevice({ records: { touches: [buildTouch({ id: 'a' })] } })

    expect(await account.database.select().from(touches)).toMatchObject([{ id: 'a' }])
  })

  it('removes the row of a tombstone', async () => {
    const { account, server, listContactIds } = await createIdleDevice({
      contacts: buildContacts('a', 'b'),
    })
    server.putRecords({ contacts: [buildContact({ id: 'a', deletedAt: TEST_TIME })] })

    await pullChanges(account)

    expect(await listContactIds()).toEqual(['b'])
  })

  it('applies pending edits over the pulled record', async () => {
    const { account, server } = await createIdleDevice({ contacts: buildContacts('a') })
    await account.records.write([updateRecord('contacts', 'a', { name: 'Local name' })])
    server.putRecords({ contacts: [buildContact({ id: 'a', name: 'Remote', company: 'Acme' })] })

    await pullChanges(account)

    expect(await readRecord(account.database, 'contacts', 'a')).toMatchObject({
      name: 'Local name',
      company: 'Acme',
    })
  })

  it('resumes after the last stored page', async () => {
    const { account, server } = await createIdleDevice()
    server.pageSize = 1
    server.putRecords({ contacts: buildContacts('a', 'b') })
    disconnectAfterNextPage(server)
    await expect(pullChanges(account)).rejects.toMatchObject({ code: 'network_unreachable' })
    server.isReachable = true

    await pullChanges(account)

    const cursors = server.getRequests('GET /sync').map(({ query }) => query.since)
    expect(cursors.slice(-2)).toEqual(['1:1', '1:2'])
  })

  it('stores nothing from a response that fails validation', async () => {
    const { account, server, listContactIds } = await createIdleDevice()
    server.putRecords({ contacts: [buildContact(), buildContact({ name: 42 as never })] })

    await expect(pullChanges(account)).rejects.toMatchObject({ name: 'ZodError' })

    expect(await listContactIds()).toEqual([])
  })

  it('updates records in which different fields have changed', async () => {
    const { account, server } = await createIdleDevice({ contacts: buildContacts('a', 'b') })
    const fields = {
      isArchived: true,
      alternateEmails: [],
      about: null,
      sources: ['phone' as const],
    }
    server.putRecords({
      contacts: [buildContact({ id: 'a', ...fields }), buildContact({ id: 'b', tier: 'top' })],
    })

    await pullChanges(account)

    expect(await account.database.select().from(contacts).orderBy(contacts.id)).toMatchObject([
      fields,
      { isArchived: false, tier: 'top', sortTier: 0 },
    ])
  })

  it('notifies twice for a fast pull of many pages', async () => {
    const { account, server } = await createIdleDevice()
    server.pageSize = 1
    server.putRecords({ contacts: buildContacts('a', 'b', 'c', 'd', 'e') })
    const listener = jest.fn()
    account.database.subscribe(listener)

    await pullChanges(account)

    expect(listener.mock.calls).toEqual([[new Set(['contacts'])], [new Set(['contacts'])]])
  })
})

describe('a new epoch', () => {
  it('removes the records that the server no longer has', async () => {
    const { account, server, listContactIds } = await createIdleDevice({
      contacts: buildContacts('a', 'b', 'c'),
    })
    server.pageSize = 1
    server.resetEpoch(['b'])

    await pullChanges(account)

    expect(await listContactIds()).toEqual(['a', 'c'])
  })

  it('keeps all records while the full pull is incomplete', async () => {
    const { account, server, listContactIds } = await createIdleDevice({
      contacts: buildContacts('a', 'b'),
    })
    server.pageSize = 1
    server.resetEpoch(['b'])
    disconnectAfterNextPage(server)

    await expect(pullChanges(account)).rejects.toMatchObject({ code: 'network_unreachable' })

    expect(await listContactIds()).toEqual(['a', 'b'])
  })

  it('keeps a record whose creation is pending', async () => {
    const { account, server, listContactIds } = await createIdleDevice()
    await account.records.write([createRecord('contacts', 'new', { name: 'Ada' })])
    server.resetEpoch()

    await pullChanges(account)

    expect(await listContactIds()).toEqual(['new'])
  })
})
