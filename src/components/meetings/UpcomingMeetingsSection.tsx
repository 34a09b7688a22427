import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useRecentMeetings, useTimeContext } from '@/hooks/meetings/useMeetings'
import { hasAttendee, hasEnded } from '@/services/meetings/agenda'
import { formatMeetingStart, formatMeetingTitle } from '@/services/meetings/meetingLabels'

import { MeetingRow } from './MeetingRow'

const MAX_ROW_COUNT = 3

/** A contact's next meetings. The past ones are touches on the timeline. */
export function UpcomingMeetingsSection({ contactId }: { contactId: string }) {
  const time = useTimeContext()
  const meetings = (useRecentMeetings() ?? []).filter(
    (meeting) => hasAttendee(meeting, contactId) && !hasEnded(meeting, time.now),
  )
  if (meetings.length === 0) return null
  return (
    <Section label={meetings.length > 1 ? 'Next meetings' : 'Next meeting'}>
      <RowGroup>
        {meetings.slice(0, MAX_ROW_COUNT).map((meeting) => (
          <MeetingRow
            key={meeting.id}
            meeting={meeting}
            now={time.now}
            title={formatMeetingTitle(meeting)}
            subtitle={formatMeetingStart(meeting, time)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
