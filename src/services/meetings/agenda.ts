/** Decides which meetings show at a given time. */
import { isAfter } from 'date-fns'

import type { Meeting, TimeContext } from '@/types/meetings'
import { addCalendarDays, toCalendarDate } from '@/utils/time/dates'

export function hasStarted({ startsAt }: Meeting, now: Date): boolean {
  return !isAfter(startsAt, now)
}

export function hasEnded({ endsAt }: Meeting, now: Date): boolean {
  return !isAfter(endsAt, now)
}

export function hasAttendee({ attendees }: Meeting, contactId: string): boolean {
  return attendees.some(({ id }) => id === contactId)
}

/** True until the user answers or dismisses "How did it go?", or the day after the meeting ends. */
export function needsReview(meeting: Meeting, { timezone, today }: TimeContext): boolean {
  const isRecent = toCalendarDate(meeting.endsAt, timezone) >= addCalendarDays(today, -1)
  return isRecent && !meeting.isReviewed && meeting.attendees.some((each) => !each.isArchived)
}

/** Includes a meeting that started before midnight and is still in progress. */
export function listTodaysMeetings(meetings: Meeting[], time: TimeContext): Meeting[] {
  return meetings.filter(
    (meeting) =>
      toCalendarDate(meeting.startsAt, time.timezone) === time.today ||
      (hasStarted(meeting, time.now) && !hasEnded(meeting, time.now)),
  )
}

/** Latest first. */
export function listMeetingsToReview(meetings: Meeting[], time: TimeContext): Meeting[] {
  return meetings
    .filter((meeting) => hasEnded(meeting, time.now) && needsReview(meeting, time))
    .reverse()
}

/** The meeting that a note about the contact belongs to, when the user has not named one. */
export function findMeetingForNote(
  meetings: Meeting[],
  contactId: string,
  time: TimeContext,
): Meeting | undefined {
  return meetings
    .filter((meeting) => hasAttendee(meeting, contactId) && hasStarted(meeting, time.now))
    .filter((meeting) => needsReview(meeting, time))
    .at(-1)
}
