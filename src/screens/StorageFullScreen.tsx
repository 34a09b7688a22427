import HardDrive from 'lucide-react-native/icons/hard-drive'

import { Button } from '@/components/shared/buttons/Button'
import { Wordmark } from '@/components/shared/content/Wordmark'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { Screen } from '@/components/shared/layout/Screen'
import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useServices } from '@/hooks/session/useServices'
import { useConfirm } from '@/hooks/shared/useConfirm'

export function StorageFullScreen() {
  const { session } = useServices()
  const confirm = useConfirm()
  const erasure = useExclusiveMutation({ mutationFn: session.eraseOldestAccount })

  async function confirmErasure() {
    const isConfirmed = await confirm({
      title: 'Erase the oldest account here?',
      message: "Anything it hasn't sent from this browser is lost. What it has synced is safe.",
      confirmLabel: 'Erase',
      isDestructive: true,
    })
    if (isConfirmed) erasure.mutate()
  }

  return (
    <Screen header={<Wordmark />}>
      <EmptyState
        icon={HardDrive}
        color="tierWarm"
        title="No room for another account"
        message="Other accounts may have unsent changes in this browser. Sign in to one of them so that its changes sync, or use another browser."
      >
        <Button label="Back to sign in" onPress={session.cancelSignIn} />
        <Button
          label="Erase the oldest account here"
          variant="secondary"
          isLoading={erasure.isPending}
          onPress={confirmErasure}
        />
        <SaveErrorNotice error={erasure.error} />
      </EmptyState>
    </Screen>
  )
}
