/** A note covers everyone who is linked to it, besides the contact that it belongs to. */
import { min } from 'date-fns'
import { and, eq, isNotNull, isNull } from 'drizzle-orm'

import { readTimezone } from '@/services/contacts/readTimezone'
import { listTouchCreationChanges, listTouchDeletionChanges } from '@/services/contacts/touches'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, noteContacts, touches } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { type Change, createRecord, deleteRecord, updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Touch } from '@/types/contacts'
import type { Attendee, Meeting } from '@/types/meetings'
import type { VoiceNote } from '@/types/notes'
import type { RecordOf } from '@/types/records'
import { toCalendarDate } from '@/utils/time/dates'

import { ATTENDEE_COLUMNS } from './meetings'

export function buildLinkedContactsQuery(voiceNoteId: string): LocalQuery<Attendee[]> {
  return {
    queryKey: ['linkedContacts', voiceNoteId],
    tables: ['noteContacts', 'contacts'],
    read: (database) => listLinkedContacts(database, voiceNoteId),
  }
}

/** A merge, or two devices, can link a contact twice. */
function listLinkedContacts(database: Queries, voiceNoteId: string): Promise<Attendee[]> {
  return database
    .selectDistinct(ATTENDEE_COLUMNS)
    .from(noteContacts)
    .innerJoin(contacts, eq(contacts.id, noteContacts.contactId))
    .where(eq(noteContacts.voiceNoteId, voiceNoteId))
    .orderBy(contacts.sortName)
}

type NoteLink = { voiceNoteId: string; contactId: string; at: string; meetingId?: string }

/** The contact's meeting touch of that day that stands for this meeting. */
async function findMeetingTouch(account: Account, link: NoteLink): Promise<Touch | undefined> {
  const { contactId, at, meetingId } = link
  const timezone = await readTimezone(account)
  const meetingTouches = await account.database
    .select()
    .from(touches)
    .where(and(eq(touches.contactId, contactId), eq(touches.channel, 'meeting')))
  const candidates = meetingTouches
    .filter((touch) => toCalendarDate(touch.at, timezone) === toCalendarDate(at, timezone))
    .filter((touch) => !meetingId || !touch.meetingId || touch.meetingId === meetingId)
  return candidates.find((touch) => touch.at === at) ?? candidates[0]
}

/** Links the contact, and logs the meeting unless a touch already does. */
async function listLinkChanges(account: Account, link: NoteLink): Promise<Change[]> {
  const { voiceNoteId, contactId, at } = link
  const touch = await findMeetingTouch(account, link)
  const touchChanges = touch
    ? []
    : await listTouchCreationChanges(account, { contactId, channel: 'meeting', at, voiceNoteId })
  const metAt = touch?.at ?? at
  return [
    ...touchChanges,
    createRecord('noteContacts', account.createId(), { voiceNoteId, contactId, metAt }),
  ]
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
  const [otherLink] = await account.database
    .select()
    .from(noteContacts)
    .where(eq(noteContacts.voiceNoteId, note.id))
  const at = otherLink?.metAt ?? note.recordedAt
  return account.records.write(
    await listLinkChanges(account, { voiceNoteId: note.id, contactId, at }),
  )
}

/**
 * Deletes the touch that a note logged too, unless the calendar, its own text or another note
 * confirms it.
 */
export async function removeContactFromNote(
  account: Account,
  voiceNoteId: string,
  contactId: string,
): Promise<WriteResult> {
  const { database } = account
  const links = await database
    .select()
    .from(noteContacts)
    .where(eq(noteContacts.contactId, contactId))
  const removedLinks = links.filter((link) => link.voiceNoteId === voiceNoteId)
  const otherLinks = links.filter((link) => link.voiceNoteId !== voiceNoteId)
  const noteTouches = await database
    .select()
    .from(touches)
    .where(
      and(
        eq(touches.contactId, contactId),
        isNotNull(touches.voiceNoteId),
        isNull(touches.meetingId),
        isNull(touches.note),
      ),
    )
  const unconfirmedTouch = noteTouches.find(
    (touch) =>
      removedLinks.some((link) => isLinkedTouch(link, touch)) &&
      !otherLinks.some((link) => isLinkedTouch(link, touch)),
  )
  return account.records.write([
    ...removedLinks.map(({ id }) => deleteRecord('noteContacts', id)),
    ...(unconfirmedTouch ? await listTouchDeletionChanges(account, unconfirmedTouch) : []),
  ])
}

function isLinkedTouch(link: RecordOf<'noteContacts'>, touch: Touch): boolean {
  return link.voiceNoteId === touch.voiceNoteId || link.metAt === touch.at
}
