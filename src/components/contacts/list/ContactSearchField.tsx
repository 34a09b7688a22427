import type { TextInputProps } from 'react-native'

import { SearchField } from '@/components/shared/fields/SearchField'
import type { ContactCriteriaState } from '@/hooks/contacts/useContactCriteria'

type ContactSearchFieldProps = { state: ContactCriteriaState; fieldProps: TextInputProps }

export function ContactSearchField({ state, fieldProps }: ContactSearchFieldProps) {
  const { searchText } = state.criteria
  return (
    <SearchField
      // Enter in an empty field must not open whoever is first.
      {...(searchText.trim() !== '' && fieldProps)}
      label="Search names, companies, notes"
      value={searchText}
      onChangeText={(text) => state.updateCriteria({ searchText: text })}
    />
  )
}
