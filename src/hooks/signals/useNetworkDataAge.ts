import { useSourceConnections } from '@/hooks/imports/useSourceConnections'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import { countDaysBetween, toCalendarDate } from '@/utils/time/dates'

/** Days since the last network import: null if there was none, undefined while loading. */
export function useNetworkDataAge(): number | null | undefined {
  const { data: connections } = useSourceConnections()
  const timezone = useTimezone()
  const today = useToday()
  if (!connections) return undefined
  const importedAt = connections.find(({ kind }) => kind === 'network')?.lastSyncAt
  return importedAt ? countDaysBetween(toCalendarDate(importedAt, timezone), today) : null
}
