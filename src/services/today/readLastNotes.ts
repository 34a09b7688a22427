import { and, asc, desc, eq, inArray, max, ne } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { extractions, touches, voiceNotes } from '@/services/database/tables'

function readLatestTouchNotes(database: Queries, contactIds: string[]) {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  return database
    .select({ contactId: touches.contactId, at: max(touches.at), note: touches.note })
    .from(touches)
    .where(and(inArray(touches.contactId, contactIds), ne(touches.note, '')))
    .groupBy(touches.contactId)
}

function readAcceptedItems(database: Queries, contactIds: string[]) {
  return database
    .select({ contactId: extractions.contactId, at: voiceNotes.recordedAt, text: extractions.text })
    .from(voiceNotes)
    .innerJoin(extractions, eq(extractions.voiceNoteId, voiceNotes.id))
    .where(
      and(
        inArray(extractions.contactId, contactIds),
        eq(extractions.accepted, true),
        eq(voiceNotes.isTouchNote, false),
      ),
    )
    .orderBy(desc(voiceNotes.recordedAt), asc(extractions.rank))
}

function toSentence(text: string): string {
  return /[.!?]$/.test(text) ? text : `${text}.`
}

/** By contact id: the latest touch note, or the latest voice note's accepted items if newer. */
export async function readLastNotes(
  database: Queries,
  contactIds: string[],
): Promise<Map<string, string | null>> {
  const [touchNotes, acceptedItems] = await Promise.all([
    readLatestTouchNotes(database, contactIds),
    readAcceptedItems(database, contactIds),
  ])

  function findLastNote(contactId: string): string | null {
    const touch = touchNotes.find((row) => row.contactId === contactId)
    const items = acceptedItems.filter((row) => row.contactId === contactId)
    const recordedAt = items[0]?.at
    if (!recordedAt || recordedAt < (touch?.at ?? '')) return touch?.note ?? null
    return items
      .filter((item) => item.at === recordedAt)
      .map((item) => toSentence(item.text))
      .join(' ')
  }

  return new Map(contactIds.map((contactId) => [contactId, findLastNote(contactId)]))
}
