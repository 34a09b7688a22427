import { getDay, parseISO } from 'date-fns'

import type { WeeklyReminder } from '@/services/device/reminders/reminderServices'
import { countDueFollowUps } from '@/services/followUps/dueGroups'
import type { OpenFollowUp } from '@/services/followUps/readOpenFollowUps'
import { formatCount } from '@/utils/text'
import { computeReminderTime, type ReminderTimeOptions } from '@/utils/time/computeReminderTime'
import {
  addCalendarDays,
  formatShortDate,
  getMinuteOfDay,
  toCalendarDate,
} from '@/utils/time/dates'

/** The first date on which a clock in `timezone` shows `minuteOfDay` after `now`. */
function getNextDate(now: Date, timezone: string, minuteOfDay: number): string {
  const hasPassed = getMinuteOfDay(now, timezone) >= minuteOfDay
  return addCalendarDays(toCalendarDate(now, timezone), hasPassed ? 1 : 0)
}

/**
 * Names nobody: it shows on the lock screen, and is written before the list is built. The count
 * names both of its dates, so that it stays true while the closed app cannot update it.
 */
function formatBody(openFollowUps: readonly OpenFollowUp[], date: string, today: string): string {
  const invitation = "See who's worth a hello today."
  const dueCount = countDueFollowUps(openFollowUps, date)
  if (dueCount === 0) return invitation
  const dueBy = date === today ? '' : ` by ${formatShortDate(date, today)}`
  const asOf = formatShortDate(today, today)
  return `${formatCount(dueCount, 'follow-up')} due${dueBy}, as of ${asOf}. ${invitation}`
}

/**
 * The next 7 morning reminders, each with the count of its own day. They repeat weekly, so that
 * they continue while the app stays closed.
 */
export function listWeeklyReminders(
  options: ReminderTimeOptions,
  openFollowUps: readonly OpenFollowUp[],
): WeeklyReminder[] {
  const { shortlistHour, userTimezone, deviceTimezone, now } = options
  const time = computeReminderTime(options)
  const today = toCalendarDate(now, userTimezone)
  const firstUserDate = getNextDate(now, userTimezone, shortlistHour * 60)
  const firstDeviceDate = getNextDate(now, deviceTimezone, time.hour * 60 + time.minute)
  return Array.from({ length: 7 }, (_, dayCount) => ({
    ...time,
    weekday: getDay(parseISO(addCalendarDays(firstDeviceDate, dayCount))) + 1,
    body: formatBody(openFollowUps, addCalendarDays(firstUserDate, dayCount), today),
  }))
}
