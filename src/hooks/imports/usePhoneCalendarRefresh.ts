import { useEffect, useMemo } from 'react'
import { AppState } from 'react-native'

import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { ApiError } from '@/services/api/ApiError'
import { createPhoneCalendarRefresher } from '@/services/sources/phoneCalendarFeed'
import { getErrorMessage } from '@/utils/getErrorMessage'

/** Sends the phone's events at launch, in the foreground, and when the connection returns. */
export function usePhoneCalendarRefresh(): void {
  const account = useAccount()
  const services = useServices()
  const { showSnackbar } = useSnackbar()
  const isOffline = useSyncStatus((status) => status.isOffline)
  const refreshCalendar = useMemo(
    () => createPhoneCalendarRefresher(account, services),
    [account, services],
  )

  useEffect(() => {
    if (isOffline) return
    function startRefresh() {
      refreshCalendar().catch((error) => {
        // The next refresh repeats a request that failed without being refused.
        if (error instanceof ApiError && !error.isRefusal) return
        showSnackbar(getErrorMessage(error, "Couldn't update your meetings from this phone."))
      })
    }
    startRefresh()
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') startRefresh()
    })
    return () => subscription.remove()
  }, [isOffline, refreshCalendar, showSnackbar])
}
