import { and, asc, desc, eq, gte, inArray, or } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, shortlistItems, shortlists, signals } from '@/services/database/tables'
import { readLastNotes } from '@/services/today/readLastNotes'
import type { Contact } from '@/types/contacts'
import type { RecordOf } from '@/types/records'
import { addCalendarDays } from '@/utils/time/dates'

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

/** Newest first. */
function readCardSignals(database: Queries, contactIds: string[], date: string) {
  const isRecent = gte(signals.detectedAt, addCalendarDays(date, -SIGNAL_MAX_AGE_DAYS))
  return database
    .select()
    .from(signals)
    .where(
      and(
        inArray(signals.contactId, contactIds),
        eq(signals.dismissed, false),
        or(eq(signals.read, false), isRecent),
      ),
    )
    .orderBy(desc(signals.detectedAt))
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
  const contactIds = rows.map(({ contact }) => contact.id)
  const [cardSignals, lastNotes] = await Promise.all([
    readCardSignals(database, contactIds, shortlist.date),
    readLastNotes(database, contactIds),
  ])
  const entries = rows.map(({ item, contact }) => ({
    item,
    contact,
    signal: cardSignals.find((signal) => signal.contactId === contact.id) ?? null,
    lastNote: lastNotes.get(contact.id) ?? null,
  }))
  return { date: shortlist.date, entries }
}

export function buildShortlistQuery(): LocalQuery<Shortlist | null> {
  return {
    queryKey: ['shortlist'],
    tables: [
      'shortlists',
      'shortlistItems',
      'contacts',
      'signals',
      'touches',
      'extractions',
      'voiceNotes',
    ],
    read: readShortlist,
  }
}
