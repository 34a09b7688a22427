import type { PhoneEvent } from '@/types/generated'

/** `unavailable` is the desktop, and a build without the native module, such as Expo Go. */
export type CalendarPermission = 'undetermined' | 'granted' | 'denied' | 'unavailable'

export type PhoneCalendar = {
  id: string
  title: string
  accountName: string
  /** False for holidays, subscriptions and calendars that other people share. */
  isOwned: boolean
}

export type PhoneCalendarService = {
  getPermission: () => Promise<CalendarPermission>
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<CalendarPermission>
  listCalendars: () => Promise<PhoneCalendar[]>
  /** Returns each occurrence in the range that has a time of day and attendees. */
  readEvents: (calendarIds: string[], range: { start: Date; end: Date }) => Promise<PhoneEvent[]>
}
