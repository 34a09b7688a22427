import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useRecord } from '@/hooks/data/useRecord'
import { buildNoteTouchesQuery, type NoteTouch } from '@/services/meetings/noteTouches'
import type { Attendee } from '@/types/meetings'
import type { VoiceNote } from '@/types/notes'

/** The touches that are linked to the note, with their contacts. */
export function useNoteTouches(voiceNoteId: string): NoteTouch[] {
  return useLocalQuery(buildNoteTouchesQuery(voiceNoteId)).data ?? []
}

/** Everyone whom the note covers, starting with the contact that it belongs to. */
export function useNoteContacts(note: VoiceNote): Attendee[] {
  const noteContact = useRecord('contacts', note.contactId).data
  const otherContacts = useNoteTouches(note.id)
    .map(({ contact }) => contact)
    .filter(({ id }) => id !== note.contactId)
  return noteContact ? [noteContact, ...otherContacts] : otherContacts
}
