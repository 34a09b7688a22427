import { useIsFocused } from '@react-navigation/native'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import { useUser } from '@/hooks/settings/useUser'
import { useClockValue, useToday } from '@/hooks/shared/useToday'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import {
  buildCandidateStatusQuery,
  type CandidateStatus,
} from '@/services/today/readCandidateStatus'
import { buildDueFollowUpsQuery, type DueFollowUp } from '@/services/today/readDueFollowUps'
import { buildShortlistQuery, type Shortlist } from '@/services/today/readShortlist'
import { refreshShortlist } from '@/services/today/shortlistActions'
import { getMinuteOfDay } from '@/utils/time/dates'

export function useShortlist(): UseQueryResult<Shortlist | null> {
  return useLocalQuery(buildShortlistQuery())
}

export function useDueFollowUps(): DueFollowUp[] {
  const today = useToday()
  const { data } = useLocalQuery(buildDueFollowUpsQuery(today))
  return data ?? []
}

export function useCandidateStatus(): CandidateStatus | undefined {
  return useLocalQuery(buildCandidateStatusQuery()).data
}

/** Asks the server for the list when Today opens, and whenever its answer could have changed. */
export function useShortlistRefresh(): UseQueryResult<null> {
  const account = useAccount()
  const today = useToday()
  const shortlistHour = useUser()?.shortlistHour ?? 0
  const isPastShortlistHour = useClockValue(
    (instant, timezone) => getMinuteOfDay(instant, timezone) >= shortlistHour * 60,
  )
  const candidateStatus = useCandidateStatus()
  const isFocused = useIsFocused()
  const isOnline = useSyncStatus((status) => status.hasCompletedFirstSync && !status.isOffline)

  return useQuery({
    queryKey: ['shortlistRefresh', today, isPastShortlistHour, candidateStatus],
    queryFn: () => refreshShortlist(account).then(() => null),
    enabled: isFocused && isOnline && candidateStatus !== undefined,
  })
}
