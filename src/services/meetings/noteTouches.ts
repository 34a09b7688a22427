/** A note covers everyone who has a touch with its id, besides the contact that it belongs to. */
import { min } from 'date-fns'
import { and, eq } from 'drizzle-orm'

import { readTimezone } from '@/services/contacts/readTimezone'
import { deleteTouch, listTouchCreationChanges } from '@/services/contacts/touches'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, touches } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { type Change, updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Touch } from '@/types/contacts'
import type { Attendee, Meeting } from '@/types/meetings'
import type { VoiceNote } from '@/types/notes'
import { toCalendarDate } from '@/utils/time/dates'

import { ATTENDEE_COLUMNS } from './meetings'

export type NoteTouch = { touch: Touch; contact: Attendee }

export function buildNoteTouchesQuery(voiceNoteId: string): LocalQuery<NoteTouch[]> {
  return {
    queryKey: ['noteTouches', voiceNoteId],
    tables: ['touches', 'contacts'],
    read: (database) => listNoteTouches(database, voiceNoteId),
  }
}

function listNoteTouches(database: Queries, voiceNoteId: string): Promise<NoteTouch[]> {
  return database
    .select({ touch: touches, contact: ATTENDEE_COLUMNS })
    .from(touches)
    .innerJoin(contacts, eq(contacts.id, touches.contactId))
    .where(eq(touches.voiceNoteId, voiceNoteId))
    .orderBy(contacts.sortName)
}

type NoteLink = { voiceNoteId: string; contactId: string; at: string; meetingId?: string }

/** Links the touch that already logs the meeting, and creates one only if there is none. */
async function listLinkChanges(account: Account, link: NoteLink): Promise<Change[]> {
  const { voiceNoteId, contactId, at, meetingId } = link
  const timezone = await readTimezone(account)
  const meetingTouches = await account.database
    .select()
    .from(touches)
    .where(and(eq(touches.contactId, contactId), eq(touches.channel, 'meeting')))
  const sameDayTouches = meetingTouches.filter(
    (touch) => toCalendarDate(touch.at, timezone) === toCalendarDate(at, timezone),
  )
  const existingTouch =
    sameDayTouches.find((touch) => touch.meetingId === meetingId || touch.at === at) ??
    sameDayTouches.find((touch) => !touch.voiceNoteId && !(meetingId && touch.meetingId))
  if (existingTouch) return [updateRecord('touches', existingTouch.id, { voiceNoteId })]
  return listTouchCreationChanges(account, { contactId, channel: 'meeting', at, voiceNoteId })
}

/** Makes the note cover the meeting's attendees, and ends "How did it go?". */
export async function linkNoteToMeeting(
  account: Account,
  voiceNoteId: string,
  meeting: Meeting,
): Promise<void> {
  const at = min([meeting.startsAt, account.clock.now()]).toISOString()
  const changeLists = await Promise.all(
    meeting.attendees.map(({ id: contactId }) =>
      listLinkChanges(account, { voiceNoteId, contactId, at, meetingId: meeting.id }),
    ),
  )
  await account.records.write([
    ...changeLists.flat(),
    updateRecord('meetings', meeting.id, { isReviewed: true }),
  ])
}

/** The contact's touch gets the time of the note's meeting, or else of the note. */
export async function addContactToNote(
  account: Account,
  note: VoiceNote,
  contactId: string,
): Promise<WriteResult> {
  const [noteTouch] = await listNoteTouches(account.database, note.id)
  const at = noteTouch?.touch.at ?? note.recordedAt
  return account.records.write(
    await listLinkChanges(account, { voiceNoteId: note.id, contactId, at }),
  )
}

/** Deletes the touch too, unless the calendar or its own text says that the meeting took place. */
export function removeContactFromNote(account: Account, touch: Touch): Promise<WriteResult> {
  if (!touch.meetingId && !touch.note) return deleteTouch(account, touch)
  return account.records.write([updateRecord('touches', touch.id, { voiceNoteId: null })])
}
