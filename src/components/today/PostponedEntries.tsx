import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Clock from 'lucide-react-native/icons/clock'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { Avatar } from '@/components/shared/content/Avatar'
import { Icon } from '@/components/shared/content/Icon'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { useDoubleTapGuard } from '@/hooks/shared/useDoubleTapGuard'
import { useToday } from '@/hooks/shared/useToday'
import type { ShortlistEntry } from '@/services/today/readShortlist'
import { joinPresent } from '@/utils/text'
import { formatWeekdayDate } from '@/utils/time/dates'

type PostponedEntriesProps = {
  /** The skipped and snoozed entries. */
  entries: ShortlistEntry[]
  onOpenContact: (contactId: string) => void
  onReopen: (entry: ShortlistEntry) => void
}

/** "2 skipped, 1 snoozed". */
function formatSummary(entries: ShortlistEntry[]): string {
  const parts = (['skipped', 'snoozed'] as const).map((state) => {
    const entryCount = entries.filter(({ item }) => item.state === state).length
    return entryCount > 0 ? `${entryCount} ${state}` : null
  })
  return joinPresent(parts, ', ')
}

/** One collapsed row that expands into the cards that can be put back. */
export function PostponedEntries({ entries, onOpenContact, onReopen }: PostponedEntriesProps) {
  const today = useToday()
  const runOnce = useDoubleTapGuard()
  const [isExpanded, setIsExpanded] = useState(false)
  if (entries.length === 0) return null

  function renderRow(entry: ShortlistEntry) {
    const { item, contact } = entry
    return (
      <ListRow
        key={item.id}
        title={contact.name}
        subtitle={
          item.state === 'snoozed' && item.snoozedUntil
            ? `Snoozed until ${formatWeekdayDate(item.snoozedUntil, today)}`
            : 'Skipped'
        }
        leading={<Avatar name={contact.name} tier={contact.tier} />}
        onPress={() => onOpenContact(contact.id)}
        actions={
          <Button
            label="Put back"
            accessibilityLabel={`Put back ${contact.name}`}
            variant="secondary"
            onPress={() => runOnce(() => onReopen(entry))}
          />
        }
      />
    )
  }

  return (
    <RowGroup>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          title={formatSummary(entries)}
          leading={<Icon icon={Clock} color="textSecondary" />}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
        />
      </Touchable>
      {isExpanded && entries.map(renderRow)}
    </RowGroup>
  )
}
