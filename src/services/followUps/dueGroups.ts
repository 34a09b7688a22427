import { addCalendarDays } from '@/utils/time/dates'
import { DAYS_PER_WEEK } from '@/utils/time/weeks'

import type { OpenFollowUp } from './readOpenFollowUps'

export type DueGroup = 'overdue' | 'thisWeek' | 'later' | 'undated'

/** `thisWeek` is the 7 days from `today`, so that a Friday still shows what Monday brings. */
export function getDueGroup(dueDate: string | null, today: string): DueGroup {
  if (dueDate === null) return 'undated'
  if (dueDate < today) return 'overdue'
  return dueDate < addCalendarDays(today, DAYS_PER_WEEK) ? 'thisWeek' : 'later'
}

/** Counts the follow-ups that are due on `date` or earlier. */
export function countDueFollowUps(openFollowUps: readonly OpenFollowUp[], date: string): number {
  return openFollowUps.filter(({ followUp: { dueDate } }) => dueDate !== null && dueDate <= date)
    .length
}
