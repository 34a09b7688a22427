import { useNavigation } from '@react-navigation/native'
import Mic from 'lucide-react-native/icons/mic'
import X from 'lucide-react-native/icons/x'

import { IconButton } from '@/components/shared/buttons/IconButton'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { formatAttendees, formatMeetingDate } from '@/services/meetings/meetingLabels'
import type { Meeting, TimeContext } from '@/types/meetings'
import { formatTime, toCalendarDate } from '@/utils/time/dates'

type ReviewPromptRowProps = { meeting: Meeting; time: TimeContext; onDismiss: () => void }

export function ReviewPromptRow({ meeting, time, onDismiss }: ReviewPromptRowProps) {
  const navigation = useNavigation()
  const { id: meetingId, startsAt, attendees } = meeting
  const names = formatAttendees(meeting)
  const isToday = toCalendarDate(startsAt, time.timezone) === time.today
  const startLabel = isToday
    ? formatTime(startsAt, time.timezone)
    : formatMeetingDate(meeting, time)
  return (
    <ListRow
      title="How did it go?"
      subtitle={`${names} · ${startLabel}`}
      numberOfLines={1}
      accessibilityLabel={`How did it go with ${names}? Record a note`}
      leading={<IconTile icon={Mic} color="accentText" />}
      onPress={() => navigation.navigate('RecordNote', { contactId: attendees[0].id, meetingId })}
      actions={
        <IconButton icon={X} label={`No note about ${names}`} variant="plain" onPress={onDismiss} />
      }
    />
  )
}
