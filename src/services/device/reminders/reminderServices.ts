/** `unavailable` is the desktop, where the morning email takes the reminder's place. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied' | 'unavailable'

/** Repeats each week by the device's clock. `weekday` is 1 for Sunday to 7 for Saturday. */
export type WeeklyReminder = { weekday: number; hour: number; minute: number; body: string }

/** Shown once, at the instant `at`. */
export type DatedReminder = { at: string; body: string }

/** "How did it go?", shown at the instant `at`. */
export type MeetingPrompt = { meetingId: string; at: string; body: string }

export type NotificationSetting = {
  /** Undefined while the permission or the user's choice is loading. */
  permission: ReminderPermission | undefined
  isEnabled: boolean
  /** Turning the notification on shows the system's permission prompt if needed. */
  setIsEnabled: (isEnabled: boolean) => void
}

export type ReminderServices = {
  getPermission: () => Promise<ReminderPermission>
  requestPermission: () => Promise<ReminderPermission>
  /** Takes one reminder for each weekday, and replaces those that are scheduled. */
  scheduleReminder: (weeklyReminders: WeeklyReminder[]) => Promise<void>
  /** Takes up to 7 reminders, and replaces those that are scheduled, weekly ones included. */
  scheduleDatedReminders: (datedReminders: DatedReminder[]) => Promise<void>
  cancelReminder: () => Promise<void>
  /** Calls `listener` when the user taps the reminder. Returns the unsubscribe function. */
  onReminderOpened: (listener: () => void) => () => void
  /** Replaces all scheduled meeting prompts. */
  scheduleMeetingPrompts: (prompts: MeetingPrompt[]) => Promise<void>
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  onMeetingPromptOpened: (listener: (meetingId: string) => void) => () => void
}
