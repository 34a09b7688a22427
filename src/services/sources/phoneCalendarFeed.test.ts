import { buildSourceConnection } from '@test/builders'
import { serveImport } from '@test/buildImports'
import { createTestDevice } from '@test/createTestDevice'
import { createFakeServices } from '@test/fakes/createFakeServices'
import { HttpResponse } from '@test/fakes/fakeHttp'

import type { SourceConnection } from '@/types/sources'

import {
  buildConnectedCalendarIdsQuery,
  createPhoneCalendarRefresher,
  saveConnectedCalendarIds,
} from './phoneCalendarFeed'

const ROUTE = 'POST /imports/calendar'
const EVENT = { id: '7', startsAt: '2027-01-11T10:00:00.000Z', endsAt: '2027-01-11T11:00:00.000Z' }
const CALENDAR = { id: 'work', title: 'Work', accountName: 'iCloud', isOwned: true }

async function setUpRefresher(status: SourceConnection['status'] = 'connected') {
  const { account, server, session } = await createTestDevice({
    records: { sourceConnections: [buildSourceConnection({ kind: 'calendar', status })] },
    setUpServer: serveImport,
  })
  const services = createFakeServices(session)
  const { phoneCalendar } = services
  phoneCalendar.permission = 'granted'
  phoneCalendar.calendars = [{ ...CALENDAR, events: [EVENT] }]
  await saveConnectedCalendarIds(account, [CALENDAR.id])
  return {
    account,
    server,
    phoneCalendar,
    refresh: createPhoneCalendarRefresher(account, services),
  }
}

it('sends unchanged events once', async () => {
  const { server, refresh } = await setUpRefresher()

  await refresh()
  await refresh()

  expect(server.getRequests(ROUTE)).toMatchObject([{ body: { isRefresh: true, events: [EVENT] } }])
})

it('sends a changed event with the same deviceId', async () => {
  const { server, phoneCalendar, refresh } = await setUpRefresher()
  await refresh()

  phoneCalendar.calendars = [{ ...CALENDAR, events: [{ ...EVENT, isCancelled: true }] }]
  await refresh()

  const [first, second] = server.getRequests(ROUTE).map(({ body }) => body as object)
  expect(second).toEqual({ ...first, events: [{ ...EVENT, isCancelled: true }] })
})

it('sends unchanged events again after six hours', async () => {
  const { server, refresh } = await setUpRefresher()
  await refresh()

  server.now = '2027-01-12T21:01:00.000Z'
  await refresh()

  expect(server.getRequests(ROUTE)).toHaveLength(2)
})

it.each([
  ['the permission is withdrawn', { permission: 'denied' }],
  ['the calendar is gone', { calendars: [] }],
])('sends no empty feed when %s', async (_, state) => {
  const { server, phoneCalendar, refresh } = await setUpRefresher()
  Object.assign(phoneCalendar, state)

  await refresh()

  expect(server.getRequests(ROUTE)).toEqual([])
})

it('waits for a running import', async () => {
  const { server, refresh } = await setUpRefresher('importing')

  await refresh()

  expect(server.getRequests(ROUTE)).toEqual([])
})

it('disconnects this phone when the server no longer knows it', async () => {
  const { account, server, refresh } = await setUpRefresher()
  const error = { code: 'calendar_not_connected', message: 'not connected' }
  server.on('POST /imports/{kind}', () => new HttpResponse(409, error))

  await refresh()

  expect(await buildConnectedCalendarIdsQuery().read(account.database)).toEqual([])
})
