/** The calendars of this phone that the user has connected, whose events the app sends itself. */
import { addDays, differenceInMinutes, subDays } from 'date-fns'
import { z } from 'zod'

import { hasErrorCode } from '@/services/api/ApiError'
import { runTransfer } from '@/services/api/transfers'
import { readValue } from '@/services/database/keyValueStore'
import type { LocalQuery } from '@/services/database/localQuery'
import type { Account } from '@/services/session/openAccount'
import type { Services } from '@/services/types'
import type { PhoneEvent } from '@/types/generated'

import { buildSourceConnectionsQuery } from './sourceConnections'

const CALENDAR_IDS_KEY = 'phoneCalendarIds'
const DEVICE_ID_KEY = 'calendarDeviceId'
const PAST_DAY_COUNT = 365
const FUTURE_DAY_COUNT = 14
/** The server keeps no attendees, so it needs unchanged events again to match new contacts. */
const RESEND_INTERVAL_MINUTES = 6 * 60

type DeviceServices = Pick<Services, 'phoneCalendar' | 'preferences'>

export type PhoneCalendarFeed = { deviceId: string; events: PhoneEvent[] }

/** Reads no ids if this phone is not connected. */
export function buildConnectedCalendarIdsQuery(): LocalQuery<string[]> {
  return {
    queryKey: [CALENDAR_IDS_KEY],
    tables: ['keyValues'],
    read: async (database) =>
      z.array(z.string()).parse(JSON.parse((await readValue(database, CALENDAR_IDS_KEY)) ?? '[]')),
  }
}

export function saveConnectedCalendarIds(account: Account, calendarIds: string[]): Promise<void> {
  return account.keyValues.set(CALENDAR_IDS_KEY, JSON.stringify(calendarIds))
}

/** The id outlives sign-out, so that connecting again continues this phone's feed. */
async function ensureDeviceId(account: Account, { preferences }: DeviceServices): Promise<string> {
  const deviceId = (await preferences.getItem(DEVICE_ID_KEY)) ?? account.createId()
  await preferences.setItem(DEVICE_ID_KEY, deviceId)
  return deviceId
}

export async function readPhoneCalendarFeed(
  account: Account,
  services: DeviceServices,
  calendarIds: string[],
): Promise<PhoneCalendarFeed> {
  const now = account.clock.now()
  const range = { start: subDays(now, PAST_DAY_COUNT), end: addDays(now, FUTURE_DAY_COUNT) }
  return {
    deviceId: await ensureDeviceId(account, services),
    events: await services.phoneCalendar.readEvents(calendarIds, range),
  }
}

/** The server knows a phone only once its first import has ended. */
async function acceptsRefresh({ database }: Account): Promise<boolean> {
  const connections = await buildSourceConnectionsQuery().read(database)
  return connections.some(({ kind, status }) => kind === 'calendar' && status !== 'importing')
}

async function listReadableCalendarIds(
  account: Account,
  { phoneCalendar }: DeviceServices,
): Promise<string[]> {
  const connectedIds = await buildConnectedCalendarIdsQuery().read(account.database)
  if (connectedIds.length === 0 || (await phoneCalendar.getPermission()) !== 'granted') return []
  const calendars = await phoneCalendar.listCalendars()
  return connectedIds.filter((id) => calendars.some((calendar) => calendar.id === id))
}

/** Returns a function that sends the connected calendars' events, unless they were just sent. */
export function createPhoneCalendarRefresher(
  account: Account,
  services: DeviceServices,
): () => Promise<void> {
  let lastUpload: { eventsJson: string; at: Date } | undefined

  return async function refreshPhoneCalendar() {
    const calendarIds = await listReadableCalendarIds(account, services)
    // An empty feed would cancel every meeting.
    if (calendarIds.length === 0 || !(await acceptsRefresh(account))) return
    const feed = await readPhoneCalendarFeed(account, services, calendarIds)
    const upload = { eventsJson: JSON.stringify(feed.events), at: account.clock.now() }
    const isRedundant =
      lastUpload?.eventsJson === upload.eventsJson &&
      differenceInMinutes(upload.at, lastUpload.at) < RESEND_INTERVAL_MINUTES
    if (isRedundant) return
    try {
      await runTransfer('upload', (config) =>
        account.api.startCalendarImport({ ...config, body: { ...feed, isRefresh: true } }),
      )
      lastUpload = upload
    } catch (error) {
      // The user disconnected the calendar or undid its import, possibly on another device.
      if (!hasErrorCode(error, 'calendar_not_connected')) throw error
      await saveConnectedCalendarIds(account, [])
    }
  }
}
