import { differenceInDays } from 'date-fns'
import { and, desc, eq, getTableColumns, inArray, isNull, or, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import {
  extractions,
  followUps,
  noteContacts,
  signals,
  touches,
  voiceNotes,
} from '@/services/database/tables'
import { readRecord } from '@/services/sync/recordRows'
import { type ContactWins, readContactWins } from '@/services/wins/readContactWins'
import type { Contact, FollowUp, Tag, Touch } from '@/types/contacts'
import type { RecordOf } from '@/types/records'

import { listContactTags } from './tags'

type Extraction = RecordOf<'extractions'>

export type TimelineEntry = { id: string; at: string } & (
  | { kind: 'touch'; touch: Touch }
  | { kind: 'voiceNote'; voiceNote: RecordOf<'voiceNotes'> }
  | { kind: 'signal'; signal: RecordOf<'signals'> }
)

export type ContactBrief = {
  contact: Contact
  tags: Tag[]
  /** `isLogged` is false for a note with no touch from a day before it onwards. */
  lastConversation: { at: string; text: string; isLogged: boolean } | null
  /** By due date, with the undated ones last. */
  followUps: FollowUp[]
  /** Accepted interests and context, newest first and without repeats. */
  facts: Extraction[]
  /** Newest first. */
  timeline: TimelineEntry[]
  contactWins: ContactWins
}

/** Matches the id of a note that the contact is linked to. */
function isSharedNote(database: Queries, noteId: SQLiteColumn, contactId: string): SQL {
  const noteIds = database
    .select({ id: noteContacts.voiceNoteId })
    .from(noteContacts)
    .where(eq(noteContacts.contactId, contactId))
  return inArray(noteId, noteIds)
}

async function listTimelineEntries(database: Queries, contactId: string): Promise<TimelineEntry[]> {
  const [touchRows, noteRows, signalRows] = await Promise.all([
    database.select().from(touches).where(eq(touches.contactId, contactId)),
    database
      .select()
      .from(voiceNotes)
      .where(
        and(
          or(eq(voiceNotes.contactId, contactId), isSharedNote(database, voiceNotes.id, contactId)),
          eq(voiceNotes.isTouchNote, false),
        ),
      ),
    database.select().from(signals).where(eq(signals.contactId, contactId)),
  ])
  // The note of a group's touches becomes an ordinary one when its own contact is deleted.
  const separateNotes = noteRows.filter(
    ({ id, transcript }) =>
      !touchRows.some(({ voiceNoteId, note }) => voiceNoteId === id && note && note === transcript),
  )
  const entries: TimelineEntry[] = [
    ...touchRows.map((touch) => ({ kind: 'touch' as const, id: touch.id, at: touch.at, touch })),
    ...separateNotes.map((voiceNote) => ({
      kind: 'voiceNote' as const,
      id: voiceNote.id,
      at: voiceNote.recordedAt,
      voiceNote,
    })),
    ...signalRows.map((signal) => ({
      kind: 'signal' as const,
      id: signal.id,
      at: signal.detectedAt,
      signal,
    })),
  ]
  return entries.sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
}

/** A recording is summed up by its accepted items, since its transcript may be misheard. */
function getConversationText(entry: TimelineEntry, acceptedItems: Extraction[]): string | null {
  if (entry.kind === 'signal') return null
  if (entry.kind === 'touch') return entry.touch.note
  if (entry.voiceNote.durationSec === null) return entry.voiceNote.transcript
  const items = acceptedItems.filter((item) => item.voiceNoteId === entry.id)
  return items.map((item) => item.text).join(' · ')
}

function findLastConversation(
  timeline: TimelineEntry[],
  acceptedItems: Extraction[],
  noteLinks: RecordOf<'noteContacts'>[],
): ContactBrief['lastConversation'] {
  const lastTouch = timeline.find(({ kind }) => kind === 'touch')
  for (const entry of timeline) {
    const text = getConversationText(entry, acceptedItems)
    if (!text) continue
    // A note can be written the day after its meeting.
    const at = noteLinks.find(({ voiceNoteId }) => voiceNoteId === entry.id)?.metAt ?? entry.at
    const isLogged = lastTouch !== undefined && differenceInDays(at, lastTouch.at) < 1
    return { at, text, isLogged }
  }
  return null
}

function listFacts(acceptedItems: Extraction[]): Extraction[] {
  const facts = acceptedItems.filter(({ kind }) => kind === 'interest' || kind === 'context')
  return [...new Map(facts.map((fact) => [fact.text.toLowerCase(), fact])).values()]
}

/** Includes the items about other people from a note that covers several. */
function listAcceptedItems(database: Queries, contactId: string): Promise<Extraction[]> {
  const isRelated = or(
    eq(extractions.contactId, contactId),
    isSharedNote(database, extractions.voiceNoteId, contactId),
  )
  return database
    .select(getTableColumns(extractions))
    .from(extractions)
    .leftJoin(voiceNotes, eq(voiceNotes.id, extractions.voiceNoteId))
    .where(and(isRelated, eq(extractions.accepted, true)))
    .orderBy(desc(voiceNotes.recordedAt), extractions.rank)
}

function listFollowUps(database: Queries, contactId: string): Promise<FollowUp[]> {
  return database
    .select()
    .from(followUps)
    .where(eq(followUps.contactId, contactId))
    .orderBy(isNull(followUps.dueDate), followUps.dueDate, followUps.createdAt)
}

/** Everything that Contact detail shows, or null if the contact does not exist. */
export async function readContactBrief(
  database: Queries,
  contactId: string,
): Promise<ContactBrief | null> {
  // Queued together, the statements do not each wait behind a sync transaction.
  const [contact, tags, followUpRows, timeline, acceptedItems, contactWins, noteLinks] =
    await Promise.all([
      readRecord(database, 'contacts', contactId),
      listContactTags(database, contactId),
      listFollowUps(database, contactId),
      listTimelineEntries(database, contactId),
      listAcceptedItems(database, contactId),
      readContactWins(database, contactId),
      database.select().from(noteContacts).where(eq(noteContacts.contactId, contactId)),
    ])
  if (!contact) return null
  return {
    contact,
    tags,
    lastConversation: findLastConversation(timeline, acceptedItems, noteLinks),
    followUps: followUpRows,
    facts: listFacts(acceptedItems.filter((item) => item.contactId === contactId)),
    timeline,
    contactWins,
  }
}

export function buildContactBriefQuery(contactId: string): LocalQuery<ContactBrief | null> {
  return {
    queryKey: ['contactBrief', contactId],
    tables: [
      'contacts',
      'tags',
      'contactTags',
      'touches',
      'followUps',
      'voiceNotes',
      'noteContacts',
      'extractions',
      'signals',
      'wins',
    ],
    previewContactIds: [contactId],
    read: (database) => readContactBrief(database, contactId),
  }
}
