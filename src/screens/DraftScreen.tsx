import UserX from 'lucide-react-native/icons/user-x'

import { DraftComposer } from '@/components/drafts/DraftComposer'
import { DraftEditorSkeleton } from '@/components/drafts/DraftEditorCard'
import { Button } from '@/components/shared/Button'
import { EmptyState } from '@/components/shared/EmptyState'
import { ErrorState } from '@/components/shared/ErrorState'
import { Screen } from '@/components/shared/Screen'
import { StackHeader } from '@/components/shared/StackHeader'
import { useDraftSources } from '@/hooks/useDraftSources'
import { useGoBack } from '@/hooks/useGoBack'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import type { RootScreenProps } from '@/navigation/types'

export function DraftScreen({ route }: RootScreenProps<'Draft'>) {
  const { contactId, signalId } = route.params
  const sources = useDraftSources(contactId, signalId)
  const hasSynced = useSyncStatus((status) => status.hasCompletedFirstSync)
  const goBack = useGoBack()

  if (sources.data) return <DraftComposer key={`${contactId}/${signalId}`} {...sources.data} />

  function renderState() {
    if (sources.isError) return <ErrorState error={sources.error} onRetry={sources.refetch} />
    if (sources.isPending || !hasSynced) return <DraftEditorSkeleton />
    return (
      <EmptyState icon={UserX} title="Contact not found" message="They may have been deleted.">
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </EmptyState>
    )
  }

  return <Screen header={<StackHeader title="Draft" />}>{renderState()}</Screen>
}
