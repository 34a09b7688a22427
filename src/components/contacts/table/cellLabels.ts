import type { ContactSummary } from '@/services/contacts/listContacts'
import { formatShortDueLabel, isLongOverdue } from '@/utils/contacts/dueLabels'
import { formatMonth, formatRelativeDate, toCalendarDate } from '@/utils/time/dates'

/** "Boston, MA" for "Boston, MA, United States". */
export function formatShortLocation({ location }: ContactSummary): string | null {
  return location && location.split(',').slice(0, 2).join(',')
}

/** "Yesterday", "2 Jan 2025", or null if the contact has no touch. */
export function formatLastTouch(
  { lastTouchAt }: ContactSummary,
  today: string,
  timezone: string,
): string | null {
  return lastTouchAt && formatRelativeDate(toCalendarDate(lastTouchAt, timezone), today)
}

/** Long overdue reads "Since Feb 2025", because the last touch has a column of its own. */
export function formatNextDue(contact: ContactSummary, today: string): string {
  return !contact.isArchived && isLongOverdue(contact, today)
    ? `Since ${formatMonth(contact.nextDueAt)}`
    : formatShortDueLabel(contact, today)
}
