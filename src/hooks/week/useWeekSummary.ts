import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { usePhoneRegion } from '@/hooks/settings/usePhoneRegion'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { buildWeekSummaryQuery, type WeekSummary } from '@/services/week/weekSummary'
import type { WeekContext } from '@/types/week'
import { getWeekStartDate } from '@/utils/time/weeks'

/** Changes at the user's midnight. The account's region gives every device the same weeks. */
export function useWeekContext(): WeekContext {
  const today = useToday()
  const timezone = useTimezone()
  return { today, timezone, weekStartDate: getWeekStartDate(today, usePhoneRegion()) }
}

/** Waits for the first sync, and is not cached after use: partial or old figures never show. */
export function useWeekSummary(context: WeekContext): UseQueryResult<WeekSummary | null> {
  return useLocalQuery(buildWeekSummaryQuery(context), {
    enabled: useSyncStatus((status) => status.hasCompletedFirstSync),
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}
