/** Converts expo-calendar's objects, whose fields differ between iOS and Android. */
import type { ExpoCalendar, ExpoCalendarAttendee, ExpoCalendarEvent } from 'expo-calendar'

import type { PhoneAttendee, PhoneEvent } from '@/types/generated'

import type { PhoneCalendar } from './phoneCalendarService'

type NativeAttendee = Partial<Pick<ExpoCalendarAttendee, 'name' | 'email' | 'url'>> & {
  isCurrentUser?: boolean
  status?: string
  type?: string
}

// iOS writes the first spelling and Android the second.
const CANCELLED_STATUSES = ['cancelled', 'canceled']
const RESOURCE_TYPES = ['room', 'resource']

/** Despite its types, expo-calendar gives null for an Android calendar's missing name or account. */
export function toPhoneCalendar(calendar: ExpoCalendar): PhoneCalendar {
  const { id, title, source, accessLevel, allowsModifications } = calendar
  return {
    id,
    title: title || 'Calendar',
    accountName: source?.name || 'This phone',
    // Only Android reports an access level.
    isOwned: accessLevel ? accessLevel === 'owner' : allowsModifications,
  }
}

/** Android marks no attendee as the user, but names each calendar's account by its address. */
function listUserEmails({ source, ownerAccount, accessLevel }: ExpoCalendar): string[] {
  const emails = accessLevel === 'owner' ? [source?.name, ownerAccount] : [source?.name]
  return emails.flatMap((email) => email?.toLowerCase() ?? [])
}

function toAttendee(attendee: NativeAttendee, userEmails: string[]): PhoneAttendee {
  // iOS has no `email`. Its `url` is a mailto: link or, on iCloud, can be an opaque path.
  const email = (attendee.email || attendee.url?.match(/^mailto:(.+)/i)?.[1])?.toLowerCase()
  return {
    name: attendee.name || undefined,
    email,
    isCurrentUser: attendee.isCurrentUser ?? userEmails.includes(email ?? ''),
    isResource: RESOURCE_TYPES.includes(attendee.type ?? ''),
    isDeclined: attendee.status === 'declined',
  }
}

/** Includes the organizer, whom Exchange leaves out of the attendees. */
export async function readAttendees(
  event: ExpoCalendarEvent,
  calendar: ExpoCalendar,
): Promise<PhoneAttendee[]> {
  const userEmails = listUserEmails(calendar)
  const attendees = (await event.getAttendees()).map((each) => toAttendee(each, userEmails))
  // Android names an organizer for every event, also one without guests.
  if (attendees.length === 0) return []

  const organizer = toAttendee(event.organizer ?? { email: event.organizerEmail }, userEmails)
  const isListed = attendees.some(({ name, email }) =>
    organizer.email ? email === organizer.email : name === organizer.name,
  )
  return isListed || !(organizer.email ?? organizer.name) ? attendees : [...attendees, organizer]
}

export function toPhoneEvent(event: ExpoCalendarEvent, attendees: PhoneAttendee[]): PhoneEvent {
  const isOccurrence = Boolean(event.recurrenceRule) || event.isDetached
  return {
    id: event.id,
    // Android has no original start; it gives a moved occurrence an id of its own.
    occurrenceStartsAt: isOccurrence
      ? new Date(event.originalStartDate ?? event.startDate).toISOString()
      : undefined,
    title: event.title ?? '',
    startsAt: new Date(event.startDate).toISOString(),
    endsAt: new Date(event.endDate).toISOString(),
    isCancelled: CANCELLED_STATUSES.includes(event.status),
    attendees,
  }
}
