import UserX from 'lucide-react-native/icons/user-x'

import { Button } from '@/components/shared/Button'
import { EmptyState } from '@/components/shared/EmptyState'
import { ErrorState } from '@/components/shared/ErrorState'
import { SkeletonRows } from '@/components/shared/Skeleton'
import { useAccount } from '@/hooks/useAccount'
import { useOpenTab } from '@/hooks/useOpenTab'
import { useSyncStatus } from '@/hooks/useSyncStatus'

type MissingContactStateProps = {
  query: { isPending: boolean; error: Error | null; refetch: () => unknown }
}

/** Says why `query` has no contact: it is loading, it failed, or the contact is gone. */
export function MissingContactState({ query }: MissingContactStateProps) {
  const { sync } = useAccount()
  const openTab = useOpenTab()
  const { hasCompletedFirstSync, error: syncError } = useSyncStatus()

  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />
  if (!hasCompletedFirstSync && syncError) {
    return <ErrorState error={syncError} onRetry={sync.requestSync} />
  }
  if (query.isPending || !hasCompletedFirstSync) return <SkeletonRows rowCount={4} />
  return (
    <EmptyState
      icon={UserX}
      title="This contact is gone"
      message="They were deleted, merged with someone else or put on hold."
    >
      <Button label="See all contacts" variant="secondary" onPress={() => openTab('Contacts')} />
    </EmptyState>
  )
}
