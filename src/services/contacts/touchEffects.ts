import { and, desc, eq, lte, max, ne } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { shortlistItems, shortlists, signals, touches } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { type Change, updateRecord, updateRecordLocally } from '@/services/sync/changes'
import { readRecord } from '@/services/sync/recordRows'
import { computeNextDueDate } from '@/utils/contacts/cadence'
import { toCalendarDate } from '@/utils/time/dates'

import { readTimezone } from './readTimezone'

/** A touch after a write. `at` is null if the write deletes it. */
type ChangedTouch = { id: string; contactId: string; at: string | null }

async function findLastTouchTime(database: Queries, touch: ChangedTouch): Promise<string | null> {
  const [latestOther] = await database
    .select({ at: max(touches.at) })
    .from(touches)
    .where(and(eq(touches.contactId, touch.contactId), ne(touches.id, touch.id)))
  const times = [touch.at, latestOther?.at].filter((time) => typeof time === 'string')
  return times.sort().at(-1) ?? null
}

/** The contact's item on the newest shortlist is done exactly when a touch is that recent. */
async function listItemChanges(
  database: Queries,
  contactId: string,
  lastTouchDate: string | null,
): Promise<Change[]> {
  const shortlist = await database.select().from(shortlists).orderBy(desc(shortlists.date)).get()
  if (!shortlist) return []
  const item = await database
    .select()
    .from(shortlistItems)
    .where(
      and(eq(shortlistItems.shortlistId, shortlist.id), eq(shortlistItems.contactId, contactId)),
    )
    .get()
  const isDone = lastTouchDate !== null && lastTouchDate >= shortlist.date
  if (!item || isDone === (item.state === 'done')) return []
  // With snoozedUntil in the edit, its inverse restores a snooze in full.
  const fields = { state: isDone ? 'done' : 'open', snoozedUntil: null } as const
  return [updateRecord('shortlistItems', item.id, fields)]
}

async function listSignalChanges(
  database: Queries,
  contactId: string,
  lastTouchAt: string | null,
): Promise<Change[]> {
  if (lastTouchAt === null) return []
  const rows = await database
    .select({ id: signals.id })
    .from(signals)
    .where(
      and(
        eq(signals.contactId, contactId),
        eq(signals.read, false),
        lte(signals.detectedAt, lastTouchAt),
      ),
    )
  return rows.map(({ id }) => updateRecordLocally('signals', id, { read: true }))
}

/** Returns what the server derives from `touch`, so that the device shows it while offline. */
export async function listTouchEffects(account: Account, touch: ChangedTouch): Promise<Change[]> {
  const { database } = account
  const contact = await readRecord(database, 'contacts', touch.contactId)
  if (!contact) return []
  const timezone = await readTimezone(account)
  const lastTouchAt = await findLastTouchTime(database, touch)
  const nextDueAt = computeNextDueDate({ ...contact, lastTouchAt }, timezone)
  const lastTouchDate = lastTouchAt && toCalendarDate(lastTouchAt, timezone)
  return [
    updateRecordLocally('contacts', contact.id, { lastTouchAt, nextDueAt }),
    ...(await listItemChanges(database, contact.id, lastTouchDate)),
    ...(await listSignalChanges(database, contact.id, lastTouchAt)),
  ]
}
