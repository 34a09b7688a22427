import { useNavigation } from '@react-navigation/native'
import Cake from 'lucide-react-native/icons/cake'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import ListChecks from 'lucide-react-native/icons/list-checks'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { formatAttendees, formatMeetingTitle } from '@/services/meetings/meetingLabels'
import type { AgendaEntry } from '@/services/week/weekAhead'
import { formatUpcomingDay } from '@/services/week/weekLabels'
import type { WeekContext } from '@/types/week'
import { formatTime } from '@/utils/time/dates'

import { PersonRow } from './PersonRow'

export function AgendaRow({ entry, context }: { entry: AgendaEntry; context: WeekContext }) {
  const navigation = useNavigation()
  const day = formatUpcomingDay(entry.date, context.today)

  if (entry.kind === 'meeting') {
    const { meeting } = entry
    const time = formatTime(meeting.startsAt, context.timezone)
    return (
      <ListRow
        title={formatAttendees(meeting)}
        subtitle={`${day}, ${time} · ${formatMeetingTitle(meeting)}`}
        numberOfLines={2}
        leading={<IconTile icon={CalendarClock} color="success" />}
        onPress={() => navigation.navigate('MeetingBrief', { meetingId: meeting.id })}
      />
    )
  }
  if (entry.kind === 'birthday') {
    return (
      <PersonRow
        person={entry.person}
        subtitle={`${day} · Birthday`}
        leading={<IconTile icon={Cake} color="signal" />}
      />
    )
  }
  return (
    <PersonRow
      person={entry.person}
      subtitle={`${day} · ${entry.owner === 'contact' ? 'Waiting on them: ' : ''}${entry.text}`}
      leading={<IconTile icon={ListChecks} color="accentText" />}
    />
  )
}
