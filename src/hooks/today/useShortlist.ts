import { useIsFocused } from '@react-navigation/native'
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import { useUser } from '@/hooks/settings/useUser'
import { useClockValue, useTimezone, useToday } from '@/hooks/shared/useToday'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import type { OpenFollowUp } from '@/services/followUps/readOpenFollowUps'
import { describeNextList } from '@/services/today/describeNextList'
import {
  buildCandidateStatusQuery,
  type CandidateStatus,
} from '@/services/today/readCandidateStatus'
import { buildDueFollowUpsQuery } from '@/services/today/readDueFollowUps'
import { buildShortlistQuery, type Shortlist } from '@/services/today/readShortlist'
import { refreshShortlist } from '@/services/today/shortlistActions'
import { getMinuteOfDay } from '@/utils/time/dates'

export function useShortlist(): UseQueryResult<Shortlist | null> {
  return useLocalQuery(buildShortlistQuery(useToday()), { placeholderData: keepPreviousData })
}

export function useDueFollowUps(): OpenFollowUp[] {
  const { data } = useLocalQuery(buildDueFollowUpsQuery(useToday(), useTimezone()))
  return data ?? []
}

export function useCandidateStatus(): CandidateStatus | undefined {
  return useLocalQuery(buildCandidateStatusQuery()).data
}

function useShortlistHour(): { shortlistHour: number; isPastShortlistHour: boolean } {
  const shortlistHour = useUser()?.shortlistHour ?? 0
  const isPastShortlistHour = useClockValue(
    (instant, timezone) => getMinuteOfDay(instant, timezone) >= shortlistHour * 60,
  )
  return { shortlistHour, isPastShortlistHour }
}

/** Says when the list that follows the one of `listDate` arrives. */
export function useNextListText(listDate: string): string {
  const today = useToday()
  const isOffline = useSyncStatus((status) => status.isOffline)
  return describeNextList({ ...useShortlistHour(), listDate, today, isOffline })
}

/** Asks the server for the list when Today opens, and whenever its answer could have changed. */
export function useShortlistRefresh(): UseQueryResult<null> {
  const account = useAccount()
  const today = useToday()
  const timezone = useTimezone()
  const { isPastShortlistHour } = useShortlistHour()
  const candidateStatus = useCandidateStatus()
  const isFocused = useIsFocused()
  const isOnline = useSyncStatus((status) => status.hasCompletedFirstSync && !status.isOffline)
  // The count changes with each batch of a running import, and the server waits for its end.
  const contactCount = candidateStatus?.isImporting ? null : candidateStatus?.contactCount

  return useQuery({
    queryKey: ['shortlistRefresh', today, timezone, isPastShortlistHour, contactCount],
    queryFn: () => refreshShortlist(account).then(() => null),
    enabled: isFocused && isOnline && candidateStatus !== undefined,
  })
}
