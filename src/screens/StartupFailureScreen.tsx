import AppWindow from 'lucide-react-native/icons/app-window'
import CircleAlert from 'lucide-react-native/icons/circle-alert'

import { Button } from '@/components/shared/buttons/Button'
import { Wordmark } from '@/components/shared/content/Wordmark'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { Screen } from '@/components/shared/layout/Screen'
import { useServices } from '@/hooks/session/useServices'

export function StartupFailureScreen({ isOpenInAnotherTab }: { isOpenInAnotherTab: boolean }) {
  const { session } = useServices()
  return (
    <Screen header={<Wordmark />}>
      {isOpenInAnotherTab ? (
        <EmptyState
          icon={AppWindow}
          title="Warmlist is open in another tab"
          message="It works in one tab at a time. Close the other one and this tab carries on by itself."
        />
      ) : (
        <EmptyState
          icon={CircleAlert}
          color="error"
          title="Couldn't open your data"
          message="Check that this device has free storage, then try again."
        >
          <Button label="Retry" onPress={session.start} />
        </EmptyState>
      )}
    </Screen>
  )
}
