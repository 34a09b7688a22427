import { useState } from 'react'

import { ContactPickerSheet, type PickedContact } from '@/components/contacts/ContactPickerSheet'
import { MergeSheet } from './MergeSheet'

type ManualMergeProps = {
  /** Without it, the user picks both contacts. */
  contact?: PickedContact
  onClose: () => void
  onMerged?: (targetContactId: string) => void
}

/** The sheets in which the user picks two contacts and merges them. Open while mounted. */
export function ManualMerge({ contact, onClose, onMerged }: ManualMergeProps) {
  const [pickedContacts, setPickedContacts] = useState(contact ? [contact] : [])
  const [first, second] = pickedContacts
  if (first && second) {
    return <MergeSheet contactIds={[first.id, second.id]} onClose={onClose} onMerged={onMerged} />
  }
  return (
    <ContactPickerSheet
      key={first?.id}
      title={first ? `Merge ${first.name} with…` : 'Pick the first contact'}
      pickedContact={first}
      onPick={(pickedContact) => setPickedContacts([...pickedContacts, pickedContact])}
      onClose={onClose}
    />
  )
}
