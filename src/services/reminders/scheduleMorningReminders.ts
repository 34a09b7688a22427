import type { ReminderServices } from '@/services/device/reminders/reminderServices'
import type { OpenFollowUp } from '@/services/followUps/readOpenFollowUps'
import { listReturnReminders } from '@/services/timeAway/listReturnReminders'
import { listWeeklyReminders } from '@/services/today/listWeeklyReminders'
import type { ReminderTimeOptions } from '@/utils/time/computeReminderTime'

type MorningReminderOptions = ReminderTimeOptions & {
  isEnabled: boolean
  /** Null outside a pause. */
  returnDate: string | null
  openFollowUps: readonly OpenFollowUp[]
}

/** Replaces the scheduled morning reminders. */
export function scheduleMorningReminders(
  reminders: ReminderServices,
  { isEnabled, returnDate, openFollowUps, ...options }: MorningReminderOptions,
): Promise<void> {
  if (!isEnabled) return reminders.cancelReminder()
  if (returnDate) return reminders.scheduleDatedReminders(listReturnReminders(options, returnDate))
  return reminders.scheduleReminder(listWeeklyReminders(options, openFollowUps))
}
