import { View } from 'react-native'

import { CompactCard } from '@/components/today/CompactCard'
import { LeadCard } from '@/components/today/LeadCard'
import { SwipeableCard } from '@/components/today/SwipeableCard'
import { useToday } from '@/hooks/shared/useToday'
import type { ShortlistActions } from '@/hooks/today/useShortlistActions'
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
  const today = useToday()
  return (
    <SwipeableCard
      onMarkContacted={() => actions.openLogSheet(entry)}
      onSnooze={() => actions.openSnoozeSheet(entry)}
    >
      {isExpanded ? (
        <View ref={expandedRef} collapsable={false}>
          <LeadCard entry={entry} today={today} actions={actions} onOpenContact={onOpenContact} />
        </View>
      ) : (
        <CompactCard entry={entry} today={today} onExpand={onExpand} />
      )}
    </SwipeableCard>
  )
}
