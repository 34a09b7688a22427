/** The wins of the last 12 months, their totals, and the people who brought them. */
import { parseISO, subYears } from 'date-fns'
import { and, desc, eq, gt, lte } from 'drizzle-orm'
import { alias } from 'drizzle-orm/sqlite-core'

import type { Queries } from '@/services/database/createDatabase'
import { contacts, wins } from '@/services/database/tables'
import type { RecordOf } from '@/types/records'
import type { Person } from '@/types/week'
import { sumByCurrency } from '@/utils/money'
import { formatIsoDate } from '@/utils/time/dates'

import { PERSON_COLUMNS } from './personColumns'

export type AttributedWin = Pick<
  RecordOf<'wins'>,
  'id' | 'text' | 'wonOn' | 'amount' | 'currency'
> & { client: Person; referrer: Person | null }

export type CurrencyTotal = { currency: string; amount: string; wins: AttributedWin[] }

/** `wins` holds the person's own, and those of the contacts whom they referred. */
export type WorkSource = { person: Person; wins: AttributedWin[]; referredCount: number }

/** Latest first. */
export async function readRecentWins(database: Queries, today: string): Promise<AttributedWin[]> {
  const referrers = alias(contacts, 'referrers')
  const { id, text, wonOn, amount, currency } = wins
  const referrer = { id: referrers.id, name: referrers.name, tier: referrers.tier }
  return database
    .select({ id, text, wonOn, amount, currency, client: PERSON_COLUMNS, referrer })
    .from(wins)
    .innerJoin(contacts, eq(contacts.id, wins.contactId))
    .leftJoin(referrers, eq(referrers.id, contacts.referredByContactId))
    .where(and(gt(wonOn, formatIsoDate(subYears(parseISO(today), 1))), lte(wonOn, today)))
    .orderBy(desc(wonOn), desc(wins.createdAt))
}

/** One total for each currency, the one with the most wins first. */
export function listCurrencyTotals(attributedWins: AttributedWin[]): CurrencyTotal[] {
  return sumByCurrency(attributedWins)
    .map((total) => ({
      ...total,
      wins: attributedWins.filter(({ amount, currency }) => amount && currency === total.currency),
    }))
    .sort((first, second) => second.wins.length - first.wins.length)
}

/**
 * Ranks by the number of wins, since amounts can be missing or in different currencies. Ties go to
 * the larger total in the user's most used currency, and then to the latest win.
 */
export function rankWorkSources(attributedWins: AttributedWin[]): WorkSource[] {
  const sources = new Map<string, WorkSource>()
  for (const win of attributedWins) {
    for (const person of win.referrer ? [win.referrer, win.client] : [win.client]) {
      const source = sources.get(person.id) ?? { person, wins: [], referredCount: 0 }
      source.wins.push(win)
      if (person === win.referrer) source.referredCount += 1
      sources.set(person.id, source)
    }
  }
  const mainCurrency = listCurrencyTotals(attributedWins)[0]?.currency
  const getMainTotal = (source: WorkSource) =>
    Number(
      sumByCurrency(source.wins).find(({ currency }) => currency === mainCurrency)?.amount ?? 0,
    )
  return [...sources.values()]
    .map((source) => ({ source, total: getMainTotal(source) }))
    .sort(
      (first, second) =>
        second.source.wins.length - first.source.wins.length || second.total - first.total,
    )
    .map(({ source }) => source)
}
