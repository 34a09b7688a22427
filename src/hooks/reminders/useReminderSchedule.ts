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
import { scheduleMorningReminders } from '@/services/reminders/scheduleMorningReminders'

/** Keeps the reminder in step with the settings and follow-ups, and opens Today on a tap. */
export function useReminderSchedule(): void {
  const { reminders, getDeviceLocale } = useServices()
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
    scheduleMorningReminders(reminders, {
      isEnabled,
      returnDate,
      openFollowUps,
      shortlistHour,
      userTimezone,
      deviceTimezone: getDeviceLocale().timezone,
      now: clock.now(),
    }).catch(showError)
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
}
