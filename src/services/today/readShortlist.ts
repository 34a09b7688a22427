import { and, asc, desc, eq, gte, inArray, isNotNull, lte, or } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import {
  contacts,
  followUps,
  shortlistItems,
  shortlists,
  signals,
} from '@/services/database/tables'
import { readLastNotes } from '@/services/today/readLastNotes'
import type { Contact, FollowUp } from '@/types/contacts'
import type { RecordOf } from '@/types/records'
import { addCalendarDays } from '@/utils/time/dates'

export type ShortlistItem = RecordOf<'shortlistItems'>

export type ShortlistEntry = {
  item: ShortlistItem
  contact: Contact
  signal: RecordOf<'signals'> | null
  lastNote: string | null
  /** The open follow-up that is due first, if the item's reason is `followup`. */
  followUp: FollowUp | null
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

/** Earliest due date first. */
function readDatedFollowUps(database: Queries, contactIds: string[]) {
  return database
    .select()
    .from(followUps)
    .where(
      and(
        inArray(followUps.contactId, contactIds),
        eq(followUps.done, false),
        isNotNull(followUps.dueDate),
      ),
    )
    .orderBy(asc(followUps.dueDate))
}

/** The list that Today shows. After a westward change of time zone, a later one can exist. */
export function findCurrentShortlist(
  database: Queries,
  today: string,
): Promise<RecordOf<'shortlists'> | undefined> {
  return database
    .select()
    .from(shortlists)
    .where(lte(shortlists.date, today))
    .orderBy(desc(shortlists.date))
    .get()
}

/** Reads the current shortlist, in rank order. */
export async function readShortlist(database: Queries, today: string): Promise<Shortlist | null> {
  const shortlist = await findCurrentShortlist(database, today)
  if (!shortlist) return null
  const rows = await database
    .select({ item: shortlistItems, contact: contacts })
    .from(shortlistItems)
    .innerJoin(contacts, eq(contacts.id, shortlistItems.contactId))
    .where(and(eq(shortlistItems.shortlistId, shortlist.id), eq(contacts.isArchived, false)))
    .orderBy(asc(shortlistItems.rank))
  const contactIds = rows.map(({ contact }) => contact.id)
  const [cardSignals, lastNotes, datedFollowUps] = await Promise.all([
    readCardSignals(database, contactIds, shortlist.date),
    readLastNotes(database, contactIds),
    readDatedFollowUps(database, contactIds),
  ])
  const entries = rows.map(({ item, contact }) => ({
    item,
    contact,
    signal: cardSignals.find((signal) => signal.contactId === contact.id) ?? null,
    lastNote: lastNotes.get(contact.id) ?? null,
    followUp:
      item.reason === 'followup'
        ? (datedFollowUps.find(({ contactId }) => contactId === contact.id) ?? null)
        : null,
  }))
  return { date: shortlist.date, entries }
}

export function buildShortlistQuery(today: string): LocalQuery<Shortlist | null> {
  return {
    queryKey: ['shortlist', today],
    tables: [
      'shortlists',
      'shortlistItems',
      'contacts',
      'signals',
      'touches',
      'extractions',
      'voiceNotes',
      'followUps',
    ],
    previewContactIds: [],
    read: (database) => readShortlist(database, today),
  }
}
