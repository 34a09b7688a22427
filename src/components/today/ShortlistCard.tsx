import { View } from 'react-native'

import { CompactCard } from '@/components/today/CompactCard'
import { LeadCard } from '@/components/today/LeadCard'
import { SwipeableCard } from '@/components/today/SwipeableCard'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { ShortlistActions } from '@/hooks/today/useShortlistActions'
import { describeEntry } from '@/services/today/describeEntry'
import type { ShortlistEntry } from '@/services/today/readShortlist'

type ShortlistCardProps = {
  entry: ShortlistEntry
  isExpanded: boolean
  actions: ShortlistActions
  onExpand: () => void
  /** A ref callback for the expanded card. */
  expandedRef?: (view: View | null) => void
  onOpenContact: () => void
}

export function ShortlistCard(props: ShortlistCardProps) {
  const { entry, isExpanded, actions, expandedRef, onExpand, onOpenContact } = props
  const description = describeEntry(entry, useToday(), useTimezone())
  return (
    <SwipeableCard
      onMarkContacted={() => actions.openLogSheet(entry)}
      onSnooze={() => actions.openSnoozeSheet(entry)}
    >
      {isExpanded ? (
        <View ref={expandedRef} collapsable={false}>
          <LeadCard
            entry={entry}
            description={description}
            actions={actions}
            onOpenContact={onOpenContact}
          />
        </View>
      ) : (
        <CompactCard entry={entry} description={description} onExpand={onExpand} />
      )}
    </SwipeableCard>
  )
}
