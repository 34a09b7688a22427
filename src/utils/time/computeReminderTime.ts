import { getMinuteOfDay } from '@/utils/time/dates'

const MINUTES_PER_DAY = 24 * 60

export type ReminderTimeOptions = {
  shortlistHour: number
  userTimezone: string
  deviceTimezone: string
  now: Date
}

/** Converts the shortlist hour to the device's clock, which a daily notification follows. */
export function computeReminderTime(options: ReminderTimeOptions): {
  hour: number
  minute: number
} {
  const { shortlistHour, userTimezone, deviceTimezone, now } = options
  const offsetMinutes = getMinuteOfDay(now, deviceTimezone) - getMinuteOfDay(now, userTimezone)
  const minuteOfDay = (shortlistHour * 60 + offsetMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 }
}
