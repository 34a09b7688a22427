import { useState } from 'react'
import { ScrollView } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { SearchField } from '@/components/shared/fields/SearchField'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { useContactSearch } from '@/hooks/contacts/useContactSearch'
import { useSearchSelection } from '@/hooks/shared/useSearchSelection'
import type { Contact } from '@/types/contacts'
import { getFirstName } from '@/utils/text'

import { ContactResults } from './ContactResults'

export type PickedContact = Pick<Contact, 'id' | 'name'>

type ContactPickerSheetProps = {
  title: string
  /** The contact that is already picked. The search starts with its first name. */
  pickedContact?: PickedContact
  /** A contact that cannot be picked. */
  excludedId?: string
  onPick: (contact: PickedContact) => void
  onClose: () => void
}

const MAX_RESULT_COUNT = 25

export function ContactPickerSheet({
  title,
  pickedContact,
  excludedId = pickedContact?.id,
  onPick,
  onClose,
}: ContactPickerSheetProps) {
  const [searchText, setSearchText] = useState(
    pickedContact ? getFirstName(pickedContact.name) : '',
  )
  const { data, isPlaceholderData: isStale } = useContactSearch({ searchText }, MAX_RESULT_COUNT)
  const results = data?.filter(({ id }) => id !== excludedId)
  const { selectedIndex, fieldProps } = useSearchSelection({ searchText, results, isStale, onPick })
  return (
    <Sheet isVisible title={title} isScrollable={false} onClose={onClose}>
      <SearchField
        {...fieldProps}
        label="Search contacts"
        selectTextOnFocus
        value={searchText}
        onChangeText={setSearchText}
      />
      {results?.length === 0 && (
        <AppText color="textSecondary" role="status">
          {`${excludedId ? 'Nobody else' : 'Nobody'} matches. Try another name, company or email.`}
        </AppText>
      )}
      {results && results.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <ContactResults contacts={results} selectedIndex={selectedIndex} onPick={onPick} />
        </ScrollView>
      )}
    </Sheet>
  )
}
