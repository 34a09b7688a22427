import { addMinutes, startOfMinute } from 'date-fns'

import type { DatedReminder } from '@/services/device/reminders/reminderServices'
import type { ReminderTimeOptions } from '@/utils/time/computeReminderTime'
import { addCalendarDays, getMinuteOfDay } from '@/utils/time/dates'
import { moveToCalendarDate } from '@/utils/time/moveToCalendarDate'

function getShortlistTime(date: string, options: ReminderTimeOptions): Date {
  const { now, shortlistHour, userTimezone } = options
  const moveToHour = (instant: Date): Date =>
    addMinutes(instant, shortlistHour * 60 - getMinuteOfDay(instant, userTimezone))
  const estimate = moveToHour(moveToCalendarDate(startOfMinute(now), date, userTimezone))
  // The first move is an hour off if it crosses a daylight-saving change.
  return moveToHour(moveToCalendarDate(estimate, date, userTimezone))
}

/**
 * The morning reminders of the 7 days from `returnDate`. A repeating notification cannot have a
 * start date, so these stand in for it until the app is next opened.
 */
export function listReturnReminders(
  options: ReminderTimeOptions,
  returnDate: string,
): DatedReminder[] {
  return Array.from({ length: 7 }, (_, dayCount) => ({
    at: getShortlistTime(addCalendarDays(returnDate, dayCount), options).toISOString(),
    body: 'Welcome back. See what matters from your time away.',
  }))
}
