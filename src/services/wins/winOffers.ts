/** What the app offers around a win: logging one that a note tells of, and thanking its referrer. */
import { and, eq, gte, ne, or, sql } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, wins } from '@/services/database/tables'
import { splitFoldedWords } from '@/services/search/searchText'
import { readRecord } from '@/services/sync/recordRows'
import type { Contact } from '@/types/contacts'
import type { Money } from '@/utils/money'
import { countDaysBetween } from '@/utils/time/dates'
import { detectWin } from '@/utils/wins/detectWin'

import type { ContactWins } from './readContactWins'
import { readDefaultCurrency } from './wins'

const THANK_YOU_DAY_COUNT = 30

export type NoteSource = { contactId: string; text: string; at: string; date: string }

export type WinSuggestion = {
  text: string
  wonOn: string
  money: Money | null
  /** Only for a contact who has no referrer yet. */
  referrer: Pick<Contact, 'id' | 'name'> | null
}

/** Returns the only other contact whose name or nickname holds the words of `name`. */
async function findContactByName(database: Queries, name: string, excludedId: string) {
  const words = ` ${splitFoldedWords(name).join(' ')} `
  const matches = await database
    .select({ id: contacts.id, name: contacts.name })
    .from(contacts)
    .where(
      and(sql`instr(' ' || ${contacts.sortName} || ' ', ${words})`, ne(contacts.id, excludedId)),
    )
    .limit(2)
  return matches.length === 1 ? (matches[0] ?? null) : null
}

/** Null if the note tells of no win, or one has been logged since the note or for its day. */
export async function readWinSuggestion(
  database: Queries,
  { contactId, text, at, date }: NoteSource,
): Promise<WinSuggestion | null> {
  const isSameWin = or(gte(wins.createdAt, at), eq(wins.wonOn, date))
  const [contact, defaultCurrency, loggedWin] = await Promise.all([
    readRecord(database, 'contacts', contactId),
    readDefaultCurrency(database),
    database
      .select({ id: wins.id })
      .from(wins)
      .where(and(eq(wins.contactId, contactId), isSameWin))
      .get(),
  ])
  if (!contact || loggedWin) return null
  const partyNames = [contact.name, contact.nickname ?? '', contact.company ?? '']
  const win = detectWin(text, { partyNames, defaultCurrency })
  if (!win) return null
  const referrer =
    win.referrerName && !contact.referredByContactId
      ? await findContactByName(database, win.referrerName, contactId)
      : null
  return { text: win.text, wonOn: date, money: win.money, referrer }
}

export function buildWinSuggestionQuery(source: NoteSource): LocalQuery<WinSuggestion | null> {
  return {
    queryKey: ['winSuggestion', source],
    tables: ['wins', 'contacts', 'users'],
    read: (database) => readWinSuggestion(database, source),
  }
}

/** True for 30 days after the latest win, until the user is next in touch with the referrer. */
export function shouldOfferThanks({ wins: [win], referrer }: ContactWins, today: string): boolean {
  if (!win || !referrer || countDaysBetween(win.wonOn, today) > THANK_YOU_DAY_COUNT) return false
  return referrer.lastTouchAt === null || referrer.lastTouchAt < win.createdAt
}
