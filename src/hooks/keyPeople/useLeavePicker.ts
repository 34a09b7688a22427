import { useNavigation } from '@react-navigation/native'

import { useFinishOnboarding } from '@/hooks/navigation/useFinishOnboarding'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useSession } from '@/hooks/session/useSession'

/** Leaves the picker, for Today during onboarding. The paywall opens on top if contacts wait. */
export function useLeavePicker(): (overPlanLimitCount: number) => void {
  const navigation = useNavigation()
  const goBack = useGoBack()
  const finishOnboarding = useFinishOnboarding()
  const { needsOnboarding } = useSession()

  return (overPlanLimitCount) => {
    if (needsOnboarding) finishOnboarding()
    else goBack()
    if (overPlanLimitCount > 0) {
      navigation.navigate('Paywall', { limit: 'contacts' })
    }
  }
}
