import { useEffect } from 'react'

import { useOpenFollowUps } from '@/hooks/followUps/useOpenFollowUps'
import { useOpenTab } from '@/hooks/navigation/useOpenTab'
import { useReminder } from '@/hooks/reminders/useReminder'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useUser } from '@/hooks/settings/useUser'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useToday } from '@/hooks/shared/useToday'
import { useReturnDate } from '@/hooks/timeAway/useTimeAway'
import { listReturnReminders } from '@/services/timeAway/listReturnReminders'
import { listWeeklyReminders } from '@/services/today/listWeeklyReminders'

/** Keeps the reminder in step with the settings and follow-ups, and opens Today on a tap. */
export function useReminderSchedule(): void {
  const { reminders, getDeviceLocale, session } = useServices()
  const { clock } = useAccount()
  const { permission, isEnabled } = useReminder()
  const { shortlistHour, timezone: userTimezone } = useUser() ?? {}
  const { showError } = useSnackbar()
  const openTab = useOpenTab()
  // Rescheduling each day follows travel and daylight saving changes.
  const today = useToday()
  const openFollowUps = useOpenFollowUps().data
  const returnDate = useReturnDate()

  useEffect(() => {
    if (permission === undefined || shortlistHour === undefined || !userTimezone) return
    if (!openFollowUps) return
    const deviceTimezone = getDeviceLocale().timezone
    const options = { shortlistHour, userTimezone, deviceTimezone, now: clock.now() }
    if (!isEnabled) reminders.cancelReminder().catch(showError)
    else if (returnDate) {
      reminders.scheduleDatedReminders(listReturnReminders(options, returnDate)).catch(showError)
    } else reminders.scheduleReminder(listWeeklyReminders(options, openFollowUps)).catch(showError)
  }, [
    permission,
    isEnabled,
    shortlistHour,
    userTimezone,
    today,
    openFollowUps,
    returnDate,
    reminders,
    getDeviceLocale,
    clock,
    showError,
  ])

  useEffect(() => reminders.onReminderOpened(() => openTab('Today')), [reminders, openTab])

  // Not in an effect's clean-up: Android unmounts the app when the user backs out of it.
  useEffect(
    () =>
      session.store.subscribe(({ status }) => {
        if (status === 'signedOut') void reminders.cancelReminder()
      }),
    [session, reminders],
  )
}
