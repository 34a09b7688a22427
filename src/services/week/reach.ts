/** The people reached in each week: the unarchived contacts with a touch from any source. */
import { and, count, desc, eq, gte, lt, max, notInArray, type SQL, sql } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { IS_ARCHIVED } from '@/services/database/indexConditions'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, touches } from '@/services/database/tables'
import type { TouchChannel } from '@/types/contacts'
import type { Person, WeekContext } from '@/types/week'
import { addCalendarDays } from '@/utils/time/dates'
import { DAYS_PER_WEEK, findStartOfDay } from '@/utils/time/weeks'

import { PERSON_COLUMNS } from './personColumns'

export const WEEK_COUNT = 12

// Without the hint, SQLite prefers to scan a covering index of all contacts.
const ARCHIVED_IDS = sql`(SELECT id FROM ${contacts} INDEXED BY archivedContacts WHERE ${IS_ARCHIVED})`

export type WeeklyReach = { startDate: string; personCount: number }

/** `at` and `channel` are those of the person's latest touch in the week. */
export type ReachedPerson = {
  person: Person
  at: string
  channel: TouchChannel
  touchCount: number
}

/** Oldest first. The last one is the current week. */
export function listWeekStartDates(currentStartDate: string): string[] {
  return Array.from({ length: WEEK_COUNT }, (_, index) =>
    addCalendarDays(currentStartDate, (index + 1 - WEEK_COUNT) * DAYS_PER_WEEK),
  )
}

function findEndOfWeek(startDate: string, timezone: string): string {
  return findStartOfDay(addCalendarDays(startDate, DAYS_PER_WEEK), timezone)
}

function buildWeekCondition(startsAt: string, endsAt: string): SQL | undefined {
  return and(
    gte(touches.at, startsAt),
    lt(touches.at, endsAt),
    notInArray(touches.contactId, ARCHIVED_IDS),
  )
}

export async function readWeeklyReach(
  database: Queries,
  { weekStartDate, timezone }: WeekContext,
): Promise<WeeklyReach[]> {
  const startDates = listWeekStartDates(weekStartDate)
  const startTimes = startDates.map((startDate) => findStartOfDay(startDate, timezone))
  const subqueries = startTimes.map((startsAt, index) => {
    const endsAt = startTimes[index + 1] ?? findEndOfWeek(weekStartDate, timezone)
    return sql`(SELECT count(DISTINCT contactId) FROM ${touches} WHERE ${buildWeekCondition(startsAt, endsAt)})`
  })
  const [counts] = await database.values<number[]>(sql`SELECT ${sql.join(subqueries, sql`, `)}`)
  return startDates.map((startDate, index) => ({ startDate, personCount: counts?.[index] ?? 0 }))
}

/**
 * The mean of the finished weeks, from the first one with a touch, so that the weeks before an
 * account existed do not lower it. Null for fewer than two such weeks.
 */
export function computeAverageReach(weeks: WeeklyReach[]): number | null {
  const finishedWeeks = weeks.slice(0, -1)
  const firstIndex = finishedWeeks.findIndex(({ personCount }) => personCount > 0)
  const activeWeeks = firstIndex < 0 ? [] : finishedWeeks.slice(firstIndex)
  if (activeWeeks.length < 2) return null
  return activeWeeks.reduce((sum, { personCount }) => sum + personCount, 0) / activeWeeks.length
}

/** Latest first. */
export function buildReachedPeopleQuery(
  startDate: string,
  timezone: string,
): LocalQuery<ReachedPerson[]> {
  return {
    queryKey: ['reachedPeople', startDate, timezone],
    tables: ['touches', 'contacts'],
    read: (database) =>
      database
        .select({
          person: PERSON_COLUMNS,
          at: sql<string>`max(${touches.at})`,
          // SQLite takes a bare column from the row that has the maximum.
          channel: touches.channel,
          touchCount: count(),
        })
        .from(touches)
        .innerJoin(contacts, eq(contacts.id, touches.contactId))
        .where(
          buildWeekCondition(
            findStartOfDay(startDate, timezone),
            findEndOfWeek(startDate, timezone),
          ),
        )
        .groupBy(contacts.id)
        .orderBy(desc(max(touches.at)), contacts.sortName),
  }
}
