import { and, count, desc, eq, inArray, min } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, extractions, voiceNotes } from '@/services/database/tables'

export type NoteToReview = {
  voiceNoteId: string
  contactName: string
  firstItemText: string
  itemCount: number
}

function listNotesToReview(database: Queries): Promise<NoteToReview[]> {
  // With min(), SQLite takes the other columns from the row that holds the minimum.
  return database
    .select({
      voiceNoteId: extractions.voiceNoteId,
      contactName: contacts.name,
      firstItemText: extractions.text,
      firstRank: min(extractions.rank),
      itemCount: count(),
    })
    .from(extractions)
    .innerJoin(voiceNotes, eq(voiceNotes.id, extractions.voiceNoteId))
    .innerJoin(contacts, eq(contacts.id, voiceNotes.contactId))
    .where(and(eq(extractions.accepted, false), inArray(extractions.kind, ['followup', 'date'])))
    .groupBy(extractions.voiceNoteId)
    .orderBy(desc(voiceNotes.recordedAt))
}

/** The notes with follow-ups that the user has neither accepted nor declined, newest first. */
export function buildNotesToReviewQuery(): LocalQuery<NoteToReview[]> {
  return {
    queryKey: ['notesToReview'],
    tables: ['extractions', 'voiceNotes', 'contacts'],
    read: listNotesToReview,
  }
}
