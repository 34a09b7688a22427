import { useIsFocused, useNavigation } from '@react-navigation/native'
import UserRound from 'lucide-react-native/icons/user-round'
import { View } from 'react-native'

import { IconButton } from '@/components/shared/buttons/IconButton'
import { ShortcutHints } from '@/components/shared/content/ShortcutHints'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { InterruptedSyncNotice } from '@/components/shared/feedback/InterruptedSyncNotice'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { ArchiveGroupsNotice } from '@/components/triage/ArchiveGroupsNotice'
import { LastDecision } from '@/components/triage/LastDecision'
import { SortButtons } from '@/components/triage/SortButtons'
import { SortDeck } from '@/components/triage/SortDeck'
import { SortFinished } from '@/components/triage/SortFinished'
import { useKeyboardShortcuts } from '@/hooks/shared/useKeyboardShortcuts'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import { type QuickSort, useQuickSort } from '@/hooks/triage/useQuickSort'
import { formatNumber } from '@/utils/text'

const SHORTCUT_HINTS = [
  { keys: '↑ T', label: 'Top' },
  { keys: '→ W', label: 'Warm' },
  { keys: '↓ K', label: 'Keep' },
  { keys: '← A', label: 'Archive' },
  { keys: 'Z', label: 'Undo' },
]

function useSortShortcuts({ decide, decisions, undoLastDecision }: QuickSort): void {
  const shortcuts = {
    arrowup: () => decide('top'),
    t: () => decide('top'),
    arrowright: () => decide('warm'),
    w: () => decide('warm'),
    arrowdown: () => decide('keep'),
    k: () => decide('keep'),
    arrowleft: () => decide('archive'),
    a: () => decide('archive'),
    // Without a decision, these keys are left to the snackbar's Undo.
    ...(decisions.length > 0 && { z: undoLastDecision, 'mod+z': undoLastDecision }),
  }
  useKeyboardShortcuts(useIsFocused() ? shortcuts : {})
}

export function QuickSortScreen() {
  const navigation = useNavigation()
  const padding = useScreenPadding()
  const quickSort = useQuickSort()
  const { query, decisions, decide } = quickSort
  const entry = query.data
  useSortShortcuts(quickSort)

  function renderContent() {
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />
    if (query.isPending)
      return (
        <View style={padding}>
          <SkeletonRows />
        </View>
      )
    return entry ? (
      <SortDeck entry={entry} onSwipe={decide} />
    ) : (
      <SortFinished decisions={decisions} />
    )
  }

  const header = (
    <>
      <StackHeader
        title={entry ? `Quick sort · ${formatNumber(entry.unsortedCount)} left` : 'Quick sort'}
        actions={
          entry && (
            <IconButton
              icon={UserRound}
              label="Open contact"
              onPress={() => navigation.navigate('ContactDetail', { contactId: entry.contact.id })}
            />
          )
        }
      />
      <InterruptedSyncNotice />
      {decisions.length === 0 && <ArchiveGroupsNotice />}
    </>
  )
  const footer = (entry || decisions.length > 0) && (
    <>
      <LastDecision
        decision={decisions.at(-1)}
        nextName={entry?.contact.name}
        onUndo={quickSort.undoLastDecision}
      />
      {entry && <SortButtons onPress={decide} />}
      {entry && <ShortcutHints hints={SHORTCUT_HINTS} />}
    </>
  )

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {renderContent()}
    </Screen>
  )
}
