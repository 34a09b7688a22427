import type { Contact } from '@/types/contacts'
import {
  type Cadence,
  countDaysOverdue,
  type DueState,
  getCadenceDays,
} from '@/utils/contacts/cadence'
import { formatCount } from '@/utils/text'
import { addCalendarDays, countDaysBetween, formatMonth, formatShortDate } from '@/utils/time/dates'

type ArchivableDueState = DueState & { isArchived?: boolean }
type LabelledContact = ArchivableDueState & Cadence & Pick<Contact, 'lastTouchAt'>

const MAX_RELATIVE_DAY_COUNT = 14
const MAX_OVERDUE_DAY_COUNT = 60

export const NEVER_TOUCHED_LABEL = 'Not contacted yet'

/** True on and after the due date, unless the contact is archived or its cadence is deferred. */
export function isContactDue(contact: ArchivableDueState, today: string): boolean {
  return !contact.isArchived && !contact.isCadenceDeferred && contact.nextDueAt <= today
}

/** True if `formatDueLabel` names the last touch instead of the number of days overdue. */
export function isLongOverdue(contact: DueState, today: string): boolean {
  return countDaysOverdue(contact, today) > MAX_OVERDUE_DAY_COUNT
}

function formatLastTouchMonth(contact: LabelledContact): string {
  if (contact.lastTouchAt === null) return NEVER_TOUCHED_LABEL
  // Unlike `lastTouchAt`, the due date is already in the user's time zone.
  const lastTouchDate = addCalendarDays(contact.nextDueAt, -getCadenceDays(contact))
  return `Last in touch ${formatMonth(lastTouchDate)}`
}

/** "1 day overdue", "Last in touch Feb 2025", "Due today", "Due in 4 days" or "No rush". */
export function formatDueLabel(contact: LabelledContact, today: string): string {
  if (contact.isArchived) return 'Archived'
  if (contact.isCadenceDeferred) return 'No rush'
  if (isLongOverdue(contact, today)) return formatLastTouchMonth(contact)
  const overdueDayCount = countDaysOverdue(contact, today)
  if (overdueDayCount > 0) return `${formatCount(overdueDayCount, 'day')} overdue`
  const dayCount = countDaysBetween(today, contact.nextDueAt)
  return dayCount === 0 ? 'Due today' : `Due in ${formatCount(dayCount, 'day')}`
}

/** The form for list rows: "4 days overdue", "Today", "in 9 days", "2 Mar" or "No rush". */
export function formatShortDueLabel(contact: LabelledContact, today: string): string {
  const dayCount = countDaysBetween(today, contact.nextDueAt)
  if (contact.isArchived || contact.isCadenceDeferred || dayCount < 0)
    return formatDueLabel(contact, today)
  if (dayCount === 0) return 'Today'
  if (dayCount > MAX_RELATIVE_DAY_COUNT) return formatShortDate(contact.nextDueAt, today)
  return `in ${formatCount(dayCount, 'day')}`
}
