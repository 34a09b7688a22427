import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { type OpenFollowUp, readOpenFollowUps } from '@/services/followUps/readOpenFollowUps'
import type { FollowUp } from '@/types/contacts'
import { addCalendarDays, toCalendarDate } from '@/utils/time/dates'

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
): Promise<OpenFollowUp[]> {
  const lastDueDate = addCalendarDays(today, LOOKAHEAD_DAYS)
  return (await readOpenFollowUps(database)).filter(({ followUp }) =>
    followUp.dueDate === null
      ? computeFollowUpStartDate(followUp, timezone) <= today
      : followUp.dueDate <= lastDueDate,
  )
}

export function buildDueFollowUpsQuery(
  today: string,
  timezone: string,
): LocalQuery<OpenFollowUp[]> {
  return {
    queryKey: ['dueFollowUps', today, timezone],
    tables: ['followUps', 'contacts'],
    read: (database) => readDueFollowUps(database, today, timezone),
  }
}
