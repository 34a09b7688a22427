/** `unavailable` is the desktop, where the morning email takes the reminder's place. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied' | 'unavailable'

/** A time of day on the device's clock. */
export type ReminderTime = { hour: number; minute: number }

export type ReminderServices = {
  getPermission: () => Promise<ReminderPermission>
  requestPermission: () => Promise<ReminderPermission>
  /** Replaces the daily reminder, if one is scheduled. */
  scheduleReminder: (time: ReminderTime) => Promise<void>
  cancelReminder: () => Promise<void>
  /** Calls `listener` when the user taps the reminder. Returns the unsubscribe function. */
  onReminderOpened: (listener: () => void) => () => void
}
