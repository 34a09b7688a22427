import Sparkles from 'lucide-react-native/icons/sparkles'

import { Button } from '@/components/shared/Button'
import { EmptyState } from '@/components/shared/EmptyState'
import { Screen } from '@/components/shared/Screen'
import { useGoBack } from '@/hooks/useGoBack'

export function ProWelcome() {
  const goBack = useGoBack()
  return (
    <Screen footer={<Button label="Continue" hasArrow onPress={goBack} />}>
      <EmptyState
        icon={Sparkles}
        color="success"
        title="You're on Pro"
        message="All your contacts are active, Signals are on, and drafts and voice notes never run out."
      />
    </Screen>
  )
}
