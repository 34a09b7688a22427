import type {
  DatedReminder,
  MeetingPrompt,
  ReminderPermission,
  ReminderServices,
  WeeklyReminder,
} from '@/services/device/reminders/reminderServices'

export type FakeReminderServices = ReminderServices & {
  permission: ReminderPermission
  /** What the user answers to the system's permission prompt. */
  promptResult: ReminderPermission
  promptCount: number
  weeklyReminders: WeeklyReminder[]
  datedReminders: DatedReminder[]
  openReminder: () => void
  meetingPrompts: MeetingPrompt[]
  openMeetingPrompt: (meetingId: string) => void
}

export function createFakeReminderServices(): FakeReminderServices {
  const listeners = new Set<() => void>()
  const promptListeners = new Set<(meetingId: string) => void>()
  const fake: FakeReminderServices = {
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    weeklyReminders: [],
    datedReminders: [],
    openReminder: () => listeners.forEach((listener) => listener()),
    meetingPrompts: [],
    openMeetingPrompt: (meetingId) => promptListeners.forEach((listener) => listener(meetingId)),
    getPermission: async () => fake.permission,
    requestPermission: async () => {
      fake.promptCount += 1
      fake.permission = fake.promptResult
      return fake.permission
    },
    scheduleReminder: async (weeklyReminders) => {
      Object.assign(fake, { weeklyReminders, datedReminders: [] })
    },
    scheduleDatedReminders: async (datedReminders) => {
      Object.assign(fake, { weeklyReminders: [], datedReminders })
    },
    cancelReminder: async () => {
      Object.assign(fake, { weeklyReminders: [], datedReminders: [] })
    },
    onReminderOpened: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    scheduleMeetingPrompts: async (prompts) => {
      fake.meetingPrompts = prompts
    },
    onMeetingPromptOpened: (listener) => {
      promptListeners.add(listener)
      return () => promptListeners.delete(listener)
    },
  }
  return fake
}
