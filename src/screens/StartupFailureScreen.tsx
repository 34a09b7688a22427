import AppWindow from 'lucide-react-native/icons/app-window'
import CircleAlert from 'lucide-react-native/icons/circle-alert'

import { Button } from '@/components/shared/Button'
import { EmptyState } from '@/components/shared/EmptyState'
import { Screen } from '@/components/shared/Screen'
import { Wordmark } from '@/components/shared/Wordmark'
import { useServices } from '@/hooks/useServices'

const OPEN_IN_ANOTHER_TAB = {
  icon: AppWindow,
  title: 'Warmlist is open in another tab',
  message: 'It works in one tab at a time. Switch to that tab, or close it and continue here.',
}

const STORAGE_FAILURE = {
  icon: CircleAlert,
  title: "Couldn't open your data",
  message: 'Nothing is lost. Check that this device has free storage, then try again.',
}

export function StartupFailureScreen({ isOpenInAnotherTab }: { isOpenInAnotherTab: boolean }) {
  const { session } = useServices()
  return (
    <Screen header={<Wordmark />}>
      <EmptyState {...(isOpenInAnotherTab ? OPEN_IN_ANOTHER_TAB : STORAGE_FAILURE)}>
        <Button
          label={isOpenInAnotherTab ? 'Continue here' : 'Retry'}
          onPress={() => void session.start()}
        />
      </EmptyState>
    </Screen>
  )
}
