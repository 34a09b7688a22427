import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { NoteReviewScreen } from '@/screens/NoteReviewScreen'
import { RecordNoteScreen } from '@/screens/RecordNoteScreen'
import { TypeNoteScreen } from '@/screens/TypeNoteScreen'
import type { NotesParamList } from '@/types/navigation'

export const notesRoutes: RouteDefinitions<NotesParamList> = {
  RecordNote: {
    component: RecordNoteScreen,
    path: 'contacts/:contactId/record',
    title: 'Record note',
  },
  TypeNote: { component: TypeNoteScreen, path: 'contacts/:contactId/note', title: 'Type a note' },
  NoteReview: { component: NoteReviewScreen, path: 'notes/:voiceNoteId', title: 'Note' },
}
