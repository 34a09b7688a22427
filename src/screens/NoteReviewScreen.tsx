import { MissingRecordScreen } from '@/components/notes/MissingRecordScreen'
import { NoteReview } from '@/components/notes/NoteReview'
import { useRecord } from '@/hooks/data/useRecord'
import type { RootScreenProps } from '@/types/navigation'

export function NoteReviewScreen({ route }: RootScreenProps<'NoteReview'>) {
  const note = useRecord('voiceNotes', route.params.voiceNoteId)
  if (!note.data) return <MissingRecordScreen query={note} title="Note not found" />
  return <NoteReview key={note.data.id} note={note.data} />
}
