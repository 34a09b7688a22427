import type { PhoneCalendarService } from './phoneCalendarService'

/** Desktop browsers have no access to a calendar. */
export function createPhoneCalendarService(): PhoneCalendarService {
  return {
    getPermission: async () => 'unavailable',
    requestPermission: async () => 'unavailable',
    listCalendars: async () => [],
    readEvents: async () => [],
  }
}
