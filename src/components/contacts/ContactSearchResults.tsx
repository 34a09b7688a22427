import { useState } from 'react'
import { ScrollView, type TextInputKeyPressEvent } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Avatar } from '@/components/shared/content/Avatar'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { SearchField } from '@/components/shared/fields/SearchField'
import { useContactSearch } from '@/hooks/contacts/useContactSearch'
import { useToday } from '@/hooks/shared/useToday'
import type { ContactSummary } from '@/services/contacts/listContacts'
import { formatPosition } from '@/utils/contacts/contactLabels'
import { formatShortDueLabel } from '@/utils/contacts/dueLabels'

const MAX_RESULT_COUNT = 6
const SELECTION_OFFSETS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 }

/** A search field with its first matches, which the arrow and Enter keys also select. */
export function ContactSearchResults({
  onSelect,
}: {
  onSelect: (contact: ContactSummary) => void
}) {
  const today = useToday()
  const [searchText, setSearchText] = useState('')
  const [selectedIndex, setSelectedIndex] = useState(0)
  const { data: results } = useContactSearch({ searchText }, MAX_RESULT_COUNT)

  function moveSelection(event: TextInputKeyPressEvent) {
    const offset = SELECTION_OFFSETS[event.nativeEvent.key]
    if (!offset || !results?.length) return
    event.preventDefault()
    setSelectedIndex((selectedIndex + offset + results.length) % results.length)
  }

  return (
    <>
      <SearchField
        label="Search names, companies, notes"
        autoFocus
        submitBehavior="submit"
        value={searchText}
        onChangeText={(text) => {
          setSearchText(text)
          setSelectedIndex(0)
        }}
        onKeyPress={moveSelection}
        onSubmitEditing={() => {
          const contact = results?.[selectedIndex]
          if (contact) onSelect(contact)
        }}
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
              <ListRow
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
