import CalendarCheck from 'lucide-react-native/icons/calendar-check'

import { Notice } from '@/components/shared/feedback/Notice'
import { useTimeContext } from '@/hooks/meetings/useMeetings'
import {
  formatAttendees,
  formatMeetingStart,
  formatMeetingTitle,
} from '@/services/meetings/meetingLabels'
import type { Meeting } from '@/types/meetings'

/** Names the meeting and the people that a new note will cover. */
export function NoteMeetingNotice({ meeting }: { meeting: Meeting }) {
  const startLabel = formatMeetingStart(meeting, useTimeContext())
  return (
    <Notice
      icon={CalendarCheck}
      color="success"
      text={`${formatMeetingTitle(meeting)}\n${formatAttendees(meeting)} · ${startLabel}`}
    />
  )
}
