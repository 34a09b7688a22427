import type { ReminderServices } from '@/services/device/reminders/reminderServices'

/** A browser cannot show a notification while its tab is closed without a push service. */
export function createReminderServices(): ReminderServices {
  return {
    getPermission: async () => 'unavailable',
    requestPermission: async () => 'unavailable',
    scheduleReminder: async () => undefined,
    scheduleDatedReminders: async () => undefined,
    cancelReminder: async () => undefined,
    onReminderOpened: () => () => undefined,
    scheduleMeetingPrompts: async () => undefined,
    onMeetingPromptOpened: () => () => undefined,
  }
}
