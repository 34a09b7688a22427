import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar'

type TimeRange = { start: Date; end: Date }

const MIN_RANGE_MS = 60 * 60 * 1000
// What RecurrenceRule.kt throws for a rule that Android accepts, such as "FREQ=WEEKLY;".
const RULE_ERROR_PATTERN = /IndexOutOfBoundsException|NumberFormatException/

/**
 * On Android, one recurrence rule that expo-calendar cannot parse fails every range that holds an
 * occurrence. Halving such a range loses only the events within an hour of those occurrences.
 */
export async function listReadableEvents(
  calendar: ExpoCalendar,
  { start, end }: TimeRange,
): Promise<ExpoCalendarEvent[]> {
  try {
    return await calendar.listEvents(start, end)
  } catch (error) {
    // After any other failure, a partial list would cancel the meetings that it lacks.
    if (!RULE_ERROR_PATTERN.test(String(error))) throw error
  }
  if (end.getTime() - start.getTime() <= MIN_RANGE_MS) return []
  const middle = new Date((start.getTime() + end.getTime()) / 2)
  const events = [
    ...(await listReadableEvents(calendar, { start, end: middle })),
    ...(await listReadableEvents(calendar, { start: middle, end })),
  ]
  // An event that spans `middle` is in both halves.
  return [...new Map(events.map((event) => [`${event.id} ${event.startDate}`, event])).values()]
}
