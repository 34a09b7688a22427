import { useNavigation } from '@react-navigation/native'
import SearchX from 'lucide-react-native/icons/search-x'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { usePlanUsage } from '@/hooks/billing/usePlanUsage'
import { useUser } from '@/hooks/settings/useUser'
import { formatCount } from '@/utils/text'

type NoMatchesStateProps = { searchText: string; onClear: () => void }

/** Contacts that the free plan holds are not on the device, so the search can continue there. */
export function NoMatchesState({ searchText, onClear }: NoMatchesStateProps) {
  const navigation = useNavigation()
  const isFree = useUser()?.plan === 'free'
  const overPlanLimitCount = usePlanUsage({ enabled: isFree }).data?.contacts.heldCount ?? 0
  const canSearchOverPlanLimit = isFree && overPlanLimitCount > 0 && searchText.trim() !== ''
  const message = canSearchOverPlanLimit
    ? `They may be among the ${formatCount(overPlanLimitCount, 'person', 'people')} waiting.`
    : 'Try fewer words or filters.'

  return (
    <EmptyState icon={SearchX} title="Nobody matches" message={message}>
      {canSearchOverPlanLimit && (
        <Button
          label="Search who's waiting"
          hasArrow
          onPress={() => navigation.navigate('ActiveContacts', { query: searchText })}
        />
      )}
      <Button label="Show everyone" variant="secondary" onPress={onClear} />
    </EmptyState>
  )
}
