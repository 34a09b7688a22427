import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns'

// A calendar date is a `YYYY-MM-DD` string with no time zone; an instant is an ISO 8601 timestamp.

const dateFormatsByTimezone = new Map<string, Intl.DateTimeFormat>()

function getDateFormat(timezone: string): Intl.DateTimeFormat {
  const dateFormat =
    dateFormatsByTimezone.get(timezone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    })
  dateFormatsByTimezone.set(timezone, dateFormat)
  return dateFormat
}

/** Returns the calendar date on which `instant` falls in `timezone`. */
export function toCalendarDate(instant: string | number | Date, timezone: string): string {
  const [month, day, year] = getDateFormat(timezone).format(new Date(instant)).split('/')
  return `${year}-${month}-${day}`
}

/** Returns the calendar date of `date` in the device's time zone, as date pickers report it. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd')
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount))
}

/** Positive when `endDate` is after `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate))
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

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }

/** "Yesterday", "Today", "Tomorrow", or else the short date. */
export function formatRelativeDate(date: string, today: string): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatShortDate(date, today)
}

/** "8 am" for 8, "12 pm" for 12. */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`
}
