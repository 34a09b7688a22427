import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ContactDetailPane } from '@/components/contacts/ContactDetailPane'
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
import { spacing } from '@/constants/theme'
import { useUser } from '@/hooks/settings/useUser'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useNetworkDataAge } from '@/hooks/signals/useNetworkDataAge'
import { useSignals } from '@/hooks/signals/useSignals'
import { useUnreadSignalCount } from '@/hooks/signals/useUnreadSignalCount'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'

const PAGE_SIZE = 100

export function SignalsScreen() {
  const { isSplit } = useBreakpoint()
  const isLocked = useUser()?.plan === 'free'
  const hasSynced = useSyncStatus((status) => status.hasCompletedFirstSync)
  const unreadCount = useUnreadSignalCount()
  const dataAgeDays = useNetworkDataAge()
  const [limit, setLimit] = useState(PAGE_SIZE)
  const [selectedId, setSelectedId] = useState<string>()
  const { data: signals, error, refetch } = useSignals(limit)

  function renderState() {
    if (isLocked) return <LockedSignals />
    if (error) return <ErrorState error={error} onRetry={refetch} />
    if (!signals || !hasSynced || dataAgeDays === undefined) return <SkeletonRows rowCount={4} />
    return (
      <>
        {dataAgeDays !== null && <NetworkDataNotice ageDays={dataAgeDays} />}
        <NoSignals hasNetworkData={dataAgeDays !== null} />
      </>
    )
  }

  if (isLocked || !signals?.length) {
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
      <ScreenTitle title="Signals" detail={unreadCount > 0 ? `${unreadCount} new` : 'All read'} />
      {dataAgeDays !== undefined && <NetworkDataNotice ageDays={dataAgeDays} />}
    </View>
  )

  return (
    <SplitView
      list={
        <Screen header={<TabHeader />} isScrollable={false}>
          <SignalFeed
            signals={signals}
            header={header}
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
