import { countDaysBetween, toCalendarDate } from '@/utils/dates'

import { useSourceConnections } from './useSourceConnections'
import { useTimezone, useToday } from './useToday'

/** Days since the last network import: null if there was none, undefined while loading. */
export function useNetworkDataAge(): number | null | undefined {
  const { data: connections } = useSourceConnections()
  const timezone = useTimezone()
  const today = useToday()
  if (!connections) return undefined
  const importedAt = connections.find(({ kind }) => kind === 'network')?.lastSyncAt
  return importedAt ? countDaysBetween(toCalendarDate(importedAt, timezone), today) : null
}
