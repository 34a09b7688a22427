import CircleCheck from 'lucide-react-native/icons/circle-check'

import { Avatar } from '@/components/shared/content/Avatar'
import { Icon } from '@/components/shared/content/Icon'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useToday } from '@/hooks/shared/useToday'
import type { ShortlistEntry } from '@/services/today/readShortlist'
import { formatShortDate } from '@/utils/time/dates'

type DoneEntriesProps = { entries: ShortlistEntry[]; onOpenContact: (contactId: string) => void }

export function DoneEntries({ entries, onOpenContact }: DoneEntriesProps) {
  const today = useToday()
  if (entries.length === 0) return null

  return (
    <Section label="Done">
      <RowGroup>
        {entries.map(({ item, contact }) => (
          <ListRow
            key={item.id}
            title={contact.name}
            subtitle={
              contact.nextDueAt > today
                ? `Contacted · next on ${formatShortDate(contact.nextDueAt, today)}`
                : 'Contacted'
            }
            leading={<Avatar name={contact.name} tier={contact.tier} />}
            trailing={<Icon icon={CircleCheck} size={22} color="success" />}
            onPress={() => onOpenContact(contact.id)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
