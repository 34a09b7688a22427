import { useNavigation } from '@react-navigation/native'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { Pill } from '@/components/shared/content/Pill'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { hasEnded } from '@/services/meetings/agenda'
import { formatCountdown } from '@/services/meetings/meetingLabels'
import type { Meeting } from '@/types/meetings'

type MeetingRowProps = { meeting: Meeting; now: Date; title: string; subtitle: string }

/** Opens the meeting's brief. */
export function MeetingRow({ meeting, now, title, subtitle }: MeetingRowProps) {
  const navigation = useNavigation()
  const { isCompact } = useBreakpoint()
  const countdown = formatCountdown(meeting, now)
  const icon = hasEnded(meeting, now) ? (
    <IconTile icon={CalendarCheck} color="textSecondary" />
  ) : (
    <IconTile icon={CalendarClock} color="success" />
  )
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      numberOfLines={1}
      leading={!isCompact && icon}
      trailing={countdown ? <Pill label={countdown} color="success" /> : undefined}
      hasChevron={!countdown}
      onPress={() => navigation.navigate('MeetingBrief', { meetingId: meeting.id })}
    />
  )
}
