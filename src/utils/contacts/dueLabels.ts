import { formatCount } from '@/utils/text'
import { countDaysBetween, formatShortDate } from '@/utils/time/dates'

import { countDaysOverdue, type DueState } from './cadence'

const MAX_RELATIVE_DAY_COUNT = 14

/** True on and after the due date, unless the contact's cadence is deferred. */
export function isContactDue(contact: DueState, today: string): boolean {
  return !contact.isCadenceDeferred && contact.nextDueAt <= today
}

/** "1 day overdue", "Due today", "Due in 4 days", or "No rush" for a deferred contact. */
export function formatDueLabel(contact: DueState, today: string): string {
  if (contact.isCadenceDeferred) return 'No rush'
  const overdueDayCount = countDaysOverdue(contact, today)
  if (overdueDayCount > 0) return `${formatCount(overdueDayCount, 'day')} overdue`
  const dayCount = countDaysBetween(today, contact.nextDueAt)
  return dayCount === 0 ? 'Due today' : `Due in ${formatCount(dayCount, 'day')}`
}

/** The form for list rows: "4 days overdue", "Today", "in 9 days", "2 Mar" or "No rush". */
export function formatShortDueLabel(contact: DueState, today: string): string {
  const dayCount = countDaysBetween(today, contact.nextDueAt)
  if (contact.isCadenceDeferred || dayCount < 0) return formatDueLabel(contact, today)
  if (dayCount === 0) return 'Today'
  if (dayCount > MAX_RELATIVE_DAY_COUNT) return formatShortDate(contact.nextDueAt, today)
  return `in ${formatCount(dayCount, 'day')}`
}
