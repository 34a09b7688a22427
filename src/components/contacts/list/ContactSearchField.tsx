import { SearchField } from '@/components/shared/fields/SearchField'
import type { ContactCriteriaState } from '@/hooks/contacts/useContactCriteria'

export function ContactSearchField({ state }: { state: ContactCriteriaState }) {
  return (
    <SearchField
      label="Search names, companies, notes"
      value={state.criteria.searchText}
      onChangeText={(searchText) => state.updateCriteria({ searchText })}
    />
  )
}
