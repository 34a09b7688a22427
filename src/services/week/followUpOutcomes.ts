/** Whether the follow-ups that the user owes were kept or slipped. */
import { and, desc, eq, gte, lt, or } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { contacts, followUps } from '@/services/database/tables'
import type { FollowUp } from '@/types/contacts'
import type { Person, WeekContext } from '@/types/week'
import { addCalendarDays, toCalendarDate } from '@/utils/time/dates'
import { findStartOfDay } from '@/utils/time/weeks'

import { PERSON_COLUMNS } from './personColumns'

export const OUTCOME_DAY_COUNT = 30

/** `late` and `overdue` both slipped; a late one has been completed since. */
export type FollowUpOutcome = 'kept' | 'late' | 'overdue'

export type JudgedFollowUp = Pick<FollowUp, 'id' | 'text' | 'dueDate'> & {
  person: Person
  completedOn: string | null
}

export type FollowUpOutcomes = Record<FollowUpOutcome, JudgedFollowUp[]>

function getOutcome({ dueDate, completedOn }: JudgedFollowUp): FollowUpOutcome {
  if (completedOn === null) return 'overdue'
  return dueDate === null || completedOn <= dueDate ? 'kept' : 'late'
}

/** Covers those completed in the last `OUTCOME_DAY_COUNT` days, and every overdue one. */
export async function readFollowUpOutcomes(
  database: Queries,
  { today, timezone }: WeekContext,
): Promise<FollowUpOutcomes> {
  const startsAt = findStartOfDay(addCalendarDays(today, 1 - OUTCOME_DAY_COUNT), timezone)
  const { id, text, dueDate, done, completedAt } = followUps
  const rows = await database
    .select({ id, text, dueDate, completedAt, person: PERSON_COLUMNS })
    .from(followUps)
    .innerJoin(contacts, eq(contacts.id, followUps.contactId))
    .where(
      and(
        eq(followUps.owner, 'user'),
        or(gte(completedAt, startsAt), and(eq(done, false), lt(dueDate, today))),
      ),
    )
    .orderBy(desc(completedAt), dueDate)

  const outcomes: FollowUpOutcomes = { kept: [], late: [], overdue: [] }
  for (const row of rows) {
    const completedOn = row.completedAt && toCalendarDate(row.completedAt, timezone)
    const followUp = { ...row, completedOn }
    outcomes[getOutcome(followUp)].push(followUp)
  }
  return outcomes
}
