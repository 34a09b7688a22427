import { and, asc, eq, isNull, lte, or } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, followUps } from '@/services/database/tables'
import type { FollowUp } from '@/types/contacts'
import { addCalendarDays, toCalendarDate } from '@/utils/time/dates'

export type DueFollowUp = { followUp: FollowUp; contactName: string }

const LOOKAHEAD_DAYS = 2
/** An undated follow-up is due from its third day. */
const UNDATED_DELAY_DAYS = 2

/** The first day on which a follow-up is due. */
export function computeFollowUpStartDate(followUp: FollowUp, timezone: string): string {
  const createdOn = toCalendarDate(followUp.createdAt, timezone)
  if (followUp.dueDate === null) return addCalendarDays(createdOn, UNDATED_DELAY_DAYS)
  const lookaheadDate = addCalendarDays(followUp.dueDate, -LOOKAHEAD_DAYS)
  return lookaheadDate > createdOn ? lookaheadDate : createdOn
}

/** Reads the open follow-ups that are due: dated ones earliest first, then undated ones. */
export async function readDueFollowUps(
  database: Queries,
  today: string,
  timezone: string,
): Promise<DueFollowUp[]> {
  const lastDueDate = addCalendarDays(today, LOOKAHEAD_DAYS)
  const isUndated = isNull(followUps.dueDate)
  const rows = await database
    .select({ followUp: followUps, contactName: contacts.name })
    .from(followUps)
    .innerJoin(contacts, eq(contacts.id, followUps.contactId))
    .where(and(eq(followUps.done, false), or(isUndated, lte(followUps.dueDate, lastDueDate))))
    .orderBy(isUndated, asc(followUps.dueDate), asc(followUps.createdAt))
  return rows.filter(
    ({ followUp }) =>
      followUp.dueDate !== null || computeFollowUpStartDate(followUp, timezone) <= today,
  )
}

export function buildDueFollowUpsQuery(today: string, timezone: string): LocalQuery<DueFollowUp[]> {
  return {
    queryKey: ['dueFollowUps', today, timezone],
    tables: ['followUps', 'contacts'],
    read: (database) => readDueFollowUps(database, today, timezone),
  }
}
