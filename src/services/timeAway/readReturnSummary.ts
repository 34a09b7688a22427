import { and, count, desc, eq, gte, inArray, isNull, lte, or } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, signals } from '@/services/database/tables'
import type { Contact } from '@/types/contacts'
import type { RecordOf } from '@/types/records'
import { addCalendarDays, toCalendarDate } from '@/utils/time/dates'

type Signal = RecordOf<'signals'>
type Period = { since: string; today: string; timezone: string }

export type ReturnSummary = {
  /** Top contacts with news or past their due date: news first, then the longest overdue. */
  topContacts: { contact: Contact; signal: Signal | null }[]
  /** The other contacts who came due during the pause. */
  otherDueCount: number
  otherSignalCount: number
}

/** Newest first. Read signals count too, because the server marks a birthday read after a week. */
async function readMissedSignals(database: Queries, { since, timezone }: Period) {
  const rows = await database
    .select({ signal: signals, tier: contacts.tier })
    .from(signals)
    .innerJoin(contacts, eq(contacts.id, signals.contactId))
    .where(
      and(
        gte(signals.detectedAt, addCalendarDays(since, -1)),
        eq(signals.dismissed, false),
        eq(contacts.isArchived, false),
        or(isNull(contacts.lastTouchAt), lte(contacts.lastTouchAt, signals.detectedAt)),
      ),
    )
    .orderBy(desc(signals.detectedAt))
  return rows.filter(({ signal }) => toCalendarDate(signal.detectedAt, timezone) >= since)
}

export async function readReturnSummary(database: Queries, period: Period): Promise<ReturnSummary> {
  const missedSignals = await readMissedSignals(database, period)
  const topSignals = missedSignals.filter(({ tier }) => tier === 'top').map(({ signal }) => signal)
  const isDue = and(
    eq(contacts.isArchived, false),
    eq(contacts.isCadenceDeferred, false),
    lte(contacts.nextDueAt, period.today),
    or(isNull(contacts.snoozedUntil), lte(contacts.snoozedUntil, period.today)),
  )
  const hasNews = inArray(
    contacts.id,
    topSignals.map(({ contactId }) => contactId),
  )
  const [topRows, otherDue] = await Promise.all([
    database
      .select()
      .from(contacts)
      .where(and(eq(contacts.tier, 'top'), or(isDue, hasNews)))
      .orderBy(desc(hasNews), contacts.nextDueAt, contacts.sortName),
    database
      .select({ count: count() })
      .from(contacts)
      .where(
        and(
          isDue,
          inArray(contacts.tier, ['warm', 'other']),
          gte(contacts.nextDueAt, period.since),
        ),
      )
      .get(),
  ])
  return {
    topContacts: topRows.map((contact) => ({
      contact,
      signal: topSignals.find(({ contactId }) => contactId === contact.id) ?? null,
    })),
    otherDueCount: otherDue?.count ?? 0,
    otherSignalCount: missedSignals.filter(({ tier, signal }) => tier !== 'top' && !signal.read)
      .length,
  }
}

export function buildReturnSummaryQuery(period: Period): LocalQuery<ReturnSummary> {
  return {
    queryKey: ['returnSummary', period],
    tables: ['contacts', 'signals'],
    read: (database) => readReturnSummary(database, period),
  }
}
