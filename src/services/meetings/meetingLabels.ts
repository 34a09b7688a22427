import { differenceInMinutes } from 'date-fns'

import type { Meeting, TimeContext } from '@/types/meetings'
import { formatNames } from '@/utils/text'
import {
  countDaysBetween,
  formatRelativeDate,
  formatTime,
  formatWeekdayDate,
  toCalendarDate,
} from '@/utils/time/dates'

import { hasEnded, hasStarted } from './agenda'

const COUNTDOWN_MINUTE_COUNT = 60

export function formatMeetingTitle({ title }: Pick<Meeting, 'title'>): string {
  return title || 'Meeting'
}

export function formatAttendees({ attendees }: Meeting): string {
  return formatNames(attendees.map(({ name }) => name))
}

/** "Yesterday", "Today", "Tomorrow" or "Fri 15 Jan". */
export function formatMeetingDate({ startsAt }: Meeting, { timezone, today }: TimeContext): string {
  const date = toCalendarDate(startsAt, timezone)
  const isAdjacent = Math.abs(countDaysBetween(today, date)) <= 1
  return isAdjacent ? formatRelativeDate(date, today) : formatWeekdayDate(date, today)
}

/** "Tomorrow, 2:30 pm". */
export function formatMeetingStart(meeting: Meeting, time: TimeContext): string {
  return `${formatMeetingDate(meeting, time)}, ${formatTime(meeting.startsAt, time.timezone)}`
}

/** "Now" or "In 20 min", and null for a meeting that is over or more than an hour away. */
export function formatCountdown(meeting: Meeting, now: Date): string | null {
  if (hasStarted(meeting, now)) return hasEnded(meeting, now) ? null : 'Now'
  const minuteCount = differenceInMinutes(meeting.startsAt, now, { roundingMethod: 'ceil' })
  return minuteCount < COUNTDOWN_MINUTE_COUNT ? `In ${minuteCount} min` : null
}
