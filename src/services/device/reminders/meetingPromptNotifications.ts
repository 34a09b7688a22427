import { Mutex } from 'async-mutex'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import type { MeetingPrompt } from './reminderServices'

const CHANNEL_ID = 'meeting-prompts'
const ID_PREFIX = 'meeting-prompt:'

// Overlapping updates could leave a prompt of the earlier one scheduled.
const scheduleMutex = new Mutex()

async function replacePrompts(prompts: MeetingPrompt[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(ID_PREFIX)) {
      await Notifications.cancelScheduledNotificationAsync(identifier)
    }
  }
  if (Platform.OS === 'android' && prompts.length > 0) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'After meetings',
      importance: Notifications.AndroidImportance.DEFAULT,
    })
  }
  for (const { meetingId, at, body } of prompts) {
    // iOS rejects a trigger that has passed, as this one may have since the list was built.
    if (Date.parse(at) <= Date.now()) continue
    await Notifications.scheduleNotificationAsync({
      identifier: ID_PREFIX + meetingId,
      content: { title: 'How did it go?', body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        channelId: CHANNEL_ID,
        date: new Date(at),
      },
    })
  }
}

export function scheduleMeetingPrompts(prompts: MeetingPrompt[]): Promise<void> {
  return scheduleMutex.runExclusive(() => replacePrompts(prompts))
}

export function onMeetingPromptOpened(listener: (meetingId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const identifier = response?.notification.request.identifier
    if (!identifier?.startsWith(ID_PREFIX)) return
    Notifications.clearLastNotificationResponse()
    listener(identifier.slice(ID_PREFIX.length))
  }

  // The tap that launched the app came before this subscription.
  handleResponse(Notifications.getLastNotificationResponse())
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
  return () => subscription.remove()
}
