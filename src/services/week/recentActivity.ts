/** Touches, notes, completed follow-ups and wins of every contact, in one list. */
import { desc, eq, inArray, isNotNull, lte, not, sql } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, followUps, touches, voiceNotes, wins } from '@/services/database/tables'
import type { TouchChannel } from '@/types/contacts'
import type { Person, WeekContext } from '@/types/week'
import { toCalendarDate } from '@/utils/time/dates'

import { PERSON_COLUMNS } from './personColumns'

type ActivityDetail =
  { kind: 'touch'; channel: TouchChannel } | { kind: 'note' | 'followUp' | 'win' }

type UndatedActivity = ActivityDetail & {
  id: string
  /** Orders the entries of one date. */
  at: string
  people: Person[]
  text: string | null
}

export type Activity = UndatedActivity & { date: string }

/** The touches of one instant and channel, such as a meeting's, are one entry. */
async function readTouches(database: Queries, limit: number): Promise<UndatedActivity[]> {
  const latestTimes = database
    .selectDistinct({ at: touches.at })
    .from(touches)
    .orderBy(desc(touches.at))
    .limit(limit)
  const rows = await database
    .select({
      id: sql<string>`min(${touches.id})`,
      at: touches.at,
      channel: touches.channel,
      // A note that differs between the people is not the entry's.
      text: sql<
        string | null
      >`CASE WHEN count(DISTINCT ${touches.note}) = 1 THEN max(${touches.note}) END`,
      people: sql`json_group_array(DISTINCT json_object(
        'id', ${contacts.id}, 'name', ${contacts.name}, 'tier', ${contacts.tier}
      ))`.mapWith((json: string): Person[] => JSON.parse(json)),
    })
    .from(touches)
    .innerJoin(contacts, eq(contacts.id, touches.contactId))
    .where(inArray(touches.at, latestTimes))
    .groupBy(touches.at, touches.channel, touches.meetingId)
  return rows.map(({ people, ...row }) => ({
    ...row,
    kind: 'touch',
    people: people.sort((first, second) => first.name.localeCompare(second.name)),
  }))
}

/** Leaves out a note that was typed into a touch, which that touch shows. */
async function readNotes(database: Queries, limit: number): Promise<UndatedActivity[]> {
  const { id, recordedAt, transcript } = voiceNotes
  const rows = await database
    .select({ id, at: recordedAt, text: transcript, person: PERSON_COLUMNS })
    .from(voiceNotes)
    .innerJoin(contacts, eq(contacts.id, voiceNotes.contactId))
    .where(not(voiceNotes.isTouchNote))
    .orderBy(desc(recordedAt))
    .limit(limit)
  return rows.map(({ person, ...row }) => ({ ...row, kind: 'note', people: [person] }))
}

async function readCompletions(database: Queries, limit: number): Promise<UndatedActivity[]> {
  const { id, text, completedAt } = followUps
  const rows = await database
    .select({ id, text, at: sql<string>`${completedAt}`, person: PERSON_COLUMNS })
    .from(followUps)
    .innerJoin(contacts, eq(contacts.id, followUps.contactId))
    .where(isNotNull(completedAt))
    .orderBy(desc(completedAt))
    .limit(limit)
  return rows.map(({ person, ...row }) => ({ ...row, kind: 'followUp', people: [person] }))
}

async function readWins(database: Queries, today: string, limit: number): Promise<Activity[]> {
  const { id, text, wonOn, createdAt } = wins
  const rows = await database
    .select({ id, text, date: wonOn, at: createdAt, person: PERSON_COLUMNS })
    .from(wins)
    .innerJoin(contacts, eq(contacts.id, wins.contactId))
    .where(lte(wonOn, today))
    .orderBy(desc(wonOn), desc(createdAt))
    .limit(limit)
  return rows.map(({ person, ...row }) => ({ ...row, kind: 'win', people: [person] }))
}

/** The latest `limit` entries, latest first. */
export async function readRecentActivity(
  database: Queries,
  { today, timezone }: WeekContext,
  limit: number,
): Promise<Activity[]> {
  const [winEntries, ...undatedEntries] = await Promise.all([
    readWins(database, today, limit),
    ...[readTouches, readNotes, readCompletions].map((read) => read(database, limit)),
  ])
  return undatedEntries
    .flat()
    .map((entry): Activity => ({ ...entry, date: toCalendarDate(entry.at, timezone) }))
    .concat(winEntries)
    .sort(
      (first, second) =>
        Date.parse(second.date) - Date.parse(first.date) ||
        Date.parse(second.at) - Date.parse(first.at),
    )
    .slice(0, limit)
}

export const ACTIVITY_TABLES = ['contacts', 'touches', 'voiceNotes', 'followUps', 'wins'] as const

export function buildActivityQuery(context: WeekContext, limit: number): LocalQuery<Activity[]> {
  return {
    queryKey: ['recentActivity', context, limit],
    tables: ACTIVITY_TABLES,
    read: (database) => readRecentActivity(database, context, limit),
  }
}
