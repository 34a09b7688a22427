import { buildContact, TEST_TIME } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import { buildErrorResponse } from '@test/fakes/fakeHttp'

import { edits } from '@/services/database/syncTables'
import { contacts } from '@/services/database/tables'

import { createRecord, updateRecord } from './changes'
import { pushPendingEdits } from './push'

const contact = buildContact({ id: 'contact-1', name: 'Maya Chen' })
const renameContact = updateRecord('contacts', 'contact-1', { name: 'Maya Park' })
const createContact = (id: string) => createRecord('contacts', id, { name: id })

/** Stops the background sync, so that only the test's own pushes run. */
async function createIdleDevice() {
  const device = await createTestDevice({ records: { contacts: [contact] } })
  device.account.sync.stop()
  return device
}

describe('pushPendingEdits', () => {
  it('removes an applied edit from the queue', async () => {
    const { account } = await createIdleDevice()
    await account.records.write([renameContact])

    await pushPendingEdits(account)

    expect(await account.database.select().from(edits)).toEqual([])
  })

  it('marks an update, which must not create a missing record', async () => {
    const { account, server } = await createIdleDevice()
    await account.records.write([renameContact, createContact('contact-2')])

    await pushPendingEdits(account)

    expect(server.receivedEdits).toMatchObject([{ isUpdate: true }, { isUpdate: false }])
  })

  it('repeats the same editId after a failed request', async () => {
    const { account, server } = await createIdleDevice()
    server.on('POST /sync', () => buildErrorResponse(503, 'service_unavailable'))
    await account.records.write([renameContact])

    await expect(pushPendingEdits(account)).rejects.toMatchObject({ status: 503 })
    await expect(pushPendingEdits(account)).rejects.toMatchObject({ status: 503 })

    const [firstRequest, secondRequest] = server.getRequests('POST /sync')
    expect(secondRequest?.body.edits).toEqual([firstRequest?.body.edits[0]])
  })

  it('keeps an edit pending while the account is busy', async () => {
    const { account, server } = await createIdleDevice()
    server.on('POST /sync', () => buildErrorResponse(429, 'account_busy'))
    await account.records.write([renameContact])

    await expect(pushPendingEdits(account)).rejects.toMatchObject({ code: 'account_busy' })

    expect(await account.database.select().from(edits)).toMatchObject([{ status: 'pending' }])
  })

  it('splits a long queue into requests and keeps the order', async () => {
    const { account, server } = await createIdleDevice()
    const ids = Array.from({ length: 600 }, (_, index) => `new-${index}`)
    await account.records.write(ids.map(createContact))

    await pushPendingEdits(account)

    const requests = server.getRequests('POST /sync')
    expect(requests.map(({ body }) => body.edits.length)).toEqual([250, 250, 100])
    expect(server.receivedEdits.map(({ record }) => record.id)).toEqual(ids)
  })

  it('keeps a superseded edit and shows the newer record', async () => {
    const { account, server } = await createIdleDevice()
    await account.records.write([renameContact])
    const newerContact = { ...contact, name: 'Maya Lee', updatedAt: '2027-01-12T16:00:00.000Z' }
    server.putRecords({ contacts: [newerContact] })

    await pushPendingEdits(account)

    expect(await account.database.select().from(contacts)).toMatchObject([{ name: 'Maya Lee' }])
    expect(await account.database.select().from(edits)).toMatchObject([
      { status: 'superseded', fields: { name: 'Maya Park' } },
    ])
  })

  it('removes a superseded edit whose values the server already has', async () => {
    const { account, server } = await createIdleDevice()
    await account.records.write([renameContact])
    const newerContact = { ...contact, name: 'Maya Park', updatedAt: '2027-01-12T16:00:00.000Z' }
    server.putRecords({ contacts: [newerContact] })

    await pushPendingEdits(account)

    expect(await account.database.select().from(edits)).toEqual([])
  })

  it("keeps a redundant edit that follows a record's other superseded edit", async () => {
    const { account, server } = await createIdleDevice()
    await account.records.write([updateRecord('contacts', 'contact-1', { name: 'Maya Prak' })])
    await account.records.write([renameContact])
    const newerContact = { ...contact, name: 'Maya Park', updatedAt: '2027-01-12T16:00:00.000Z' }
    server.putRecords({ contacts: [newerContact] })

    await pushPendingEdits(account)

    expect(await account.database.select().from(edits)).toMatchObject([
      { fields: { name: 'Maya Prak' } },
      { fields: { name: 'Maya Park' } },
    ])
  })

  it('keeps a rejected creation with its error and removes its row', async () => {
    const { account, server } = await createIdleDevice()
    server.getRejectionCode = () => 'validation_failed'
    await account.records.write([createContact('new')])

    await pushPendingEdits(account)

    expect(await account.database.select().from(contacts)).toMatchObject([{ id: 'contact-1' }])
    expect(await account.database.select().from(edits)).toMatchObject([
      { status: 'rejected', error: { code: 'validation_failed' } },
    ])
  })

  it('keeps an edit that is made while a push is in flight', async () => {
    const { account, server } = await createIdleDevice()
    await account.records.write([renameContact])
    server.on('POST /sync', async ({ body }) => {
      await account.records.write([updateRecord('contacts', 'contact-1', { company: 'Acme' })])
      server.isReachable = false
      const record = { ...contact, name: 'Maya Park' }
      const result = { editId: body.edits[0].editId, status: 'applied', record, error: null }
      return { results: [result], serverTime: TEST_TIME }
    })

    await expect(pushPendingEdits(account)).rejects.toMatchObject({ code: 'network_unreachable' })

    expect(await account.database.select().from(contacts)).toMatchObject([
      { name: 'Maya Park', company: 'Acme' },
    ])
  })

  it('rejects only the edit that makes the server refuse the whole request', async () => {
    const { account, server } = await createIdleDevice()
    server.on('POST /sync', ({ body }) => {
      const sentEdits: { editId: string; record: { id: string } }[] = body.edits
      if (sentEdits.some(({ record }) => record.id === 'bad')) {
        return buildErrorResponse(413, 'payload_too_large')
      }
      const results = sentEdits.map(({ editId, record }) => {
        return { editId, status: 'applied', record: buildContact(record), error: null }
      })
      return { results, serverTime: TEST_TIME }
    })
    await account.records.write(['a', 'b', 'bad', 'c', 'd'].map(createContact))

    await pushPendingEdits(account)

    expect(await account.database.select().from(edits)).toMatchObject([
      { recordId: 'bad', status: 'rejected', error: { code: 'payload_too_large' } },
    ])
  })

  it('reports a plan limit once for a request', async () => {
    const { account, server } = await createIdleDevice()
    server.getRejectionCode = () => 'plan_limit_reached'
    const listener = jest.fn()
    account.subscribeToPlanLimits(listener)
    await account.records.write(['a', 'b'].map(createContact))

    await pushPendingEdits(account)

    expect(listener.mock.calls).toEqual([['contacts']])
  })
})
