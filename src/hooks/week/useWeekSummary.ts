import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { usePhoneRegion } from '@/hooks/settings/usePhoneRegion'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import {
  buildWeekDetailsQuery,
  buildWeekSummaryQuery,
  type WeekDetails,
  type WeekSummary,
} from '@/services/week/weekSummary'
import type { WeekContext } from '@/types/week'
import { getWeekStartDate } from '@/utils/time/weeks'

/** Changes at the user's midnight. The account's region gives every device the same weeks. */
export function useWeekContext(): WeekContext {
  const today = useToday()
  const timezone = useTimezone()
  return { today, timezone, weekStartDate: getWeekStartDate(today, usePhoneRegion()) }
}

/** Nothing is cached after use, so that old figures never show. */
const QUERY_OPTIONS = { placeholderData: keepPreviousData, gcTime: 0 }

/** Waits for the first sync, so that partial figures never show. */
export function useWeekSummary(context: WeekContext): UseQueryResult<WeekSummary | null> {
  const enabled = useSyncStatus((status) => status.hasCompletedFirstSync)
  return useLocalQuery(buildWeekSummaryQuery(context), { ...QUERY_OPTIONS, enabled })
}

export function useWeekDetails(context: WeekContext): UseQueryResult<WeekDetails> {
  return useLocalQuery(buildWeekDetailsQuery(context), QUERY_OPTIONS)
}
