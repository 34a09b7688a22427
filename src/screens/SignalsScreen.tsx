import Radio from 'lucide-react-native/icons/radio'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ContactDetailPane } from '@/components/contacts/ContactDetailPane'
import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { SplitView } from '@/components/shared/layout/SplitView'
import { TabHeader } from '@/components/shared/layout/TabHeader'
import { LockedSignals } from '@/components/signals/LockedSignals'
import { NetworkDataNotice } from '@/components/signals/NetworkDataNotice'
import { NoSignals } from '@/components/signals/NoSignals'
import { SignalFeed } from '@/components/signals/SignalFeed'
import { SignalFilterRow } from '@/components/signals/SignalFilterRow'
import { SignalSelectionBar } from '@/components/signals/SignalSelectionBar'
import { spacing } from '@/constants/theme'
import { useContactSelection } from '@/hooks/contacts/useContactSelection'
import { useAccount } from '@/hooks/session/useAccount'
import { useUser } from '@/hooks/settings/useUser'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useNetworkDataAge } from '@/hooks/signals/useNetworkDataAge'
import { useSignals } from '@/hooks/signals/useSignals'
import { useUnreadSignalCount } from '@/hooks/signals/useUnreadSignalCount'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { hasSignalFilters, NO_SIGNAL_FILTERS, type SignalFilters } from '@/services/signals/signals'

const PAGE_SIZE = 100

export function SignalsScreen() {
  const { sync } = useAccount()
  const { isSplit } = useBreakpoint()
  const isLocked = useUser()?.plan === 'free'
  const hasSynced = useSyncStatus((status) => status.hasCompletedFirstSync)
  const syncError = useSyncStatus((status) => status.error)
  const unreadCount = useUnreadSignalCount()
  const dataAgeDays = useNetworkDataAge()
  const [limit, setLimit] = useState(PAGE_SIZE)
  const [selectedId, setSelectedId] = useState<string>()
  const [filters, setFilters] = useState(NO_SIGNAL_FILTERS)
  const {
    selectedIds: checkedIds,
    setSelectedIds: setCheckedIds,
    toggleContact: toggleSignal,
  } = useContactSelection()
  const { data: signals, error, refetch, isPlaceholderData } = useSignals(filters, limit)

  function changeFilters(nextFilters: SignalFilters) {
    setFilters(nextFilters)
    // A ticked signal that the new filters hide must not be dismissed unseen.
    if (checkedIds) setCheckedIds(new Set())
  }

  function renderState() {
    if (isLocked) return <LockedSignals />
    if (error) return <ErrorState error={error} onRetry={refetch} />
    if (!hasSynced && syncError) return <ErrorState error={syncError} onRetry={sync.requestSync} />
    if (!signals || !hasSynced || dataAgeDays === undefined) return <SkeletonRows rowCount={4} />
    return (
      <>
        {dataAgeDays !== null && <NetworkDataNotice ageDays={dataAgeDays} />}
        <NoSignals hasNetworkData={dataAgeDays !== null} />
      </>
    )
  }

  const isFeedEmpty = signals?.length === 0 && !hasSignalFilters(filters) && !isPlaceholderData
  if (isLocked || !signals || isFeedEmpty) {
    return (
      <Screen header={<TabHeader />}>
        <ScreenTitle title="Signals" />
        {renderState()}
      </Screen>
    )
  }

  const selected = isSplit ? (signals.find(({ id }) => id === selectedId) ?? signals[0]) : undefined
  const header = (
    <View style={styles.header}>
      <ScreenTitle
        title="Signals"
        detail={unreadCount > 0 ? `${unreadCount} new` : 'All read'}
        actions={
          !checkedIds &&
          signals.length > 0 && (
            <Button label="Select" variant="secondary" onPress={() => setCheckedIds(new Set())} />
          )
        }
      />
      {dataAgeDays !== undefined && <NetworkDataNotice ageDays={dataAgeDays} />}
      <SignalFilterRow filters={filters} onChange={changeFilters} />
    </View>
  )
  const emptyState = (
    <EmptyState icon={Radio} color="signal" title="No signals match">
      <Button
        label="Clear filters"
        variant="secondary"
        onPress={() => changeFilters(NO_SIGNAL_FILTERS)}
      />
    </EmptyState>
  )

  return (
    <SplitView
      list={
        <Screen
          header={
            checkedIds ? (
              <SignalSelectionBar
                selectedIds={checkedIds}
                filters={filters}
                onChange={setCheckedIds}
              />
            ) : (
              <TabHeader />
            )
          }
          isScrollable={false}
        >
          <SignalFeed
            signals={signals}
            filters={filters}
            header={header}
            emptyState={emptyState}
            checkedIds={checkedIds}
            onToggle={toggleSignal}
            selectedId={selected?.id}
            onSelect={isSplit ? ({ id }) => setSelectedId(id) : undefined}
            onEndReached={() => setLimit(Math.max(limit, signals.length + PAGE_SIZE))}
          />
        </Screen>
      }
      detail={
        selected && <ContactDetailPane key={selected.contactId} contactId={selected.contactId} />
      }
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
})
