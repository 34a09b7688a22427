import {
  buildContact,
  buildFollowUp,
  buildShortlist,
  buildSignal,
  buildTouch,
} from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import type { RecordLists } from '@test/fakes/fakeServer'
import { buildShortlistRecords } from '@test/today/renderToday'

import { deleteTouch, logTouch } from '@/services/contacts/touches'
import { readRecord } from '@/services/sync/recordRows'

const call = { contactId: 'contact-1', channel: 'call' } as const
const lastTouch = buildTouch({ at: '2026-12-01T10:00:00.000Z' })
const YESTERDAY = '2027-01-11'

/** Offline, with an overdue warm contact on today's list. */
async function createDevice(records: RecordLists = {}) {
  const { account, server } = await createTestDevice({
    isOffline: true,
    records: {
      ...buildShortlistRecords([{ lastTouchAt: lastTouch.at, nextDueAt: '2026-12-31' }]),
      touches: [lastTouch],
      ...records,
    },
  })
  const readItemState = async () =>
    (await readRecord(account.database, 'shortlistItems', 'item-1'))?.state
  return { account, server, readItemState }
}

describe('a backdated touch', () => {
  it.each([
    [YESTERDAY, 'done'],
    ['2026-12-14', 'done'],
    ['2026-12-13', 'open'],
  ])('dated %s leaves the item %s', async (date, expectedState) => {
    const { account, readItemState } = await createDevice()
    await logTouch(account, { ...call, date })
    expect(await readItemState()).toBe(expectedState)
  })

  it('leaves the item open for a later signal', async () => {
    const { account, readItemState } = await createDevice({ signals: [buildSignal()] })
    await logTouch(account, { ...call, date: YESTERDAY })
    expect(await readItemState()).toBe('open')
  })

  it.each([
    ['2027-01-13', 'done'],
    ['2027-01-14', 'open'],
  ])('with a follow-up due on %s leaves the item %s', async (dueDate, expectedState) => {
    const { account, readItemState } = await createDevice({
      followUps: [buildFollowUp({ dueDate })],
    })
    await logTouch(account, { ...call, date: YESTERDAY })
    expect(await readItemState()).toBe(expectedState)
  })

  it('settles the item at any date when it is logged on the card', async () => {
    const { account, readItemState } = await createDevice()
    await logTouch(account, { ...call, date: '2026-11-01', isFromCard: true })
    expect(await readItemState()).toBe('done')
  })

  it('queues no edit of the item, which would fix a provisional list', async () => {
    const { account, server } = await createDevice()
    await logTouch(account, { ...call, date: YESTERDAY })
    server.isReachable = true
    await account.sync.synchronize()
    expect(server.receivedEdits).toMatchObject([{ collection: 'touches' }])
  })

  it('keeps the item done when an earlier touch is deleted', async () => {
    const { account, readItemState } = await createDevice()
    await logTouch(account, { ...call, date: YESTERDAY })
    await deleteTouch(account, lastTouch)
    expect(await readItemState()).toBe('done')
  })
})

it("settles today's item while a list dated tomorrow is stored", async () => {
  const shortlists = [
    ...buildShortlistRecords([]).shortlists,
    buildShortlist({ date: '2027-01-13' }),
  ]
  const { account, readItemState } = await createDevice({ shortlists })
  await logTouch(account, call)
  expect(await readItemState()).toBe('done')
})

it('restores the deferral on undo', async () => {
  const { account } = await createDevice({
    contacts: [buildContact({ id: 'contact-1', isCadenceDeferred: true })],
  })
  await (await logTouch(account, call)).undo()
  expect(await readRecord(account.database, 'contacts', 'contact-1')).toMatchObject({
    isCadenceDeferred: true,
  })
})
