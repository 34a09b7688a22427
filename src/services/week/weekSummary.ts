import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts } from '@/services/database/tables'
import type { WeekContext } from '@/types/week'

import {
  type CadenceCounts,
  type KeyPerson,
  readCadenceCounts,
  readKeyPeople,
} from './cadenceGroups'
import { type FollowUpOutcomes, readFollowUpOutcomes } from './followUpOutcomes'
import { readWeeklyReach, type WeeklyReach } from './reach'
import { type Activity, ACTIVITY_TABLES, readRecentActivity } from './recentActivity'
import { type AgendaEntry, readWeekAhead } from './weekAhead'
import { type AttributedWin, readRecentWins } from './wonWork'

/** The rows that a card shows before "See all". */
export const PREVIEW_ROW_COUNT = 4

export type WeekSummary = {
  context: WeekContext
  weeks: WeeklyReach[]
  cadenceCounts: CadenceCounts
  coldPeople: KeyPerson[]
  followUpOutcomes: FollowUpOutcomes
  wins: AttributedWin[]
  agenda: AgendaEntry[]
  /** Has one entry more than the card shows, if there is one. */
  activity: Activity[]
}

/** Null for an account without contacts. */
async function readWeekSummary(
  database: Queries,
  context: WeekContext,
): Promise<WeekSummary | null> {
  const { today } = context
  if (!(await database.select({ id: contacts.id }).from(contacts).limit(1).get())) return null
  return {
    context,
    weeks: await readWeeklyReach(database, context),
    cadenceCounts: await readCadenceCounts(database, today),
    coldPeople: await readKeyPeople(database, 'goingCold', today, PREVIEW_ROW_COUNT),
    followUpOutcomes: await readFollowUpOutcomes(database, context),
    wins: await readRecentWins(database, today),
    agenda: await readWeekAhead(database, context),
    activity: await readRecentActivity(database, context, PREVIEW_ROW_COUNT + 1),
  }
}

/** One query for the whole screen, so that its cards appear together and do not shift. */
export function buildWeekSummaryQuery(context: WeekContext): LocalQuery<WeekSummary | null> {
  return {
    queryKey: ['weekSummary', context],
    tables: [...ACTIVITY_TABLES, 'meetings'],
    read: (database) => readWeekSummary(database, context),
  }
}
