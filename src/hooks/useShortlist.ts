import { useIsFocused } from '@react-navigation/native'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { eq } from 'drizzle-orm'

import { useAccount } from '@/hooks/useAccount'
import { useLocalQuery } from '@/hooks/useLocalQuery'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useClockValue, useToday } from '@/hooks/useToday'
import { useUser } from '@/hooks/useUser'
import { contacts, sourceConnections } from '@/services/database/tables'
import { type DueFollowUp, readDueFollowUps } from '@/services/today/readDueFollowUps'
import { readShortlist, type Shortlist } from '@/services/today/readShortlist'
import { refreshShortlist } from '@/services/today/shortlistActions'
import { getMinuteOfDay } from '@/utils/dates'

/** The server tops up a list that has fewer items than this. */
const MIN_SHORTLIST_SIZE = 5

export function useShortlist(): UseQueryResult<Shortlist | null> {
  return useLocalQuery({
    queryKey: ['shortlist'],
    tables: [
      'shortlists',
      'shortlistItems',
      'contacts',
      'signals',
      'touches',
      'extractions',
      'voiceNotes',
    ],
    read: readShortlist,
  })
}

export function useDueFollowUps(): DueFollowUp[] {
  const today = useToday()
  const { data } = useLocalQuery({
    queryKey: ['dueFollowUps', today],
    tables: ['followUps', 'contacts'],
    read: (database) => readDueFollowUps(database, today),
  })
  return data ?? []
}

/** What the shortlist can be built from. `contactCount` stops at the minimum size of a list. */
export function useShortlistSupply(): { contactCount: number; isImporting: boolean } | undefined {
  return useLocalQuery({
    queryKey: ['shortlistSupply'],
    tables: ['contacts', 'sourceConnections'],
    read: async (database) => {
      const rows = await database
        .select({ id: contacts.id })
        .from(contacts)
        .limit(MIN_SHORTLIST_SIZE)
      const importCount = await database.$count(
        sourceConnections,
        eq(sourceConnections.status, 'importing'),
      )
      return { contactCount: rows.length, isImporting: importCount > 0 }
    },
  }).data
}

/** Asks the server for the list when Today opens, and whenever its answer could have changed. */
export function useShortlistRefresh(): UseQueryResult<null> {
  const account = useAccount()
  const today = useToday()
  const shortlistHour = useUser()?.shortlistHour ?? 0
  const isPastShortlistHour = useClockValue(
    (instant, timezone) => getMinuteOfDay(instant, timezone) >= shortlistHour * 60,
  )
  const supply = useShortlistSupply()
  const isFocused = useIsFocused()
  const isOnline = useSyncStatus((status) => status.hasCompletedFirstSync && !status.isOffline)

  return useQuery({
    queryKey: ['shortlistRefresh', today, isPastShortlistHour, supply],
    queryFn: () => refreshShortlist(account).then(() => null),
    enabled: isFocused && isOnline && supply !== undefined,
  })
}
