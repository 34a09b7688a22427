/** `unavailable` is the desktop, where the morning email takes the reminder's place. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied' | 'unavailable'

/** A time of day on the device's clock. */
export type ReminderTime = { hour: number; minute: number }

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
  /** Replaces the daily reminder, if one is scheduled. */
  scheduleReminder: (time: ReminderTime) => Promise<void>
  cancelReminder: () => Promise<void>
  /** Calls `listener` when the user taps the reminder. Returns the unsubscribe function. */
  onReminderOpened: (listener: () => void) => () => void
  /** Replaces all scheduled meeting prompts. */
  scheduleMeetingPrompts: (prompts: MeetingPrompt[]) => Promise<void>
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  onMeetingPromptOpened: (listener: (meetingId: string) => void) => () => void
}
