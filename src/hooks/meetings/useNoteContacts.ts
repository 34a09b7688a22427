import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useRecord } from '@/hooks/data/useRecord'
import { buildLinkedContactsQuery } from '@/services/meetings/noteContacts'
import type { Attendee } from '@/types/meetings'
import type { VoiceNote } from '@/types/notes'

/** The contacts who are marked as met in the note's conversation. */
export function useLinkedContacts(voiceNoteId: string): Attendee[] {
  return useLocalQuery(buildLinkedContactsQuery(voiceNoteId)).data ?? []
}

/** Everyone whom the note covers, starting with the contact that it belongs to. */
export function useNoteContacts(note: VoiceNote): Attendee[] {
  const noteContact = useRecord('contacts', note.contactId).data
  const otherContacts = useLinkedContacts(note.id).filter(({ id }) => id !== note.contactId)
  return noteContact ? [noteContact, ...otherContacts] : otherContacts
}
