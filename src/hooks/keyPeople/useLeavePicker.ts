import { useNavigation } from '@react-navigation/native'

import { usePlan } from '@/hooks/billing/usePlan'
import { usePlanUsage } from '@/hooks/billing/usePlanUsage'
import { useFinishOnboarding } from '@/hooks/navigation/useFinishOnboarding'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useSession } from '@/hooks/session/useSession'

/** Leaves the picker, for Today during onboarding. The paywall opens on top if contacts wait. */
export function useLeavePicker(): () => void {
  const navigation = useNavigation()
  const goBack = useGoBack()
  const finishOnboarding = useFinishOnboarding()
  const { needsOnboarding } = useSession()
  const isFreePlan = usePlan() === 'free'
  const { data: usage } = usePlanUsage({ enabled: isFreePlan })

  return () => {
    if (needsOnboarding) finishOnboarding()
    else goBack()
    if (isFreePlan && usage && usage.contacts.heldCount > 0) {
      navigation.navigate('Paywall', { limit: 'contacts' })
    }
  }
}
