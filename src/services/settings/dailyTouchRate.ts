import { and, count, eq } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts } from '@/services/database/tables'
import { getCadenceDays } from '@/utils/contacts/cadence'
import { formatCount } from '@/utils/text'

/** The touches a day that keep every cadence. Deferred and archived contacts ask for none. */
async function computeDailyTouchRate(database: Queries): Promise<number> {
  const groups = await database
    .select({ tier: contacts.tier, cadenceDays: contacts.cadenceDays, contactCount: count() })
    .from(contacts)
    .where(and(eq(contacts.isCadenceDeferred, false), eq(contacts.isArchived, false)))
    .groupBy(contacts.tier, contacts.cadenceDays)
  return groups.reduce((rate, group) => rate + group.contactCount / getCadenceDays(group), 0)
}

export function buildDailyTouchRateQuery(): LocalQuery<number> {
  return {
    queryKey: ['dailyTouchRate'],
    tables: ['contacts'],
    read: computeDailyTouchRate,
  }
}

export function formatDailyTouchRate(rate: number, shortlistSize: number): string {
  if (rate < 1) return 'Your cadences ask for less than 1 touch a day.'
  const touchCount = Math.round(rate)
  const summary = `Your cadences ask for about ${formatCount(touchCount, 'touch', 'touches')} a day.`
  if (touchCount <= shortlistSize) return summary
  return `${summary} That's more than your list holds, so some people will wait longer.`
}
