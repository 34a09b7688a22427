import { and, count, desc, eq, getTableColumns, sql } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, signals } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { SignalWithContact } from '@/types/signals'

const TIER_RANK = sql`CASE ${contacts.tier} WHEN 'top' THEN 0 WHEN 'warm' THEN 1 ELSE 2 END`

/** The signals that are not dismissed: unread first, then newest first, then by tier. */
export function listSignals(database: Queries, limit: number): Promise<SignalWithContact[]> {
  return database
    .select({ ...getTableColumns(signals), contactName: contacts.name, contactTier: contacts.tier })
    .from(signals)
    .innerJoin(contacts, eq(contacts.id, signals.contactId))
    .where(eq(signals.dismissed, false))
    .orderBy(signals.read, desc(signals.detectedAt), TIER_RANK, contacts.sortName)
    .limit(limit)
}

export function buildSignalsQuery(limit: number): LocalQuery<SignalWithContact[]> {
  return {
    queryKey: ['signals', limit],
    tables: ['signals', 'contacts'],
    read: (database) => listSignals(database, limit),
  }
}

const isUnread = and(eq(signals.dismissed, false), eq(signals.read, false))

export async function countUnreadSignals(database: Queries): Promise<number> {
  const [row] = await database
    .select({ signalCount: count() })
    .from(signals)
    .innerJoin(contacts, eq(contacts.id, signals.contactId))
    .where(isUnread)
  return row?.signalCount ?? 0
}

export function buildUnreadSignalCountQuery(): LocalQuery<number> {
  return {
    queryKey: ['unreadSignalCount'],
    tables: ['signals', 'contacts'],
    read: countUnreadSignals,
  }
}

export function markSignalRead(account: Account, signalId: string): Promise<WriteResult> {
  return account.records.write([updateRecord('signals', signalId, { read: true })])
}

export async function markAllSignalsRead(account: Account): Promise<WriteResult> {
  const rows = await account.database.select({ id: signals.id }).from(signals).where(isUnread)
  return account.records.write(rows.map(({ id }) => updateRecord('signals', id, { read: true })))
}

export function dismissSignal(account: Account, signalId: string): Promise<WriteResult> {
  return account.records.write([updateRecord('signals', signalId, { dismissed: true, read: true })])
}
