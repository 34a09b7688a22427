import UserX from 'lucide-react-native/icons/user-x'

import { DraftComposer } from '@/components/drafts/DraftComposer'
import { DraftEditorSkeleton } from '@/components/drafts/DraftEditorCard'
import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { MissingRecordState } from '@/components/shared/feedback/MissingRecordState'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { useDraftSources } from '@/hooks/drafts/useDraftSources'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import type { RootScreenProps } from '@/types/navigation'

export function DraftScreen({ route }: RootScreenProps<'Draft'>) {
  const sources = useDraftSources(route.params)
  const goBack = useGoBack()

  if (sources.data) return <DraftComposer key={JSON.stringify(route.params)} {...sources.data} />

  return (
    <Screen header={<StackHeader title="Draft" />}>
      <MissingRecordState query={sources} skeleton={<DraftEditorSkeleton />}>
        <EmptyState icon={UserX} title="Contact not found" message="They may have been deleted.">
          <Button label="Go back" variant="secondary" onPress={goBack} />
        </EmptyState>
      </MissingRecordState>
    </Screen>
  )
}
