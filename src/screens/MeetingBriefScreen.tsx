import CalendarX from 'lucide-react-native/icons/calendar-x'
import { useState } from 'react'

import { AttendeeBrief } from '@/components/meetings/AttendeeBrief'
import { Button } from '@/components/shared/buttons/Button'
import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { Pill } from '@/components/shared/content/Pill'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { MissingRecordState } from '@/components/shared/feedback/MissingRecordState'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useTimeContext } from '@/hooks/meetings/useMeetings'
import { useOpenTab } from '@/hooks/navigation/useOpenTab'
import { hasStarted } from '@/services/meetings/agenda'
import {
  formatCountdown,
  formatMeetingStart,
  formatMeetingTitle,
} from '@/services/meetings/meetingLabels'
import { buildMeetingQuery } from '@/services/meetings/meetings'
import type { RootScreenProps } from '@/types/navigation'
import { formatTime } from '@/utils/time/dates'

export function MeetingBriefScreen({ navigation, route }: RootScreenProps<'MeetingBrief'>) {
  const { meetingId } = route.params
  const time = useTimeContext()
  const openTab = useOpenTab()
  const query = useLocalQuery(buildMeetingQuery(meetingId))
  const [selectedContactId, setSelectedContactId] = useState<string>()
  const meeting = query.data

  if (!meeting) {
    return (
      <Screen header={<StackHeader title="Brief" />}>
        <MissingRecordState query={query}>
          <EmptyState
            icon={CalendarX}
            title="This meeting is gone"
            message="It was cancelled, or is no longer in your calendar."
          >
            <Button label="Back to Today" onPress={() => openTab('Today')} />
          </EmptyState>
        </MissingRecordState>
      </Screen>
    )
  }

  const { attendees } = meeting
  const contactId = (attendees.find(({ id }) => id === selectedContactId) ?? attendees[0]).id
  const countdown = formatCountdown(meeting, time.now)
  return (
    <Screen
      header={
        <StackHeader
          title="Brief"
          actions={countdown && <Pill label={countdown} color="success" />}
        />
      }
      footer={
        hasStarted(meeting, time.now) && (
          <Button
            label="Record note"
            hasArrow
            onPress={() => navigation.navigate('RecordNote', { contactId, meetingId })}
          />
        )
      }
    >
      <ScreenTitle
        title={formatMeetingTitle(meeting)}
        description={`${formatMeetingStart(meeting, time)} to ${formatTime(meeting.endsAt, time.timezone)}`}
      />
      {attendees.length > 1 && (
        <ChipRow>
          {attendees.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === contactId}
              onPress={() => setSelectedContactId(id)}
            />
          ))}
        </ChipRow>
      )}
      <AttendeeBrief key={contactId} contactId={contactId} meeting={meeting} time={time} />
    </Screen>
  )
}
