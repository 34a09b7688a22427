import type { UseQueryResult } from '@tanstack/react-query'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Sun from 'lucide-react-native/icons/sun'

import { FirstContactButtons } from '@/components/contacts/FirstContactButtons'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { TodaySkeleton } from '@/components/today/TodaySkeleton'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { useCandidateStatus } from '@/hooks/today/useShortlist'

/** Says why Today has no cards: the list is loading, unreachable, waiting on an import, or empty. */
export function NoShortlist({ refresh }: { refresh: UseQueryResult }) {
  const candidateStatus = useCandidateStatus()
  const isOffline = useSyncStatus((status) => status.isOffline)
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync)
  const syncError = useSyncStatus((status) => status.error)
  const isAccountEmpty = hasCompletedFirstSync && candidateStatus?.contactCount === 0

  if (candidateStatus?.isImporting) {
    return (
      <EmptyState
        icon={Hourglass}
        title="Bringing your people in"
        message="Your list appears here as soon as the import finishes."
      />
    )
  }
  if (!isAccountEmpty && !refresh.isSuccess) {
    if (isOffline) {
      return (
        <EmptyState
          icon={CloudOff}
          color="tierWarm"
          title="Your list needs a connection"
          message="It will load by itself when you're back online."
        />
      )
    }
    const error = refresh.error ?? syncError
    if (!error) return <TodaySkeleton />
    return (
      <ErrorState
        title="Couldn't load your list"
        error={error}
        onRetry={() => void refresh.refetch()}
      />
    )
  }

  return (
    <EmptyState
      icon={Sun}
      title="Nobody due today"
      message="Add the people you want to stay close to, and we'll tell you when to reach out."
    >
      <FirstContactButtons />
    </EmptyState>
  )
}
