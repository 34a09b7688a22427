import { type Day, parseISO, startOfWeek } from 'date-fns'

import { formatIsoDate, toCalendarDate } from './dates'

export const DAYS_PER_WEEK = 7

const MONDAY = 1

// The regions of Unicode CLDR 48 whose week does not start on Monday. Hermes has no `weekInfo`.
const REGIONS_BY_FIRST_WEEKDAY: [Day, string][] = [
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
  [0, 'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH'],
  [0, 'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'],
]

/** Returns the first date of the week that holds `date`. `region` is an ISO 3166 code. */
export function getWeekStartDate(date: string, region: string): string {
  const [weekStartsOn = MONDAY] =
    REGIONS_BY_FIRST_WEEKDAY.find(([, regions]) => regions.split(' ').includes(region)) ?? []
  return formatIsoDate(startOfWeek(parseISO(date), { weekStartsOn }))
}

/** Every UTC offset is a multiple of this. */
const QUARTER_HOUR_MS = 15 * 60_000
const QUARTER_HOURS_PER_DAY = 96

/**
 * Returns the first instant of `date` in `timezone`. It bisects instead of applying an offset,
 * because daylight saving skips or repeats midnight in some time zones.
 */
export function findStartOfDay(date: string, timezone: string): string {
  const utcStartIndex = Date.parse(date) / QUARTER_HOUR_MS
  let beforeIndex = utcStartIndex - QUARTER_HOURS_PER_DAY
  let startIndex = utcStartIndex + QUARTER_HOURS_PER_DAY
  while (startIndex - beforeIndex > 1) {
    const middleIndex = Math.floor((beforeIndex + startIndex) / 2)
    if (toCalendarDate(middleIndex * QUARTER_HOUR_MS, timezone) < date) beforeIndex = middleIndex
    else startIndex = middleIndex
  }
  return new Date(startIndex * QUARTER_HOUR_MS).toISOString()
}
