import { isAfter, isBefore, subDays } from 'date-fns'

import type { TimelineEntry } from '@/services/contacts/readContactBrief'
import type { Meeting, TimeContext } from '@/types/meetings'
import type { RecordOf } from '@/types/records'
import { formatRelativeDate, toCalendarDate } from '@/utils/time/dates'

const NEWS_DAY_COUNT = 90
const MAX_NEWS_COUNT = 3

/** The recent signals that the user has not dismissed, newest first. */
export function listNews(timeline: TimelineEntry[], now: Date): RecordOf<'signals'>[] {
  return timeline
    .flatMap((entry) => (entry.kind === 'signal' ? entry.signal : []))
    .filter(
      (signal) => !signal.dismissed && isAfter(signal.detectedAt, subDays(now, NEWS_DAY_COUNT)),
    )
    .slice(0, MAX_NEWS_COUNT)
}

/** Leaves out the meeting's own touch. */
export function describePreviousTouch(
  timeline: TimelineEntry[],
  { startsAt }: Meeting,
  { timezone, today }: TimeContext,
): string {
  const entry = timeline.find(({ kind, at }) => kind === 'touch' && isBefore(at, startsAt))
  if (!entry) return 'No earlier touch'
  return `Last touch: ${formatRelativeDate(toCalendarDate(entry.at, timezone), today)}`
}
