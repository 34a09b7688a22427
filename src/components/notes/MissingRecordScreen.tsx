import type { UseQueryResult } from '@tanstack/react-query'
import SearchX from 'lucide-react-native/icons/search-x'

import { Button } from '@/components/shared/Button'
import { EmptyState } from '@/components/shared/EmptyState'
import { ErrorState } from '@/components/shared/ErrorState'
import { Screen } from '@/components/shared/Screen'
import { SkeletonRows } from '@/components/shared/Skeleton'
import { useGoBack } from '@/hooks/useGoBack'
import { useSyncStatus } from '@/hooks/useSyncStatus'

import { NoteHeader } from './NoteHeader'

type MissingRecordScreenProps = { query: UseQueryResult; title: string }

/** Shown while a note screen's record loads, and when it fails to load or does not exist. */
export function MissingRecordScreen({ query, title }: MissingRecordScreenProps) {
  const goBack = useGoBack()
  const isAwaitingSync = useSyncStatus((sync) => !sync.hasCompletedFirstSync && !sync.isOffline)

  function renderContent() {
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />
    if (query.isPending || isAwaitingSync) return <SkeletonRows rowCount={3} />
    return (
      <EmptyState
        icon={SearchX}
        title={title}
        message="It may have been deleted on another device."
      >
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </EmptyState>
    )
  }

  return <Screen header={<NoteHeader />}>{renderContent()}</Screen>
}
