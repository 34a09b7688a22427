import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import type {
  ReminderPermission,
  ReminderServices,
} from '@/services/device/reminders/reminderServices'

import { onMeetingPromptOpened, scheduleMeetingPrompts } from './meetingPromptNotifications'

const REMINDER_ID = 'morning-reminder'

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

export function createReminderServices(): ReminderServices {
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    requestPermission: async () => {
      await createAndroidChannel()
      return toPermission(await Notifications.requestPermissionsAsync())
    },

    scheduleReminder: async ({ hour, minute }) => {
      await createAndroidChannel()
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        // Names nobody: it shows on the lock screen, and is written before the list is built.
        content: { title: 'Your shortlist is ready', body: "See who's worth a hello today." },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: REMINDER_ID,
          hour,
          minute,
        },
      })
    },

    cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

    // A tap that launches the app needs no listener, because the app starts on Today.
    onReminderOpened: (listener) => {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        if (response.notification.request.identifier === REMINDER_ID) listener()
      })
      return () => subscription.remove()
    },

    scheduleMeetingPrompts,
    onMeetingPromptOpened,
  }
}
