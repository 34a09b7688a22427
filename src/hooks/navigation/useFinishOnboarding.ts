import { useNavigation } from '@react-navigation/native'

import { useServices } from '@/hooks/session/useServices'

/** Ends onboarding and opens Today. */
export function useFinishOnboarding(): () => void {
  const navigation = useNavigation()
  const { session } = useServices()
  return () => {
    session.completeOnboarding()
    navigation.reset({ routes: [{ name: 'Tabs' }] })
  }
}
