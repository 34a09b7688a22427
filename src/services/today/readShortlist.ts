import { and, asc, desc, eq, gte, isNotNull, ne, or } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import {
  contacts,
  extractions,
  shortlistItems,
  shortlists,
  signals,
  touches,
  voiceNotes,
} from '@/services/database/tables'
import type { Contact } from '@/types/contacts'
import type { RecordOf } from '@/types/records'
import { addCalendarDays } from '@/utils/dates'

export type ShortlistItem = RecordOf<'shortlistItems'>

export type ShortlistEntry = {
  item: ShortlistItem
  contact: Contact
  signal: RecordOf<'signals'> | null
  lastNote: string | null
}

export type Shortlist = { date: string; entries: ShortlistEntry[] }

/** A signal that has been read stays on a card for this long. */
const SIGNAL_MAX_AGE_DAYS = 30

async function readLatestSignal(database: Queries, contactId: string, date: string) {
  const isRecent = gte(signals.detectedAt, addCalendarDays(date, -SIGNAL_MAX_AGE_DAYS))
  const signal = await database
    .select()
    .from(signals)
    .where(
      and(
        eq(signals.contactId, contactId),
        eq(signals.dismissed, false),
        or(eq(signals.read, false), isRecent),
      ),
    )
    .orderBy(desc(signals.detectedAt))
    .get()
  return signal ?? null
}

/** The note of the latest touch, or the accepted items of the latest voice note if that is newer. */
async function readLastNote(database: Queries, contactId: string): Promise<string | null> {
  const touch = await database
    .select({ at: touches.at, note: touches.note })
    .from(touches)
    .where(and(eq(touches.contactId, contactId), isNotNull(touches.note), ne(touches.note, '')))
    .orderBy(desc(touches.at))
    .get()
  const items = await database
    .select({ voiceNoteId: voiceNotes.id, text: extractions.text })
    .from(extractions)
    .innerJoin(voiceNotes, eq(voiceNotes.id, extractions.voiceNoteId))
    .where(
      and(
        eq(extractions.contactId, contactId),
        eq(extractions.accepted, true),
        gte(voiceNotes.recordedAt, touch?.at ?? ''),
      ),
    )
    .orderBy(desc(voiceNotes.recordedAt), asc(extractions.rank))
  const sentences = items
    .filter((item) => item.voiceNoteId === items[0]?.voiceNoteId)
    .map(({ text }) => (/[.!?]$/.test(text) ? text : `${text}.`))
  return sentences.length > 0 ? sentences.join(' ') : (touch?.note ?? null)
}

/** Reads the newest shortlist on this device, in rank order. */
export async function readShortlist(database: Queries): Promise<Shortlist | null> {
  const shortlist = await database.select().from(shortlists).orderBy(desc(shortlists.date)).get()
  if (!shortlist) return null
  const rows = await database
    .select({ item: shortlistItems, contact: contacts })
    .from(shortlistItems)
    .innerJoin(contacts, eq(contacts.id, shortlistItems.contactId))
    .where(eq(shortlistItems.shortlistId, shortlist.id))
    .orderBy(asc(shortlistItems.rank))
  const entries = await Promise.all(
    rows.map(async ({ item, contact }) => ({
      item,
      contact,
      signal: await readLatestSignal(database, contact.id, shortlist.date),
      lastNote: await readLastNote(database, contact.id),
    })),
  )
  return { date: shortlist.date, entries }
}
