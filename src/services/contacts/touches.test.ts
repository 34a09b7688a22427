import {
  buildContact,
  buildShortlist,
  buildShortlistItem,
  buildSignal,
  buildTouch,
} from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import type { RecordLists } from '@test/fakes/fakeServer'

import { readRecord } from '@/services/sync/recordRows'

import { deleteTouch, logTouch, updateTouch } from './touches'

const lastTouch = buildTouch({ id: 'touch-1', at: '2027-01-04T10:00:00.000Z' })
const call = { contactId: 'contact-1', channel: 'call' } as const

/** Offline, so the rows show the device's own predictions. */
async function createDevice(records: RecordLists = {}, timezone = 'UTC') {
  const device = await createTestDevice({
    isOffline: true,
    user: { timezone },
    records: {
      contacts: [
        buildContact({ id: 'contact-1', lastTouchAt: lastTouch.at, nextDueAt: '2027-02-03' }),
      ],
      touches: [lastTouch],
      shortlists: [buildShortlist()],
      shortlistItems: [buildShortlistItem({ id: 'item-1' })],
      ...records,
    },
  })
  const { database } = device.account
  return {
    ...device,
    readContact: () => readRecord(database, 'contacts', 'contact-1'),
    readItem: () => readRecord(database, 'shortlistItems', 'item-1'),
  }
}

describe('logTouch', () => {
  it('makes a warm contact due in 30 days', async () => {
    const { account, readContact } = await createDevice()
    await logTouch(account, call)
    expect(await readContact()).toMatchObject({ nextDueAt: '2027-02-11' })
  })

  it("counts from the date in the user's time zone", async () => {
    const { account, readContact } = await createDevice({}, 'Pacific/Auckland')
    await logTouch(account, call)
    expect(await readContact()).toMatchObject({ nextDueAt: '2027-02-12' })
  })

  it('marks the shortlist item done', async () => {
    const { account, readItem } = await createDevice()
    await logTouch(account, call)
    expect(await readItem()).toMatchObject({ state: 'done' })
  })

  it('sends the touch after reconnecting', async () => {
    const { account, server } = await createDevice({ touches: [] })
    await logTouch(account, { ...call, note: ' Budget approved ' })
    server.isReachable = true
    await account.sync.synchronize()
    expect(server.getRecords('touches')).toMatchObject([
      { channel: 'call', note: 'Budget approved', at: '2027-01-12T15:00:00.000Z' },
    ])
  })

  it('keeps the due date when the touch is older than the last one', async () => {
    const { account, readContact } = await createDevice()
    await logTouch(account, { ...call, date: '2026-12-20' })
    expect(await readContact()).toMatchObject({
      lastTouchAt: lastTouch.at,
      nextDueAt: '2027-02-03',
    })
  })

  it('ends a deferred cadence', async () => {
    const contacts = [buildContact({ id: 'contact-1', isCadenceDeferred: true })]
    const { account, readContact } = await createDevice({ contacts })
    await logTouch(account, call)
    expect(await readContact()).toMatchObject({ isCadenceDeferred: false })
  })

  it('marks earlier signals read', async () => {
    const { account } = await createDevice({ signals: [buildSignal({ id: 'signal-1' })] })
    await logTouch(account, call)
    expect(await readRecord(account.database, 'signals', 'signal-1')).toMatchObject({ read: true })
  })

  it('restores the due date on undo', async () => {
    const { account, readContact } = await createDevice()
    await (await logTouch(account, call)).undo()
    expect(await readContact()).toMatchObject({
      lastTouchAt: lastTouch.at,
      nextDueAt: '2027-02-03',
    })
  })

  it('restores a snooze on undo', async () => {
    const snooze = { state: 'snoozed', snoozedUntil: '2027-01-15' } as const
    const shortlistItems = [buildShortlistItem({ id: 'item-1', ...snooze })]
    const { account, readItem } = await createDevice({ shortlistItems })
    await (await logTouch(account, call)).undo()
    expect(await readItem()).toMatchObject(snooze)
  })
})

describe('updateTouch', () => {
  it('moves the due date with the touch', async () => {
    const { account, readContact } = await createDevice()
    await updateTouch(account, lastTouch, { channel: 'call', date: '2027-01-01' })
    expect(await readContact()).toMatchObject({ nextDueAt: '2027-01-31' })
  })

  it('never moves a touch into the future', async () => {
    const eveningTouch = { ...lastTouch, at: '2027-01-04T22:00:00.000Z' }
    const { account, readContact } = await createDevice({ touches: [eveningTouch] })
    await updateTouch(account, eveningTouch, { channel: 'call', date: '2027-01-12' })
    expect(await readContact()).toMatchObject({ lastTouchAt: '2027-01-12T15:00:00.000Z' })
  })
})

describe('deleteTouch', () => {
  it('counts from the creation of the contact again', async () => {
    const { account, readContact } = await createDevice()
    await deleteTouch(account, lastTouch)
    expect(await readContact()).toMatchObject({ lastTouchAt: null, nextDueAt: '2026-12-31' })
  })

  it("reopens the item that today's touch completed", async () => {
    const touch = buildTouch({ at: '2027-01-12T09:00:00.000Z' })
    const shortlistItems = [buildShortlistItem({ id: 'item-1', state: 'done' })]
    const { account, readItem } = await createDevice({ touches: [touch], shortlistItems })
    await deleteTouch(account, touch)
    expect(await readItem()).toMatchObject({ state: 'open' })
  })
})

it("gives a touch that is saved after midnight the previous evening's time", async () => {
  const { account, readContact } = await createDevice()
  const startedAt = '2027-01-11T23:58:00.000Z'

  await logTouch(account, { ...call, date: '2027-01-11', startedAt })

  expect((await readContact())?.lastTouchAt).toBe(startedAt)
})
