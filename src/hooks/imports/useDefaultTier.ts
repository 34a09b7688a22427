import { useNavigationState, useRoute } from '@react-navigation/native'

import { useImportTierStore } from '@/stores/importTierStore'
import type { Tier } from '@/types/contacts'

/**
 * The tier that new contacts of an import get. A choice lasts as long as the screen on which it
 * was made. An import that starts from onboarding begins with the choice made there.
 */
export function useDefaultTier(): [Tier, (tier: Tier) => void] {
  const routeKey = useRoute().key
  const onboardingKey = useNavigationState(
    (state) => state.routes.find(({ name }) => name === 'Onboarding')?.key,
  )
  const tier = useImportTierStore(
    (tiers) => tiers[routeKey] ?? tiers[onboardingKey ?? routeKey] ?? 'other',
  )
  return [tier, (nextTier) => useImportTierStore.setState({ [routeKey]: nextTier })]
}
