import { and, count, desc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, signals } from '@/services/database/tables'
import { TIER_RANK } from '@/services/keyPeople/tierRank'
import type { Account } from '@/services/session/openAccount'
import { updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Contact, Tier } from '@/types/contacts'
import type { Signal, SignalWithContact } from '@/types/signals'

/** A signal matches any value of each non-empty list, and both lists. */
export type SignalFilters = { tiers: Tier[]; types: Signal['type'][] }

export const NO_SIGNAL_FILTERS: SignalFilters = { tiers: [], types: [] }

const SIGNAL_TABLES = ['signals', 'contacts'] as const

export function hasSignalFilters({ tiers, types }: SignalFilters): boolean {
  return tiers.length + types.length > 0
}

/** The matching signals that are not dismissed, of contacts that are not archived. */
function selectSignals(database: Queries, { tiers, types }: SignalFilters, condition?: SQL) {
  return database
    .select({
      ...getTableColumns(signals),
      contactName: contacts.name,
      contactTier: contacts.tier,
      contactTitle: contacts.title,
      contactCompany: contacts.company,
    })
    .from(signals)
    .innerJoin(contacts, eq(contacts.id, signals.contactId))
    .where(
      and(
        eq(signals.dismissed, false),
        eq(contacts.isArchived, false),
        tiers.length > 0 ? inArray(contacts.tier, tiers) : undefined,
        types.length > 0 ? inArray(signals.type, types) : undefined,
        condition,
      ),
    )
}

/** The feed: unread first, then by the contact's tier and relevance, then newest first. */
export function buildSignalsQuery(
  filters: SignalFilters,
  limit: number,
): LocalQuery<SignalWithContact[]> {
  return {
    queryKey: ['signals', filters, limit],
    tables: SIGNAL_TABLES,
    read: (database) =>
      selectSignals(database, filters)
        .orderBy(
          signals.read,
          TIER_RANK,
          desc(contacts.relevance),
          desc(signals.detectedAt),
          contacts.sortName,
        )
        .limit(limit),
  }
}

export function buildNewestSignalsQuery(limit: number): LocalQuery<SignalWithContact[]> {
  return {
    queryKey: ['newestSignals', limit],
    tables: SIGNAL_TABLES,
    read: (database) =>
      selectSignals(database, NO_SIGNAL_FILTERS).orderBy(desc(signals.detectedAt)).limit(limit),
  }
}

export async function listSignalIds(database: Queries, filters: SignalFilters): Promise<string[]> {
  return (await selectSignals(database, filters)).map(({ id }) => id)
}

export async function countUnreadSignals(database: Queries): Promise<number> {
  const [row] = await database
    .select({ signalCount: count() })
    .from(signals)
    .innerJoin(contacts, eq(contacts.id, signals.contactId))
    .where(
      and(eq(signals.dismissed, false), eq(signals.read, false), eq(contacts.isArchived, false)),
    )
  return row?.signalCount ?? 0
}

export function buildUnreadSignalCountQuery(): LocalQuery<number> {
  return { queryKey: ['unreadSignalCount'], tables: SIGNAL_TABLES, read: countUnreadSignals }
}

/** A signal that the last touch already answered is no longer a reason to write. */
export function isSignalUnanswered(
  signal: Signal | null,
  contact: Pick<Contact, 'lastTouchAt'>,
): signal is Signal {
  return signal !== null && signal.detectedAt > (contact.lastTouchAt ?? '')
}

export function markSignalRead(account: Account, signalId: string): Promise<WriteResult> {
  return account.records.write([updateRecord('signals', signalId, { read: true })])
}

export async function markSignalsRead(
  account: Account,
  filters: SignalFilters,
): Promise<WriteResult> {
  const rows = await selectSignals(account.database, filters, eq(signals.read, false))
  return account.records.write(rows.map(({ id }) => updateRecord('signals', id, { read: true })))
}

export function dismissSignals(
  account: Account,
  signalIds: readonly string[],
): Promise<WriteResult> {
  return account.records.write(
    signalIds.map((id) => updateRecord('signals', id, { dismissed: true, read: true })),
  )
}
