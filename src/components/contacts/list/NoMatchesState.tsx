import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import SearchX from 'lucide-react-native/icons/search-x'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { useOverPlanLimitCount } from '@/hooks/billing/useOverPlanLimitCount'
import { useContactSearch } from '@/hooks/contacts/useContactSearch'
import type { ContactCriteria } from '@/services/contacts/listContacts'
import { formatCount } from '@/utils/text'

type NoMatchesStateProps = {
  criteria: ContactCriteria
  onShowArchived: () => void
  onClear: () => void
}

/** Contacts that the free plan holds are not on the device, so the search can continue there. */
export function NoMatchesState({ criteria, onShowArchived, onClear }: NoMatchesStateProps) {
  const { searchText } = criteria
  const hasArchivedMatch = useContactSearch({ ...criteria, isArchived: true }, 1).data?.length === 1
  const hasArchivedContact = useContactSearch({ isArchived: true }, 1).data?.length !== 0
  const navigation = useNavigation()
  const overPlanLimitCount = useOverPlanLimitCount()
  const canSearchOverPlanLimit = overPlanLimitCount > 0 && searchText.trim() !== ''
  const message = canSearchOverPlanLimit
    ? `They may be among the ${formatCount(overPlanLimitCount, 'person', 'people')} waiting.`
    : 'Try fewer words or filters.'

  if (criteria.isArchived && !hasArchivedContact) {
    return (
      <EmptyState
        icon={Archive}
        title="Nobody is archived"
        message="Archived contacts keep everything, and are never suggested."
      >
        <Button label="Show everyone" variant="secondary" onPress={onClear} />
      </EmptyState>
    )
  }

  return (
    <EmptyState icon={SearchX} title="Nobody matches" message={message}>
      {hasArchivedMatch && (
        <Button
          label="Show archived matches"
          variant="secondary"
          icon={Archive}
          onPress={onShowArchived}
        />
      )}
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
