import FileUp from 'lucide-react-native/icons/file-up'
import Link from 'lucide-react-native/icons/link'
import Smartphone from 'lucide-react-native/icons/smartphone'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useCalendarPermission } from '@/hooks/imports/usePhoneCalendar'
import type { CalendarMethod } from '@/types/sources'

/** The ways to connect a calendar that need no password. */
export function CalendarMethodSection(props: { onSelect: (method: CalendarMethod) => void }) {
  const { permission } = useCalendarPermission()
  return (
    <Section label="Choose how">
      <RowGroup>
        {permission !== undefined && permission !== 'unavailable' && (
          <ListRow
            title="Calendars on this phone"
            subtitle="The easiest way, for any account"
            leading={<IconTile icon={Smartphone} color="accentText" />}
            hasChevron
            onPress={() => props.onSelect('phone')}
          />
        )}
        <ListRow
          title="Secret address"
          subtitle="Google, iCloud or Outlook"
          leading={<IconTile icon={Link} color="signal" />}
          hasChevron
          onPress={() => props.onSelect('address')}
        />
        <ListRow
          title="Calendar file"
          subtitle="An .ics export, read once"
          leading={<IconTile icon={FileUp} color="tierWarm" />}
          hasChevron
          onPress={() => props.onSelect('file')}
        />
      </RowGroup>
    </Section>
  )
}
