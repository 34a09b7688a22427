import { StyleSheet, View } from 'react-native'

import { SectionLabel } from '@/components/shared/SectionLabel'
import { CompactCard } from '@/components/today/CompactCard'
import { LeadCard } from '@/components/today/LeadCard'
import { SwipeableCard } from '@/components/today/SwipeableCard'
import { spacing } from '@/constants/theme'
import type { ShortlistActions } from '@/hooks/useShortlistActions'
import { useToday } from '@/hooks/useToday'
import type { ShortlistEntry } from '@/services/today/readShortlist'

type OpenCardsProps = {
  entries: ShortlistEntry[]
  expandedEntry: ShortlistEntry
  actions: ShortlistActions
  onExpand: (entry: ShortlistEntry) => void
  onOpenContact: (contactId: string) => void
}

export function OpenCards({ entries, expandedEntry, actions, ...handlers }: OpenCardsProps) {
  const today = useToday()
  return entries.map((entry, index) => (
    <View key={entry.item.id} style={styles.item}>
      {entries[index - 1] === expandedEntry && (
        <View style={styles.label}>
          <SectionLabel>Up next</SectionLabel>
        </View>
      )}
      <SwipeableCard
        onMarkContacted={() => actions.openLogSheet(entry)}
        onSnooze={() => actions.openSnoozeSheet(entry)}
      >
        {entry === expandedEntry ? (
          <LeadCard
            entry={entry}
            today={today}
            actions={actions}
            onOpenContact={() => handlers.onOpenContact(entry.contact.id)}
          />
        ) : (
          <CompactCard entry={entry} today={today} onExpand={() => handlers.onExpand(entry)} />
        )}
      </SwipeableCard>
    </View>
  ))
}

const styles = StyleSheet.create({
  item: { gap: 10 },
  label: { marginTop: spacing.xs },
})
