import AsyncStorage from '@react-native-async-storage/async-storage'

import { storeBillingModule } from '../../modules/store-billing'
import { createBillingService } from './billing/createBillingService'
import { createAudioService } from './device/audio/createAudioService'
import { createBackgroundTaskService } from './device/background/createBackgroundTaskService'
import { copyText } from './device/copyText'
import { createFileService } from './device/files/createFileService'
import { getDeviceLocale } from './device/getDeviceLocale'
import { openUrl, openWebPage } from './device/links'
import { createPhoneCalendarService } from './device/phoneCalendar/createPhoneCalendarService'
import { createPhoneContactsService } from './device/phoneContacts/createPhoneContactsService'
import { playSuccessHaptic } from './device/playSuccessHaptic'
import { createReminderServices } from './device/reminders/createReminderServices'
import { createDevicePlatform, type DevicePlatformOptions } from './session/createDevicePlatform'
import { createSession } from './session/createSession'
import type { Services } from './types'

export function createReleaseServices(options: DevicePlatformOptions): Services {
  return {
    session: createSession(createDevicePlatform(options)),
    audio: createAudioService(),
    backgroundTask: createBackgroundTaskService(),
    files: createFileService(),
    phoneCalendar: createPhoneCalendarService(),
    phoneContacts: createPhoneContactsService(),
    reminders: createReminderServices(),
    preferences: AsyncStorage,
    createBillingService: (account) => createBillingService(storeBillingModule, account),
    openUrl,
    openWebPage,
    copyText,
    playSuccessHaptic,
    getDeviceLocale,
  }
}
