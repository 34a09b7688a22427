import type { Contact } from '@/types/contacts'
import type { RecordOf } from '@/types/records'

export type Attendee = Pick<Contact, 'id' | 'name' | 'tier' | 'isArchived'>

/** `attendees` are the meeting's contacts on this device, by name, with archived ones last. */
export type Meeting = RecordOf<'meetings'> & { attendees: [Attendee, ...Attendee[]] }

export type ContactSuggestion = RecordOf<'contactSuggestions'>

/** The current time, and the user's time zone and date. */
export type TimeContext = { now: Date; timezone: string; today: string }
