import { and, asc, eq, lte } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, followUps } from '@/services/database/tables'
import type { FollowUp } from '@/types/contacts'
import { addCalendarDays } from '@/utils/time/dates'

export type DueFollowUp = { followUp: FollowUp; contactName: string }

const LOOKAHEAD_DAYS = 2

/** Reads the open follow-ups that are overdue or due within two days, earliest first. */
export async function readDueFollowUps(database: Queries, today: string): Promise<DueFollowUp[]> {
  const lastDueDate = addCalendarDays(today, LOOKAHEAD_DAYS)
  return database
    .select({ followUp: followUps, contactName: contacts.name })
    .from(followUps)
    .innerJoin(contacts, eq(contacts.id, followUps.contactId))
    .where(and(eq(followUps.done, false), lte(followUps.dueDate, lastDueDate)))
    .orderBy(asc(followUps.dueDate), asc(followUps.createdAt))
}

export function buildDueFollowUpsQuery(today: string): LocalQuery<DueFollowUp[]> {
  return {
    queryKey: ['dueFollowUps', today],
    tables: ['followUps', 'contacts'],
    read: (database) => readDueFollowUps(database, today),
  }
}
