import type { MeetingPrompt } from '@/services/device/reminders/reminderServices'
import type { Meeting } from '@/types/meetings'
import { formatTime, toCalendarDate } from '@/utils/time/dates'

import { hasEnded, needsReview } from './agenda'

/** iOS keeps 64 scheduled notifications for an app, and the morning reminder is one. */
const MAX_PROMPT_COUNT = 50

/**
 * A prompt shows on the lock screen, so it has neither names nor the meeting's title. During a
 * pause, there is none before `returnDate`.
 */
export function listMeetingPrompts(
  meetings: Meeting[],
  now: Date,
  timezone: string,
  returnDate: string | null,
): MeetingPrompt[] {
  const time = { now, timezone, today: toCalendarDate(now, timezone) }
  return meetings
    .filter((meeting) => !hasEnded(meeting, now) && needsReview(meeting, time))
    .filter(({ endsAt }) => returnDate === null || toCalendarDate(endsAt, timezone) >= returnDate)
    .slice(0, MAX_PROMPT_COUNT)
    .map(({ id, startsAt, endsAt }) => ({
      meetingId: id,
      at: endsAt,
      body: `Record a note while your ${formatTime(startsAt, timezone)} meeting is fresh.`,
    }))
}
