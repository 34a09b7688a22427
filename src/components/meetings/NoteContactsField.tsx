import { OtherContactsField } from '@/components/contacts/OtherContactsField'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useNoteTouches } from '@/hooks/meetings/useNoteTouches'
import { useAccount } from '@/hooks/session/useAccount'
import { addContactToNote, removeContactFromNote } from '@/services/meetings/noteTouches'
import type { VoiceNote } from '@/types/notes'
import { getFirstName } from '@/utils/text'

/** The other people whom a note covers. A change is saved at once. */
export function NoteContactsField({ note }: { note: VoiceNote }) {
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()
  const otherTouches = useNoteTouches(note.id).filter(
    ({ contact }) => contact.id !== note.contactId,
  )

  function removeContact(contactId: string) {
    const noteTouch = otherTouches.find(({ contact }) => contact.id === contactId)
    if (!noteTouch) return
    const text = `${getFirstName(noteTouch.contact.name)} removed from this note`
    void writeWithUndo(removeContactFromNote(account, noteTouch.touch), text)
  }

  return (
    <OtherContactsField
      contactId={note.contactId}
      otherContactIds={otherTouches.map(({ contact }) => contact.id)}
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
