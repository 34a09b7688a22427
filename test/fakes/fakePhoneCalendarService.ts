import type {
  CalendarPermission,
  PhoneCalendar,
  PhoneCalendarService,
} from '@/services/device/phoneCalendar/phoneCalendarService'
import type { PhoneEvent } from '@/types/generated'

type FakeCalendarState = {
  permission: CalendarPermission
  /** The user's answer to the system prompt. */
  promptResult: CalendarPermission
  calendars: (PhoneCalendar & { events: PhoneEvent[] })[]
}

export function createFakePhoneCalendarService(
  initialState: Partial<FakeCalendarState> = {},
): PhoneCalendarService & FakeCalendarState {
  const service: PhoneCalendarService & FakeCalendarState = {
    permission: 'undetermined',
    promptResult: 'granted',
    calendars: [],
    ...initialState,
    getPermission: async () => service.permission,
    async requestPermission() {
      if (service.permission === 'undetermined') service.permission = service.promptResult
      return service.permission
    },
    listCalendars: async () => service.calendars,
    readEvents: async (calendarIds, { start, end }) =>
      service.calendars
        .filter(({ id }) => calendarIds.includes(id))
        .flatMap(({ events }) => events)
        .filter(({ startsAt, endsAt }) => new Date(endsAt) >= start && new Date(startsAt) <= end),
  }
  return service
}
