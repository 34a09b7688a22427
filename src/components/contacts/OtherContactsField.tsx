import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState } from 'react'

import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { Field } from '@/components/shared/fields/Field'
import type { ContactSummary } from '@/services/contacts/listContacts'

import { ContactChip } from './ContactChip'
import { InlineContactSearch } from './InlineContactSearch'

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
        <InlineContactSearch
          label="Who else?"
          excludedIds={[contactId, ...otherContactIds]}
          onPick={addContact}
        />
      )}
    </Field>
  )
}
