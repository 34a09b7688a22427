import { useState } from 'react'

import { MissingRecordScreen } from '@/components/notes/MissingRecordScreen'
import { NoteRecorder } from '@/components/notes/NoteRecorder'
import { useRecord } from '@/hooks/data/useRecord'
import type { RootScreenProps } from '@/types/navigation'

export function RecordNoteScreen({ route }: RootScreenProps<'RecordNote'>) {
  const query = useRecord('contacts', route.params.contactId)
  // The recorder keeps its first contact, so that a deletion on another device loses no recording.
  const [contact, setContact] = useState(query.data)
  if (!contact && query.data) setContact(query.data)

  if (!contact) return <MissingRecordScreen query={query} title="Contact not found" />
  return <NoteRecorder contact={contact} meetingId={route.params.meetingId} />
}
