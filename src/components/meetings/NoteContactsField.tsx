import { OtherContactsField } from '@/components/contacts/OtherContactsField'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useLinkedContacts } from '@/hooks/meetings/useNoteContacts'
import { useAccount } from '@/hooks/session/useAccount'
import { addContactToNote, removeContactFromNote } from '@/services/meetings/noteContacts'
import type { VoiceNote } from '@/types/notes'
import { getFirstName } from '@/utils/text'

/** The other people whom a note covers. A change is saved at once. */
export function NoteContactsField({ note }: { note: VoiceNote }) {
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()
  const otherContacts = useLinkedContacts(note.id).filter(({ id }) => id !== note.contactId)

  function removeContact(contactId: string) {
    const contact = otherContacts.find(({ id }) => id === contactId)
    if (!contact) return
    const text = `${getFirstName(contact.name)} removed from this note`
    void writeWithUndo(removeContactFromNote(account, note.id, contactId), text)
  }

  return (
    <OtherContactsField
      contactId={note.contactId}
      otherContactIds={otherContacts.map(({ id }) => id)}
      hint="They're marked as met, and this note shows on their timeline."
      onAdd={({ id, name }) =>
        void writeWithUndo(
          addContactToNote(account, note, id),
          `${getFirstName(name)} added to this note`,
        )
      }
      onRemove={removeContact}
    />
  )
}
