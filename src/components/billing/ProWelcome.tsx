import Sparkles from 'lucide-react-native/icons/sparkles'

import { ProBenefits } from '@/components/billing/ProBenefits'
import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { Screen } from '@/components/shared/layout/Screen'
import { useGoBack } from '@/hooks/navigation/useGoBack'

export function ProWelcome() {
  const goBack = useGoBack()
  return (
    <Screen footer={<Button label="Continue" hasArrow onPress={goBack} />}>
      <EmptyState
        icon={Sparkles}
        title="You're on Pro"
        message="Thank you. It's on for all your devices."
      />
      <ProBenefits />
    </Screen>
  )
}
