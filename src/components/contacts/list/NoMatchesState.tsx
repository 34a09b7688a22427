import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import SearchX from 'lucide-react-native/icons/search-x'
import Tags from 'lucide-react-native/icons/tags'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { useOverPlanLimitCount } from '@/hooks/billing/useOverPlanLimitCount'
import type { ContactCriteriaState } from '@/hooks/contacts/useContactCriteria'
import { useContactSearch } from '@/hooks/contacts/useContactSearch'
import { useTags } from '@/hooks/contacts/useTags'
import { hasFilters, NO_FILTERS } from '@/services/contacts/listContacts'
import { formatCount } from '@/utils/text'

const ARCHIVE_MESSAGE = 'Archived contacts keep everything, and are never suggested.'

/** Contacts that the free plan holds are not on the device, so the search can continue there. */
export function NoMatchesState({ state }: { state: ContactCriteriaState }) {
  const { criteria, updateCriteria } = state
  const { searchText, tagIds } = criteria
  const tags = useTags().data
  const areTagsDeleted = tagIds.length > 0 && tags?.every(({ id }) => !tagIds.includes(id))
  const hasArchivedMatch = useContactSearch({ ...criteria, isArchived: true }, 1).data?.length === 1
  const hasArchivedContact = useContactSearch({ isArchived: true }, 1).data?.length !== 0
  const isEveryoneArchived =
    useContactSearch({ isArchived: false }, 1).data?.length === 0 && hasArchivedContact
  const navigation = useNavigation()
  const overPlanLimitCount = useOverPlanLimitCount()
  const canSearchOverPlanLimit = overPlanLimitCount > 0 && searchText.trim() !== ''
  const message = canSearchOverPlanLimit
    ? `They may be among the ${formatCount(overPlanLimitCount, 'person', 'people')} waiting.`
    : 'Try fewer words or filters.'

  function clearCriteria() {
    updateCriteria({ ...NO_FILTERS, searchText: '' })
    state.setSavedFilterId(null)
  }

  if (areTagsDeleted) {
    return (
      <EmptyState
        icon={Tags}
        title="This filter's tag was deleted"
        message="Choose another tag, or delete the filter."
      >
        <Button label="Show everyone" variant="secondary" onPress={clearCriteria} />
      </EmptyState>
    )
  }

  if (criteria.isArchived && !hasArchivedContact) {
    return (
      <EmptyState icon={Archive} title="Nobody is archived" message={ARCHIVE_MESSAGE}>
        <Button label="Show everyone" variant="secondary" onPress={clearCriteria} />
      </EmptyState>
    )
  }

  if (isEveryoneArchived && !hasFilters(criteria) && searchText.trim() === '') {
    return (
      <EmptyState icon={Archive} title="Everyone is archived" message={ARCHIVE_MESSAGE}>
        <Button
          label="Show archived"
          variant="secondary"
          onPress={() => updateCriteria({ isArchived: true })}
        />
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
          onPress={() => updateCriteria({ isArchived: true })}
        />
      )}
      {canSearchOverPlanLimit && (
        <Button
          label="Search who's waiting"
          hasArrow
          onPress={() => navigation.navigate('ActiveContacts', { query: searchText })}
        />
      )}
      <Button label="Show everyone" variant="secondary" onPress={clearCriteria} />
    </EmptyState>
  )
}
