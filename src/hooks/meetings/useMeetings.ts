import { keepPreviousData } from '@tanstack/react-query'
import { startOfMinute } from 'date-fns'
import { useMemo } from 'react'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useClockValue, useTimezone, useToday } from '@/hooks/shared/useToday'
import { buildRecentMeetingsQuery } from '@/services/meetings/meetings'
import type { Meeting, TimeContext } from '@/types/meetings'
import { toCalendarDate } from '@/utils/time/dates'

/** Changes once a minute. */
export function useTimeContext(): TimeContext {
  const timezone = useTimezone()
  const nowMs = useClockValue((instant) => startOfMinute(instant).getTime())
  return useMemo(
    () => ({ now: new Date(nowMs), timezone, today: toCalendarDate(nowMs, timezone) }),
    [nowMs, timezone],
  )
}

/** The meetings of yesterday and later, in order. Undefined while they load. */
export function useRecentMeetings(): Meeting[] | undefined {
  const query = buildRecentMeetingsQuery(useToday())
  return useLocalQuery(query, { placeholderData: keepPreviousData }).data
}
