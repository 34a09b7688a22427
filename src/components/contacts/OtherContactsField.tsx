import UserPlus from 'lucide-react-native/icons/user-plus'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'

import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { AppText } from '@/components/shared/content/AppText'
import { Field } from '@/components/shared/fields/Field'
import { SearchField } from '@/components/shared/fields/SearchField'
import { useContactSearch } from '@/hooks/contacts/useContactSearch'
import { useRecord } from '@/hooks/data/useRecord'
import { useSearchSelection } from '@/hooks/shared/useSearchSelection'
import type { ContactSummary } from '@/services/contacts/listContacts'

import { ContactResults } from './ContactResults'

const MAX_RESULT_COUNT = 4

type ContactSearchProps = { excludedIds: string[]; onPick: (contact: ContactSummary) => void }

/** Inline, because a phone cannot show a second sheet above the one that holds the field. */
function ContactSearch({ excludedIds, onPick }: ContactSearchProps) {
  const [searchText, setSearchText] = useState('')
  const { data, isPlaceholderData } = useContactSearch(
    { searchText },
    MAX_RESULT_COUNT + excludedIds.length,
  )
  const results = data?.filter(({ id }) => !excludedIds.includes(id)).slice(0, MAX_RESULT_COUNT)
  const { selectedIndex, fieldProps } = useSearchSelection({
    searchText,
    results: searchText === '' ? [] : results,
    isStale: isPlaceholderData,
    onPick,
  })
  return (
    <>
      <SearchField
        {...fieldProps}
        label="Who else?"
        autoFocus
        value={searchText}
        onChangeText={setSearchText}
      />
      {results?.length === 0 && (
        <AppText variant="secondary" role="status">
          Nobody else matches.
        </AppText>
      )}
      {searchText !== '' && results && results.length > 0 && (
        <ContactResults contacts={results} selectedIndex={selectedIndex} onPick={onPick} />
      )}
    </>
  )
}

function ContactChip({ contactId, onRemove }: { contactId: string; onRemove: () => void }) {
  const name = useRecord('contacts', contactId).data?.name
  if (!name) return null
  return (
    <Chip label={name} accessibilityLabel={`Remove ${name}`} trailingIcon={X} onPress={onRemove} />
  )
}

type OtherContactsFieldProps = {
  contactId: string
  otherContactIds: string[]
  /** Shown once there is another contact. */
  hint: string
  onAdd: (contact: ContactSummary) => void
  onRemove: (contactId: string) => void
}

/** The people who took part besides `contactId`. */
export function OtherContactsField(props: OtherContactsFieldProps) {
  const { contactId, otherContactIds, hint, onAdd, onRemove } = props
  const [isSearching, setIsSearching] = useState(false)

  function addContact(contact: ContactSummary) {
    setIsSearching(false)
    onAdd(contact)
  }

  return (
    <Field label="Also with" hint={otherContactIds.length > 0 ? hint : undefined}>
      <ChipRow>
        {otherContactIds.map((id) => (
          <ContactChip key={id} contactId={id} onRemove={() => onRemove(id)} />
        ))}
        {!isSearching && (
          <Chip label="Add someone" icon={UserPlus} onPress={() => setIsSearching(true)} />
        )}
      </ChipRow>
      {isSearching && (
        <ContactSearch excludedIds={[contactId, ...otherContactIds]} onPick={addContact} />
      )}
    </Field>
  )
}
