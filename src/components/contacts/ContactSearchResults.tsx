import { useState } from 'react'
import { ScrollView } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Avatar } from '@/components/shared/content/Avatar'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { SearchResultRow } from '@/components/shared/content/SearchResultRow'
import { SearchField } from '@/components/shared/fields/SearchField'
import { useContactSearch } from '@/hooks/contacts/useContactSearch'
import { useSearchSelection } from '@/hooks/shared/useSearchSelection'
import { useToday } from '@/hooks/shared/useToday'
import type { ContactSummary } from '@/services/contacts/listContacts'
import { formatPosition } from '@/utils/contacts/contactLabels'
import { formatShortDueLabel } from '@/utils/contacts/dueLabels'

const MAX_RESULT_COUNT = 6

/** A search field with its first matches, which the arrow and Enter keys also select. */
export function ContactSearchResults({
  onSelect,
}: {
  onSelect: (contact: ContactSummary) => void
}) {
  const today = useToday()
  const [searchText, setSearchText] = useState('')
  const { data: results, isPlaceholderData } = useContactSearch({ searchText }, MAX_RESULT_COUNT)
  const { selectedIndex, fieldProps } = useSearchSelection({
    searchText,
    results,
    isStale: isPlaceholderData,
    onPick: onSelect,
    isEnabled: true,
  })

  return (
    <>
      <SearchField
        {...fieldProps}
        label="Search names, companies, notes"
        autoFocus
        value={searchText}
        onChangeText={setSearchText}
      />
      {results?.length === 0 && (
        <AppText color="textSecondary" role="status">
          {searchText ? `Nobody matches "${searchText}".` : 'No contacts yet.'}
        </AppText>
      )}
      {results && results.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled">
          <RowGroup>
            {results.map((contact, index) => (
              <SearchResultRow
                key={contact.id}
                title={contact.name}
                subtitle={formatPosition(contact)}
                numberOfLines={1}
                leading={<Avatar name={contact.name} tier={contact.tier} size={36} />}
                trailing={formatShortDueLabel(contact, today)}
                isSelected={index === selectedIndex}
                onPress={() => onSelect(contact)}
              />
            ))}
          </RowGroup>
        </ScrollView>
      )}
    </>
  )
}
