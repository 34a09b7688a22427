import { addHours } from 'date-fns'

import { countDaysBetween, toCalendarDate } from './dates'

/** Returns an instant on `date` in `timezone`, at about the time of day of `instant`. */
export function moveToCalendarDate(instant: string | Date, date: string, timezone: string): Date {
  const countDaysToDate = (start: string | Date): number =>
    countDaysBetween(toCalendarDate(start, timezone), date)
  const estimate = addHours(instant, 24 * countDaysToDate(instant))
  // Near midnight, a daylight-saving change puts the estimate on an adjacent date.
  return addHours(estimate, 3 * countDaysToDate(estimate))
}
