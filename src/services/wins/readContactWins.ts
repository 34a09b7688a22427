import { desc, eq, inArray } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { contacts, wins } from '@/services/database/tables'
import type { Contact } from '@/types/contacts'
import type { Win } from '@/types/wins'
import { moveToCalendarDate } from '@/utils/time/moveToCalendarDate'

export type ReferralContact = Pick<Contact, 'id' | 'name' | 'tier' | 'createdAt' | 'lastTouchAt'>

export type ContactWins = {
  /** Newest first. */
  wins: Win[]
  /** Null too if the referrer is over the plan limit, or was just deleted. */
  referrer: ReferralContact | null
  /** The people whom the contact referred, each with their wins. */
  referrals: { contact: ReferralContact; wins: Win[] }[]
}

export type WinTimelineEntry = { id: string; at: string } & (
  | { kind: 'win'; win: Win; referredName?: string }
  | { kind: 'referrer' | 'referred'; contact: ReferralContact }
)

const { id, name, tier, createdAt, lastTouchAt } = contacts
const CONTACT_COLUMNS = { id, name, tier, createdAt, lastTouchAt }
const NEWEST_FIRST = [desc(wins.wonOn), desc(wins.createdAt)]

export async function readContactWins(database: Queries, contactId: string): Promise<ContactWins> {
  const isReferred = eq(contacts.referredByContactId, contactId)
  const referredIds = database.select({ id }).from(contacts).where(isReferred)
  const referrerIds = database
    .select({ id: contacts.referredByContactId })
    .from(contacts)
    .where(eq(id, contactId))
  const [ownWins, referredWins, referredContacts, referrer] = await Promise.all([
    database
      .select()
      .from(wins)
      .where(eq(wins.contactId, contactId))
      .orderBy(...NEWEST_FIRST),
    database
      .select()
      .from(wins)
      .where(inArray(wins.contactId, referredIds))
      .orderBy(...NEWEST_FIRST),
    database.select(CONTACT_COLUMNS).from(contacts).where(isReferred).orderBy(contacts.sortName),
    database.select(CONTACT_COLUMNS).from(contacts).where(inArray(id, referrerIds)).get(),
  ])
  return {
    wins: ownWins,
    referrer: referrer ?? null,
    referrals: referredContacts.map((contact) => ({
      contact,
      wins: referredWins.filter((win) => win.contactId === contact.id),
    })),
  }
}

/** A referral has no date of its own. It sorts by when the referred contact was added. */
export function listWinTimelineEntries(
  contact: Contact,
  { wins: ownWins, referrer, referrals }: ContactWins,
  timezone: string,
): WinTimelineEntry[] {
  function buildWinEntry(win: Win, referredName?: string): WinTimelineEntry {
    const at = moveToCalendarDate(win.createdAt, win.wonOn, timezone).toISOString()
    return { kind: 'win', id: win.id, at, win, referredName }
  }
  const entries = ownWins.map((win) => buildWinEntry(win))
  for (const { contact: referred, wins: referredWins } of referrals) {
    entries.push(...referredWins.map((win) => buildWinEntry(win, referred.name)))
    entries.push({ kind: 'referred', id: referred.id, at: referred.createdAt, contact: referred })
  }
  if (referrer) {
    entries.push({ kind: 'referrer', id: contact.id, at: contact.createdAt, contact: referrer })
  }
  return entries
}
