import { useNavigation } from '@react-navigation/native'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { SIGNAL_ICONS } from '@/constants/signalKinds'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { RecordOf } from '@/types/records'
import { formatRelativeDate, toCalendarDate } from '@/utils/time/dates'

/** A signal on the timeline. Pressing it drafts a message about it. */
export function SignalTimelineRow({ signal }: { signal: RecordOf<'signals'> }) {
  const navigation = useNavigation()
  const today = useToday()
  const date = toCalendarDate(signal.detectedAt, useTimezone())
  return (
    <ListRow
      title={signal.summary}
      subtitle={formatRelativeDate(date, today)}
      leading={<IconTile icon={SIGNAL_ICONS[signal.kind]} color="signal" />}
      onPress={() =>
        navigation.navigate('Draft', { contactId: signal.contactId, signalId: signal.id })
      }
    />
  )
}
