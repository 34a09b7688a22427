import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { SectionLabel } from '@/components/shared/content/SectionLabel'
import { layout, spacing } from '@/constants/theme'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useRecentMeetings, useTimeContext } from '@/hooks/meetings/useMeetings'
import { useAccount } from '@/hooks/session/useAccount'
import { useDoubleTapGuard } from '@/hooks/shared/useDoubleTapGuard'
import { hasEnded, listMeetingsToReview, listTodaysMeetings } from '@/services/meetings/agenda'
import { formatAttendees, formatMeetingTitle } from '@/services/meetings/meetingLabels'
import { markMeetingReviewed } from '@/services/meetings/meetings'
import { formatCount } from '@/utils/text'
import { formatTime } from '@/utils/time/dates'

import { MeetingRow } from './MeetingRow'
import { ReviewPromptRow } from './ReviewPromptRow'

/** More would push the first card of the shortlist off a phone's screen. */
const COLLAPSED_ROW_COUNT = 2

/** Collapsed, it shows the latest meeting to review and those that come next. */
export function TodayMeetings() {
  const account = useAccount()
  const time = useTimeContext()
  const recentMeetings = useRecentMeetings() ?? []
  const writeWithUndo = useUndoableWrite()
  const runOnce = useDoubleTapGuard()
  const [isExpanded, setIsExpanded] = useState(false)

  const meetings = listTodaysMeetings(recentMeetings, time)
  const reviews = listMeetingsToReview(recentMeetings, time)
  if (meetings.length + reviews.length === 0) return null

  const nextMeetings = meetings.filter((meeting) => !hasEnded(meeting, time.now))
  const collapsedReviews = reviews.slice(0, nextMeetings.length > 0 ? 1 : COLLAPSED_ROW_COUNT)
  const collapsedMeetings = nextMeetings.slice(0, COLLAPSED_ROW_COUNT - collapsedReviews.length)
  const collapsedRowCount = collapsedReviews.length + collapsedMeetings.length
  const isCollapsible = meetings.length + reviews.length > collapsedRowCount

  function dismissReview(meetingId: string) {
    runOnce(() => void writeWithUndo(markMeetingReviewed(account, meetingId), 'No note needed'))
  }

  return (
    <View style={styles.section}>
      <View style={[styles.header, isCollapsible && styles.headerWithButton]}>
        <SectionLabel>
          {meetings.length > 0 ? `${formatCount(meetings.length, 'meeting')} today` : 'Meetings'}
        </SectionLabel>
        {isCollapsible && (
          <Button
            label={isExpanded ? 'Show fewer' : 'Show all'}
            accessibilityLabel={isExpanded ? 'Show fewer meetings' : 'Show all meetings'}
            variant="text"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {(isExpanded || collapsedRowCount > 0) && (
        <RowGroup>
          {(isExpanded ? reviews : collapsedReviews).map((meeting) => (
            <ReviewPromptRow
              key={meeting.id}
              meeting={meeting}
              time={time}
              onDismiss={() => dismissReview(meeting.id)}
            />
          ))}
          {(isExpanded ? meetings : collapsedMeetings).map((meeting) => (
            <MeetingRow
              key={meeting.id}
              meeting={meeting}
              now={time.now}
              title={formatAttendees(meeting)}
              subtitle={`${formatTime(meeting.startsAt, time.timezone)} · ${formatMeetingTitle(meeting)}`}
            />
          ))}
        </RowGroup>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // The button's touch target extends into the gaps above and below.
  headerWithButton: { minHeight: layout.touchTarget, marginVertical: -spacing.sm },
})
