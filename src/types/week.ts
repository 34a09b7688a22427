import type { Contact } from './contacts'

/** The user's date and time zone, and the first date of their current week. */
export type WeekContext = { today: string; timezone: string; weekStartDate: string }

/** The part of a contact that a row of Your week shows. */
export type Person = Pick<Contact, 'id' | 'name' | 'tier'>
