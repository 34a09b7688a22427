import CloudCheck from 'lucide-react-native/icons/cloud-check'

import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { FailedChangesSection } from '@/components/sync/FailedChangesSection'
import { PendingChangesSection } from '@/components/sync/PendingChangesSection'
import { UnsavedInputsSection } from '@/components/sync/UnsavedInputsSection'
import { useUnsavedInputs } from '@/hooks/forms/useUnsavedInputs'
import { useUnsentChanges } from '@/hooks/sync/useUnsentChanges'

function UnsentChangeList() {
  const { data: changes, error, refetch } = useUnsentChanges()
  const hasUnsavedInputs = useUnsavedInputs().length > 0
  if (error) return <ErrorState error={error} onRetry={refetch} />
  if (!changes) return <SkeletonRows rowCount={3} />

  const hasFailed = changes.failedEdits.length + changes.failedUploads.length > 0
  const hasPending = changes.pendingEdits.length + changes.pendingUploads.length > 0
  if (!hasFailed && !hasPending && !hasUnsavedInputs) {
    return (
      <EmptyState
        icon={CloudCheck}
        color="success"
        title="Everything is synced"
        message="All your changes have reached your account."
      />
    )
  }
  return (
    <>
      {hasFailed && <FailedChangesSection changes={changes} />}
      {hasPending && <PendingChangesSection changes={changes} />}
    </>
  )
}

export function UnsentChangesScreen() {
  return (
    <Screen header={<StackHeader title="Unsent changes" />}>
      <UnsavedInputsSection />
      <UnsentChangeList />
    </Screen>
  )
}
