/** How the top and warm contacts stand against their cadence. */
import { and, gte, isNotNull, isNull, lt, lte, or, type SQL, sql } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { IS_SCHEDULED_KEY_PERSON } from '@/services/database/indexConditions'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts } from '@/services/database/tables'
import type { Contact } from '@/types/contacts'

import { PERSON_COLUMNS } from './personColumns'

/** Each contact has one status. */
export type CadenceStatus = 'onCadence' | 'overdue' | 'untouched'

/** `goingCold` is everyone past their due date and not snoozed, as on Today, even if untouched. */
export type CadenceGroup = CadenceStatus | 'goingCold'

export type CadenceCounts = Record<CadenceGroup, number>

const KEY_PERSON_COLUMNS = {
  ...PERSON_COLUMNS,
  cadenceDays: contacts.cadenceDays,
  lastTouchAt: contacts.lastTouchAt,
  nextDueAt: contacts.nextDueAt,
  isCadenceDeferred: contacts.isCadenceDeferred,
}

export type KeyPerson = Pick<Contact, keyof typeof KEY_PERSON_COLUMNS>

function buildGroupConditions(today: string): Record<CadenceGroup, SQL | undefined> {
  const isPastDue = lt(contacts.nextDueAt, today)
  return {
    onCadence: and(isNotNull(contacts.lastTouchAt), gte(contacts.nextDueAt, today)),
    overdue: and(isNotNull(contacts.lastTouchAt), isPastDue),
    untouched: isNull(contacts.lastTouchAt),
    goingCold: and(isPastDue, or(isNull(contacts.snoozedUntil), lte(contacts.snoozedUntil, today))),
  }
}

export async function readCadenceCounts(database: Queries, today: string): Promise<CadenceCounts> {
  const conditions = buildGroupConditions(today)
  const countGroup = (group: CadenceGroup) =>
    sql<number>`count(*) FILTER (WHERE ${conditions[group]})`
  const [counts] = await database
    .select({
      onCadence: countGroup('onCadence'),
      overdue: countGroup('overdue'),
      untouched: countGroup('untouched'),
      goingCold: countGroup('goingCold'),
    })
    .from(contacts)
    .where(IS_SCHEDULED_KEY_PERSON)
  return counts ?? { onCadence: 0, overdue: 0, untouched: 0, goingCold: 0 }
}

const NO_LIMIT = -1

/** Top contacts come first, as 'top' sorts before 'warm', and then the earliest due date. */
export async function readKeyPeople(
  database: Queries,
  group: CadenceGroup,
  today: string,
  limit = NO_LIMIT,
): Promise<KeyPerson[]> {
  return database
    .select(KEY_PERSON_COLUMNS)
    .from(contacts)
    .where(and(IS_SCHEDULED_KEY_PERSON, buildGroupConditions(today)[group]))
    .orderBy(contacts.tier, contacts.nextDueAt, contacts.sortName)
    .limit(limit)
}

export function buildKeyPeopleQuery(group: CadenceGroup, today: string): LocalQuery<KeyPerson[]> {
  return {
    queryKey: ['cadenceGroup', group, today],
    tables: ['contacts'],
    read: (database) => readKeyPeople(database, group, today),
  }
}
