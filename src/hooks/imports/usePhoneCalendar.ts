import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import type {
  CalendarPermission,
  PhoneCalendar,
} from '@/services/device/phoneCalendar/phoneCalendarService'
import { buildConnectedCalendarIdsQuery } from '@/services/sources/phoneCalendarFeed'

const PERMISSION_QUERY_KEY = ['calendarPermission']

export function useCalendarPermission(): {
  permission: CalendarPermission | undefined
  requestPermission: () => void
} {
  const { phoneCalendar } = useServices()
  const queryClient = useQueryClient()
  const { showError } = useSnackbar()
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => phoneCalendar.getPermission(),
  })

  function requestPermission() {
    phoneCalendar
      .requestPermission()
      .then((result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result), showError)
  }

  return { permission, requestPermission }
}

/** Requires the permission. */
export function usePhoneCalendars(): UseQueryResult<PhoneCalendar[]> {
  const { phoneCalendar } = useServices()
  return useQuery({ queryKey: ['phoneCalendars'], queryFn: () => phoneCalendar.listCalendars() })
}

/** Empty if this phone is not connected, and undefined while it loads. */
export function useConnectedCalendarIds(): string[] | undefined {
  return useLocalQuery(buildConnectedCalendarIdsQuery()).data
}

/** True if the permission was withdrawn after this phone's calendars were connected. */
export function useIsPhoneCalendarBlocked(): boolean {
  const { permission } = useCalendarPermission()
  const isConnected = Boolean(useConnectedCalendarIds()?.length)
  return isConnected && (permission === 'denied' || permission === 'undetermined')
}
