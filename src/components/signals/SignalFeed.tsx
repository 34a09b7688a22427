import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { SectionLabel } from '@/components/shared/content/SectionLabel'
import { SelectableSignalRow } from '@/components/signals/SelectableSignalRow'
import { layout, spacing } from '@/constants/theme'
import { useTabListRef } from '@/hooks/navigation/useTabListRef'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import { useSignalActions } from '@/hooks/signals/useSignalActions'
import type { SignalFilters } from '@/services/signals/signals'
import type { SignalWithContact } from '@/types/signals'

import { SignalCard } from './SignalCard'

type FeedItem = SignalWithContact | 'New' | 'Earlier'

type SignalFeedProps = {
  signals: readonly SignalWithContact[]
  header: ReactElement
  filters: SignalFilters
  /** Shown when no signal passes `filters`. */
  emptyState: ReactElement
  /** The ticked signals, or null outside selection mode. */
  checkedIds: ReadonlySet<string> | null
  onToggle: (signalId: string) => void
  /** The signal whose contact the detail pane shows. */
  selectedId?: string
  /** Without it, pressing a card opens its draft. */
  onSelect?: (signal: SignalWithContact) => void
  onEndReached: () => void
}

function buildFeedItems(signals: readonly SignalWithContact[]): FeedItem[] {
  const unreadSignals = signals.filter((signal) => !signal.read)
  const readSignals = signals.filter((signal) => signal.read)
  return [
    ...(unreadSignals.length > 0 ? ['New' as const, ...unreadSignals] : []),
    ...(readSignals.length > 0 ? ['Earlier' as const, ...readSignals] : []),
  ]
}

export function SignalFeed(props: SignalFeedProps) {
  const { signals, filters, checkedIds, selectedId, onSelect } = props
  const { openDraft, dismissSignal, markAllRead } = useSignalActions()
  const padding = useScreenPadding()
  const listRef = useTabListRef<FeedItem>()

  function renderItem({ item }: { item: FeedItem }) {
    if (typeof item === 'string') {
      return (
        <View style={styles.section}>
          <SectionLabel>{item}</SectionLabel>
          {item === 'New' && !checkedIds && (
            <Button label="Mark all read" variant="quiet" onPress={() => markAllRead(filters)} />
          )}
        </View>
      )
    }
    return (
      <View style={styles.card}>
        {checkedIds ? (
          <SelectableSignalRow
            signal={item}
            isChecked={checkedIds.has(item.id)}
            onToggle={() => props.onToggle(item.id)}
          />
        ) : (
          <SignalCard
            signal={item}
            isSelected={item.id === selectedId}
            onPress={() => (onSelect ?? openDraft)(item)}
            onDraft={() => openDraft(item)}
            onDismiss={() => dismissSignal(item)}
          />
        )}
      </View>
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={buildFeedItems(signals)}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      // A card that moves to Earlier must not take the scroll position with it.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.emptyState}
      onEndReached={props.onEndReached}
      contentContainerStyle={padding}
    />
  )
}

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: layout.touchTarget,
  },
  card: { paddingBottom: spacing.sm },
})
