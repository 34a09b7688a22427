import { Mutex } from 'async-mutex'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import type {
  DatedReminder,
  ReminderPermission,
  ReminderServices,
  WeeklyReminder,
} from '@/services/device/reminders/reminderServices'

import { onMeetingPromptOpened, scheduleMeetingPrompts } from './meetingPromptNotifications'

/** Also the identifier of the daily notification that app 0.1.0 may have scheduled. */
const REMINDER_ID = 'morning-reminder'
const getReminderId = (dayNumber: number): string => `${REMINDER_ID}-${dayNumber}`
const REMINDER_IDS = [REMINDER_ID, ...[1, 2, 3, 4, 5, 6, 7].map(getReminderId)]
const REMINDER_TITLE = 'Your shortlist is ready'

// An earlier update that finished last would restore an old count or a cancelled reminder.
const scheduleMutex = new Mutex()

function toPermission(status: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (status.granted) return 'granted'
  return status.canAskAgain ? 'undetermined' : 'denied'
}

/** Android 13 shows its permission prompt only after a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: 'Morning reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  })
}

function scheduleWeeklyReminder({ body, ...time }: WeeklyReminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: getReminderId(time.weekday),
    content: { title: REMINDER_TITLE, body },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
      channelId: REMINDER_ID,
      ...time,
    },
  })
}

async function replaceReminders(weeklyReminders: WeeklyReminder[]): Promise<void> {
  await createAndroidChannel()
  await Promise.all([
    Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
    ...weeklyReminders.map(scheduleWeeklyReminder),
  ])
}

async function cancelReminders(): Promise<void> {
  await Promise.all(REMINDER_IDS.map((id) => Notifications.cancelScheduledNotificationAsync(id)))
}

async function replaceWithDatedReminders(datedReminders: DatedReminder[]): Promise<void> {
  await cancelReminders()
  await createAndroidChannel()
  for (const [index, { at, body }] of datedReminders.entries()) {
    await Notifications.scheduleNotificationAsync({
      identifier: getReminderId(index + 1),
      content: { title: REMINDER_TITLE, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        channelId: REMINDER_ID,
        date: new Date(at),
      },
    })
  }
}

export function createReminderServices(): ReminderServices {
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    requestPermission: async () => {
      await createAndroidChannel()
      return toPermission(await Notifications.requestPermissionsAsync())
    },

    scheduleReminder: (weeklyReminders) =>
      scheduleMutex.runExclusive(() => replaceReminders(weeklyReminders)),

    scheduleDatedReminders: (datedReminders) =>
      scheduleMutex.runExclusive(() => replaceWithDatedReminders(datedReminders)),

    cancelReminder: () => scheduleMutex.runExclusive(cancelReminders),

    // A tap that launches the app needs no listener, because the app starts on Today.
    onReminderOpened: (listener) => {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        if (REMINDER_IDS.includes(response.notification.request.identifier)) listener()
      })
      return () => subscription.remove()
    },

    scheduleMeetingPrompts,
    onMeetingPromptOpened,
  }
}
