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

/** The figures of the cards that fill a phone's screen. */
export type WeekSummary = {
  context: WeekContext
  weeks: WeeklyReach[]
  cadenceCounts: CadenceCounts
  wins: AttributedWin[]
}

/** The lists of the other cards. */
export type WeekDetails = {
  context: WeekContext
  coldPeople: KeyPerson[]
  followUpOutcomes: FollowUpOutcomes
  agenda: AgendaEntry[]
  /** Has one entry more than the card shows, if there is one. */
  activity: Activity[]
}

/** Null for an account without contacts. */
export function buildWeekSummaryQuery(context: WeekContext): LocalQuery<WeekSummary | null> {
  return {
    queryKey: ['weekSummary', context],
    tables: ['contacts', 'touches', 'wins'],
    async read(database) {
      // The slowest statement comes first, so that it runs while the screen's frame is drawn.
      const weeks = await readWeeklyReach(database, context)
      const cadenceCounts = await readCadenceCounts(database, context.today)
      const wins = await readRecentWins(database, context.today)
      const contact = await database.select({ id: contacts.id }).from(contacts).limit(1).get()
      return contact ? { context, weeks, cadenceCounts, wins } : null
    },
  }
}

export function buildWeekDetailsQuery(context: WeekContext): LocalQuery<WeekDetails> {
  return {
    queryKey: ['weekDetails', context],
    tables: [...ACTIVITY_TABLES, 'meetings'],
    read: async (database) => ({
      context,
      coldPeople: await readKeyPeople(database, 'goingCold', context.today, PREVIEW_ROW_COUNT),
      followUpOutcomes: await readFollowUpOutcomes(database, context),
      agenda: await readWeekAhead(database, context),
      activity: await readRecentActivity(database, context, PREVIEW_ROW_COUNT + 1),
    }),
  }
}
