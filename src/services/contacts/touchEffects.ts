import { and, eq, gt, isNotNull, lte, max, ne } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { followUps, shortlistItems, signals, touches } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { type Change, updateRecord, updateRecordLocally } from '@/services/sync/changes'
import { readRecord } from '@/services/sync/recordRows'
import { computeFollowUpStartDate } from '@/services/today/readDueFollowUps'
import { findCurrentShortlist } from '@/services/today/readShortlist'
import type { Contact } from '@/types/contacts'
import { computeNextDueDate } from '@/utils/contacts/cadence'
import { toCalendarDate } from '@/utils/time/dates'

import { readTimezone } from './readTimezone'

/** A touch after a write. `at` is null if the write deletes it. */
type ChangedTouch = { id: string; contactId: string; at: string | null; isFromCard?: boolean }

async function findLastTouchTime(database: Queries, touch: ChangedTouch): Promise<string | null> {
  const [latestOther] = await database
    .select({ at: max(touches.at) })
    .from(touches)
    .where(and(eq(touches.contactId, touch.contactId), ne(touches.id, touch.id)))
  const times = [touch.at, latestOther?.at].filter((time) => typeof time === 'string')
  return times.sort().at(-1) ?? null
}

/** The contact after the touch, with the user's date. */
type TouchedContact = Pick<Contact, 'id' | 'lastTouchAt' | 'nextDueAt'> & {
  today: string
  timezone: string
}

/** True if a signal or follow-up that arose after `lastTouchAt` keeps the contact a candidate. */
async function hasLaterSignalOrFollowUp(
  database: Queries,
  contact: TouchedContact,
  lastTouchAt: string,
): Promise<boolean> {
  const { id, today, timezone } = contact
  const signalCount = await database.$count(
    signals,
    and(eq(signals.contactId, id), eq(signals.read, false), gt(signals.detectedAt, lastTouchAt)),
  )
  const datedFollowUps = await database
    .select()
    .from(followUps)
    .where(
      and(eq(followUps.contactId, id), eq(followUps.done, false), isNotNull(followUps.dueDate)),
    )
  const lastTouchDate = toCalendarDate(lastTouchAt, timezone)
  const startDates = datedFollowUps.map((followUp) => computeFollowUpStartDate(followUp, timezone))
  return signalCount > 0 || startDates.some((date) => date > lastTouchDate && date <= today)
}

/** True if `touch` is the latest one, and leaves the contact no candidate for today. */
async function endsCandidacy(
  database: Queries,
  contact: TouchedContact,
  touch: ChangedTouch,
): Promise<boolean> {
  const { lastTouchAt, nextDueAt, today } = contact
  if (lastTouchAt === null || touch.at !== lastTouchAt || nextDueAt <= today) return false
  return !(await hasLaterSignalOrFollowUp(database, contact, lastTouchAt))
}

async function listItemChanges(
  database: Queries,
  contact: TouchedContact,
  touch: ChangedTouch,
): Promise<Change[]> {
  const shortlist = await findCurrentShortlist(database, contact.today)
  if (!shortlist) return []
  const item = await database
    .select()
    .from(shortlistItems)
    .where(
      and(eq(shortlistItems.shortlistId, shortlist.id), eq(shortlistItems.contactId, contact.id)),
    )
    .get()
  if (!item) return []

  const { lastTouchAt, timezone } = contact
  const isTouchedSinceListed =
    lastTouchAt !== null && toCalendarDate(lastTouchAt, timezone) >= shortlist.date
  if (touch.isFromCard || isTouchedSinceListed) {
    // With snoozedUntil in the edit, its inverse restores a snooze in full.
    const fields = { state: 'done', snoozedUntil: null } as const
    return item.state === 'done' ? [] : [updateRecord('shortlistItems', item.id, fields)]
  }
  // Only predicted: an edit of the item would end the provisional state of a first list.
  const isSettled = await endsCandidacy(database, contact, touch)
  if (isSettled === (item.state === 'done')) return []
  return [updateRecordLocally('shortlistItems', item.id, { state: isSettled ? 'done' : 'open' })]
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
  const today = toCalendarDate(account.clock.now(), timezone)
  const touchedContact = { id: contact.id, lastTouchAt, nextDueAt, today, timezone }
  // A change of an earlier touch neither settles nor reopens an item.
  const affectsItem = touch.isFromCard || lastTouchAt !== contact.lastTouchAt
  return [
    updateRecordLocally('contacts', contact.id, { lastTouchAt, nextDueAt }),
    ...(affectsItem ? await listItemChanges(database, touchedContact, touch) : []),
    ...(await listSignalChanges(database, contact.id, lastTouchAt)),
  ]
}
