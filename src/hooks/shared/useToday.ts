import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useUser } from '@/hooks/settings/useUser'
import { toCalendarDate } from '@/utils/time/dates'

const CLOCK_POLL_INTERVAL_MS = 30_000

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_POLL_INTERVAL_MS)
  const subscription = AppState.addEventListener('change', onChange)
  return () => {
    clearInterval(timer)
    subscription.remove()
  }
}

/** The user's time zone, or the device's until the user record has synced. */
export function useTimezone(): string {
  const { getDeviceLocale } = useServices()
  return useUser()?.timezone ?? getDeviceLocale().timezone
}

/** Derives a value from the current time in the user's time zone, and re-renders when it changes. */
export function useClockValue<Value extends string | number | boolean>(
  derive: (instant: Date, timezone: string) => Value,
): Value {
  const { clock } = useAccount()
  const timezone = useTimezone()
  return useSyncExternalStore(subscribeToClock, () => derive(clock.now(), timezone))
}

/** The current calendar date in the user's time zone. */
export function useToday(): string {
  return useClockValue(toCalendarDate)
}
