import AsyncStorage from '@react-native-async-storage/async-storage'
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { getCalendars, getLocales } from 'expo-localization'

import { createReminderServices } from '@/services/device/reminders/createReminderServices'
import type { ReminderServices } from '@/services/device/reminders/reminderServices'

export type DeviceLocale = { timezone: string; phoneRegion: string }

export type ShellServices = {
  /** Small settings of this device. They outlive sign-out. */
  preferences: {
    getItem: (key: string) => Promise<string | null>
    setItem: (key: string, value: string) => Promise<void>
  }
  playSuccessHaptic: () => void
  getDeviceLocale: () => DeviceLocale
  reminders: ReminderServices
}

export function createShellServices(): ShellServices {
  return {
    preferences: AsyncStorage,
    reminders: createReminderServices(),
    playSuccessHaptic: () => {
      // A device without a vibration motor rejects; the action itself has already succeeded.
      notificationAsync(NotificationFeedbackType.Success).catch(() => undefined)
    },
    getDeviceLocale: () => {
      const { regionCode } = getLocales()[0]
      return {
        timezone: getCalendars()[0].timeZone ?? 'UTC',
        // A locale such as es-419 names a group of countries, not a phone region.
        phoneRegion: regionCode && /^[A-Z]{2}$/.test(regionCode) ? regionCode : 'US',
      }
    },
  }
}
