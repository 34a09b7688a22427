import { isRunningInExpoGo, requireOptionalNativeModule } from 'expo'
import type * as ExpoCalendar from 'expo-calendar'

import type { PhoneAttendee, PhoneEvent } from '@/types/generated'

import { listReadableEvents } from './listReadableEvents'
import { readAttendees, toPhoneEvent, toPhoneCalendar } from './nativeRecords'
import type { CalendarPermission, PhoneCalendarService } from './phoneCalendarService'

type CalendarModule = typeof ExpoCalendar

function loadCalendarModule(): CalendarModule | null {
  if (isRunningInExpoGo() || !requireOptionalNativeModule('CalendarNext')) return null
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The import throws without the native module.
  return require('expo-calendar')
}

function toPermission(response?: ExpoCalendar.PermissionResponse): CalendarPermission {
  if (!response) return 'unavailable'
  if (response.granted) return 'granted'
  return response.canAskAgain ? 'undetermined' : 'denied'
}

async function readCalendarEvents(
  calendar: ExpoCalendar.ExpoCalendar,
  range: { start: Date; end: Date },
): Promise<PhoneEvent[]> {
  const events: PhoneEvent[] = []
  // The occurrences of a series share their id and attendees, except those detached on iOS.
  const attendeesByEventId = new Map<string, PhoneAttendee[]>()
  for (const event of await listReadableEvents(calendar, range)) {
    if (event.allDay) continue
    const cachedAttendees = event.isDetached ? undefined : attendeesByEventId.get(event.id)
    const attendees = cachedAttendees ?? (await readAttendees(event, calendar))
    if (!event.isDetached) attendeesByEventId.set(event.id, attendees)
    if (attendees.some(({ isCurrentUser }) => !isCurrentUser)) {
      events.push(toPhoneEvent(event, attendees))
    }
  }
  return events
}

export function createPhoneCalendarService(): PhoneCalendarService {
  const calendarModule = loadCalendarModule()

  async function listNativeCalendars(): Promise<ExpoCalendar.ExpoCalendar[]> {
    // Without the entity type, iOS also requires the permission for reminders.
    const calendars = await calendarModule?.getCalendars(calendarModule.EntityTypes.EVENT)
    // Android returns no events of a calendar that the user has hidden.
    return calendars?.filter(({ isVisible }) => isVisible !== false) ?? []
  }

  return {
    getPermission: async () => toPermission(await calendarModule?.getCalendarPermissions()),
    requestPermission: async () => toPermission(await calendarModule?.requestCalendarPermissions()),
    listCalendars: async () => (await listNativeCalendars()).map(toPhoneCalendar),
    // Not the module's own `listEvents`, which reads every calendar when no id matches.
    async readEvents(calendarIds, range) {
      const calendars = (await listNativeCalendars()).filter(({ id }) => calendarIds.includes(id))
      const eventLists: PhoneEvent[][] = []
      // One at a time: on Android all reads share a date formatter that is not thread-safe.
      for (const calendar of calendars) eventLists.push(await readCalendarEvents(calendar, range))
      return eventLists.flat()
    },
  }
}
