/** The meetings, birthdays and follow-ups of today and the next 6 days. */
import { isLeapYear, parseISO } from 'date-fns'
import { and, between, eq, inArray, isNotNull, not, sql } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { contacts, followUps } from '@/services/database/tables'
import { hasEnded } from '@/services/meetings/agenda'
import { readMeetingsBetween } from '@/services/meetings/meetings'
import type { FollowUp } from '@/types/contacts'
import type { Meeting } from '@/types/meetings'
import type { Person, WeekContext } from '@/types/week'
import { addCalendarDays, toCalendarDate } from '@/utils/time/dates'
import { DAYS_PER_WEEK, findStartOfDay } from '@/utils/time/weeks'

import { PERSON_COLUMNS } from './personColumns'

export type AgendaEntry = { id: string; date: string } & (
  | { kind: 'meeting'; meeting: Meeting }
  | { kind: 'birthday'; person: Person }
  | ({ kind: 'followUp'; person: Person } & Pick<FollowUp, 'text' | 'owner'>)
)

/** Outside leap years, 29 February is celebrated on the 28th, as the server's signal has it. */
function listBirthdayKeys(date: string): string[] {
  const monthDay = date.slice(5)
  return monthDay === '02-28' && !isLeapYear(parseISO(date)) ? [monthDay, '02-29'] : [monthDay]
}

async function readBirthdays(database: Queries, today: string): Promise<AgendaEntry[]> {
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(today, index))
  const monthDay = sql<string>`substr(${contacts.birthday}, -5)`
  const rows = await database
    .select({ person: PERSON_COLUMNS, monthDay })
    .from(contacts)
    .where(
      and(
        isNotNull(contacts.birthday),
        inArray(monthDay, dates.flatMap(listBirthdayKeys)),
        not(contacts.isArchived),
      ),
    )
  return dates.flatMap((date) =>
    rows
      .filter((row) => listBirthdayKeys(date).includes(row.monthDay))
      .map(({ person }) => ({ kind: 'birthday' as const, id: person.id, date, person })),
  )
}

async function readFollowUps(database: Queries, today: string): Promise<AgendaEntry[]> {
  const { id, text, owner, dueDate } = followUps
  const lastDate = addCalendarDays(today, DAYS_PER_WEEK - 1)
  const rows = await database
    .select({ id, text, owner, date: sql<string>`${dueDate}`, person: PERSON_COLUMNS })
    .from(followUps)
    .innerJoin(contacts, eq(contacts.id, followUps.contactId))
    .where(and(eq(followUps.done, false), between(dueDate, today, lastDate)))
    .orderBy(dueDate, followUps.createdAt)
  return rows.map((row) => ({ kind: 'followUp', ...row }))
}

async function readMeetings(
  database: Queries,
  { today, timezone }: WeekContext,
): Promise<AgendaEntry[]> {
  const meetings = await readMeetingsBetween(
    database,
    findStartOfDay(today, timezone),
    findStartOfDay(addCalendarDays(today, DAYS_PER_WEEK), timezone),
  )
  return meetings.map((meeting) => {
    const date = toCalendarDate(meeting.startsAt, timezone)
    return { kind: 'meeting', id: meeting.id, date, meeting }
  })
}

/** By date. A day has its birthdays, then its meetings in order, then its follow-ups. */
export async function readWeekAhead(
  database: Queries,
  context: WeekContext,
): Promise<AgendaEntry[]> {
  const entries = await Promise.all([
    readBirthdays(database, context.today),
    readMeetings(database, context),
    readFollowUps(database, context.today),
  ])
  return entries.flat().sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
}

export function omitEndedMeetings(entries: AgendaEntry[], now: Date): AgendaEntry[] {
  return entries.filter((entry) => entry.kind !== 'meeting' || !hasEnded(entry.meeting, now))
}
