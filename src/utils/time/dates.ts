import { addDays, format, formatISO, parseISO } from 'date-fns'
import { millisecondsInDay } from 'date-fns/constants'

// A calendar date is a `YYYY-MM-DD` string with no time zone; an instant is an ISO 8601 timestamp.

const formatsByTimezone = new Map<string, Intl.DateTimeFormat>()

/** False for a time zone that is newer than this device's time zone data. */
export function isTimezoneSupported(timezone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: timezone })
    return true
  } catch {
    return false
  }
}

/** Returns the month, day, year, hour and minute of `instant` in `timezone`. */
function getWallClockParts(instant: string | number | Date, timezone: string): string[] {
  const wallClockFormat =
    formatsByTimezone.get(timezone) ??
    new Intl.DateTimeFormat('en-US', {
      // Another device can choose a zone that this one lacks, which would fail every screen.
      timeZone: isTimezoneSupported(timezone) ? timezone : undefined,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    })
  formatsByTimezone.set(timezone, wallClockFormat)
  return wallClockFormat.format(new Date(instant)).split(/\D+/)
}

/** Returns the calendar date on which `instant` falls in `timezone`. */
export function toCalendarDate(instant: string | number | Date, timezone: string): string {
  const [month, day, year] = getWallClockParts(instant, timezone)
  return `${year}-${month}-${day}`
}

/** Returns the minutes since midnight that a clock in `timezone` shows at `instant`. */
export function getMinuteOfDay(instant: Date, timezone: string): number {
  const [hour, minute] = getWallClockParts(instant, timezone).slice(3)
  return Number(hour) * 60 + Number(minute)
}

/** Returns the calendar date of `date` in the device's time zone, as date pickers report it. */
export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' })
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount))
}

/** Positive when `endDate` is after `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  // A date without a time parses as midnight in UTC, whose days are equally long.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay
}

function formatDate(date: string, pattern: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4)
  return format(parseISO(date), isSameYear ? pattern : `${pattern} yyyy`)
}

/** "2 Jan", with the year if it is not the year of `today`. */
export function formatShortDate(date: string, today: string): string {
  return formatDate(date, 'd MMM', today)
}

/** "Fri 15 Jan", with the year if it is not the year of `today`. */
export function formatWeekdayDate(date: string, today: string): string {
  return formatDate(date, 'EEE d MMM', today)
}

/** "Friday 15 January", with the year if it is not the year of `today`. */
export function formatLongDate(date: string, today: string): string {
  return formatDate(date, 'EEEE d MMMM', today)
}

/** "Feb 2025". */
export function formatMonth(date: string): string {
  return format(parseISO(date), 'MMM yyyy')
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }

/** "Yesterday", "Today", "Tomorrow", or else the short date. */
export function formatRelativeDate(date: string, today: string): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatShortDate(date, today)
}

/** "8 am" for 8, "12 pm" for 12. */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`
}

/** "2:30 pm", or "2 pm" on the hour, as a clock in `timezone` shows `instant`. */
export function formatTime(instant: string, timezone: string): string {
  const [hour, minute] = getWallClockParts(instant, timezone).slice(3)
  const hourLabel = formatHour(Number(hour))
  return minute === '00' ? hourLabel : hourLabel.replace(' ', `:${minute} `)
}
