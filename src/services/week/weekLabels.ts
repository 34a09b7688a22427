import { format, parseISO } from 'date-fns'

import { TOUCH_CHANNELS } from '@/constants/touchChannels'
import type { WeekContext } from '@/types/week'
import { formatCount, joinPresent } from '@/utils/text'
import {
  addCalendarDays,
  countDaysBetween,
  formatRelativeDate,
  formatShortDate,
  formatWeekdayDate,
  toCalendarDate,
} from '@/utils/time/dates'
import { DAYS_PER_WEEK } from '@/utils/time/weeks'

import type { JudgedFollowUp } from './followUpOutcomes'
import type { ReachedPerson } from './reach'
import type { WorkSource } from './wonWork'

export function formatPersonCount(count: number): string {
  return formatCount(count, 'person', 'people')
}

/** "This week", "Last week" or "Week of 21 Dec". */
export function formatWeekName(startDate: string, { weekStartDate, today }: WeekContext): string {
  const dayCount = countDaysBetween(startDate, weekStartDate)
  if (dayCount === 0) return 'This week'
  return dayCount === DAYS_PER_WEEK ? 'Last week' : `Week of ${formatShortDate(startDate, today)}`
}

/** "11 Jan – 17 Jan". */
export function formatWeekRange(startDate: string, today: string): string {
  const endDate = addCalendarDays(startDate, DAYS_PER_WEEK - 1)
  return `${formatShortDate(startDate, today)} – ${formatShortDate(endDate, today)}`
}

/** "Call · Tue 12 Jan · 2 touches". */
export function describeReachedPerson(entry: ReachedPerson, context: WeekContext): string {
  const date = formatWeekdayDate(toCalendarDate(entry.at, context.timezone), context.today)
  const touchCount = entry.touchCount > 1 ? formatCount(entry.touchCount, 'touch', 'touches') : null
  return joinPresent([TOUCH_CHANNELS[entry.channel].label, date, touchCount], ' · ')
}

/** "Due 8 Jan · Done 11 Jan". */
export function formatFollowUpDates(followUp: JudgedFollowUp, today: string): string {
  const { dueDate, completedOn } = followUp
  return joinPresent(
    [
      dueDate && `Due ${formatShortDate(dueDate, today)}`,
      completedOn && `Done ${formatShortDate(completedOn, today)}`,
    ],
    ' · ',
  )
}

/** "2 wins", "3 wins referred" or "3 wins, 2 referred". */
export function formatSourceWinCount({ wins, referredCount }: WorkSource): string {
  const winCount = formatCount(wins.length, 'win')
  if (referredCount === 0) return winCount
  return referredCount === wins.length
    ? `${winCount} referred`
    : `${winCount}, ${referredCount} referred`
}

/** A whole percentage that is 0 only for none and 100 only for all. */
export function formatPercentage(count: number, totalCount: number): string {
  if (count === 0) return '0%'
  if (count === totalCount) return '100%'
  return `${Math.min(99, Math.max(1, Math.round((100 * count) / totalCount)))}%`
}

/** "Today", "Tomorrow" or "Friday", for a date within 6 days. */
export function formatUpcomingDay(date: string, today: string): string {
  return countDaysBetween(today, date) <= 1
    ? formatRelativeDate(date, today)
    : format(parseISO(date), 'EEEE')
}
