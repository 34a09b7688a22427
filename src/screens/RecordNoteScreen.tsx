import { MissingRecordScreen } from '@/components/notes/MissingRecordScreen'
import { NoteRecorder } from '@/components/notes/NoteRecorder'
import { useRecord } from '@/hooks/data/useRecord'
import type { RootScreenProps } from '@/types/navigation'

export function RecordNoteScreen({ route }: RootScreenProps<'RecordNote'>) {
  const contact = useRecord('contacts', route.params.contactId)
  if (!contact.data) return <MissingRecordScreen query={contact} title="Contact not found" />
  return <NoteRecorder contactId={contact.data.id} />
}
