import { MissingRecordScreen } from '@/components/notes/MissingRecordScreen'
import { TypedNoteForm } from '@/components/notes/TypedNoteForm'
import { useRecord } from '@/hooks/data/useRecord'
import type { RootScreenProps } from '@/types/navigation'

export function TypeNoteScreen({ route }: RootScreenProps<'TypeNote'>) {
  const contact = useRecord('contacts', route.params.contactId)
  if (!contact.data) return <MissingRecordScreen query={contact} title="Contact not found" />
  return (
    <TypedNoteForm
      key={contact.data.id}
      contactId={contact.data.id}
      meetingId={route.params.meetingId}
    />
  )
}
