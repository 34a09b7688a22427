import { subHours } from 'date-fns'
import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, meetings } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Attendee, Meeting } from '@/types/meetings'
import type { RecordOf } from '@/types/records'

/** A day before a date's UTC midnight covers yesterday, and 14 hours more every time zone. */
const RECENT_HOUR_COUNT = 24 + 14

export const ATTENDEE_COLUMNS = {
  id: contacts.id,
  name: contacts.name,
  tier: contacts.tier,
  isArchived: contacts.isArchived,
}

/** Leaves out meetings without a contact on this device, such as one over the plan limit. */
async function attachAttendees(
  database: Queries,
  records: RecordOf<'meetings'>[],
): Promise<Meeting[]> {
  const contactIds = JSON.stringify(records.flatMap((record) => record.contactIds))
  const allAttendees: Attendee[] = await database
    .select(ATTENDEE_COLUMNS)
    .from(contacts)
    .where(inArray(contacts.id, sql`(SELECT value FROM json_each(${contactIds}))`))
    .orderBy(contacts.isArchived, contacts.sortName)
  return records.flatMap((record) => {
    const [firstAttendee, ...others] = allAttendees.filter(({ id }) =>
      record.contactIds.includes(id),
    )
    return firstAttendee ? { ...record, attendees: [firstAttendee, ...others] } : []
  })
}

export async function readMeeting(database: Queries, meetingId: string): Promise<Meeting | null> {
  const records = await database.select().from(meetings).where(eq(meetings.id, meetingId))
  return (await attachAttendees(database, records))[0] ?? null
}

export function buildMeetingQuery(meetingId: string): LocalQuery<Meeting | null> {
  return {
    queryKey: ['meeting', meetingId],
    tables: ['meetings', 'contacts'],
    read: (database) => readMeeting(database, meetingId),
  }
}

/** The meetings that start at `startsAt` or later, and before `endsAt`, in order. */
export async function readMeetingsBetween(
  database: Queries,
  startsAt: string,
  endsAt: string,
): Promise<Meeting[]> {
  const records = await database
    .select()
    .from(meetings)
    .where(and(gte(meetings.startsAt, startsAt), lt(meetings.startsAt, endsAt)))
    .orderBy(meetings.startsAt, meetings.id)
  return attachAttendees(database, records)
}

/** The meetings of yesterday and later, in order. A few from the day before can be among them. */
export function buildRecentMeetingsQuery(today: string): LocalQuery<Meeting[]> {
  const earliestEnd = subHours(`${today}T00:00:00Z`, RECENT_HOUR_COUNT).toISOString()
  return {
    queryKey: ['recentMeetings', today],
    tables: ['meetings', 'contacts'],
    async read(database) {
      const records = await database
        .select()
        .from(meetings)
        .where(gte(meetings.endsAt, earliestEnd))
        .orderBy(meetings.startsAt, meetings.id)
      return attachAttendees(database, records)
    },
  }
}

export function markMeetingReviewed({ records }: Account, meetingId: string): Promise<WriteResult> {
  return records.write([updateRecord('meetings', meetingId, { isReviewed: true })])
}
