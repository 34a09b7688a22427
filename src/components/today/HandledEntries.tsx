import CircleCheck from 'lucide-react-native/icons/circle-check'
import Undo2 from 'lucide-react-native/icons/undo-2'

import { IconButton } from '@/components/shared/buttons/IconButton'
import { Avatar } from '@/components/shared/content/Avatar'
import { Icon } from '@/components/shared/content/Icon'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useToday } from '@/hooks/shared/useToday'
import type { ShortlistEntry } from '@/services/today/readShortlist'
import { formatShortDate, formatWeekdayDate } from '@/utils/time/dates'

type HandledEntriesProps = {
  doneEntries: ShortlistEntry[]
  snoozedEntries: ShortlistEntry[]
  onOpenContact: (contactId: string) => void
  onReopen: (entry: ShortlistEntry) => void
}

export function HandledEntries(props: HandledEntriesProps) {
  const { doneEntries, snoozedEntries, onOpenContact, onReopen } = props
  const today = useToday()

  const getRowProps = ({ contact }: ShortlistEntry) => ({
    title: contact.name,
    numberOfLines: 2,
    leading: <Avatar name={contact.name} tier={contact.tier} />,
    onPress: () => onOpenContact(contact.id),
  })

  return (
    <>
      {doneEntries.length > 0 && (
        <Section label="Done">
          <RowGroup>
            {doneEntries.map((entry) => (
              <ListRow
                key={entry.item.id}
                {...getRowProps(entry)}
                subtitle={`Contacted · next on ${formatShortDate(entry.contact.nextDueAt, today)}`}
                trailing={<Icon icon={CircleCheck} size={22} color="success" />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {snoozedEntries.length > 0 && (
        <Section label="Snoozed">
          <RowGroup>
            {snoozedEntries.map((entry) => (
              <ListRow
                key={entry.item.id}
                {...getRowProps(entry)}
                subtitle={`Until ${formatWeekdayDate(entry.item.snoozedUntil ?? today, today)}`}
                actions={
                  <IconButton
                    icon={Undo2}
                    label={`Put ${entry.contact.name} back on the list`}
                    variant="plain"
                    onPress={() => onReopen(entry)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  )
}
