import type { BillingService } from './billing/billingService'
import type { AudioService } from './device/audio/audioService'
import type { BackgroundTaskService } from './device/background/backgroundTaskService'
import type { FileService } from './device/files/fileService'
import type { DeviceLocale } from './device/getDeviceLocale'
import type { PhoneCalendarService } from './device/phoneCalendar/phoneCalendarService'
import type { PhoneContactsService } from './device/phoneContacts/phoneContactsService'
import type { ReminderServices } from './device/reminders/reminderServices'
import type { Session } from './session/createSession'
import type { Account } from './session/openAccount'

/** Everything that an entry point hands to the app. The signed-in user's data is in `Account`. */
export type Services = {
  session: Session
  audio: AudioService
  backgroundTask: BackgroundTaskService
  files: FileService
  phoneCalendar: PhoneCalendarService
  phoneContacts: PhoneContactsService
  reminders: ReminderServices
  /** Small settings of this device. They outlive sign-out. */
  preferences: {
    getItem: (key: string) => Promise<string | null>
    setItem: (key: string, value: string) => Promise<void>
  }
  createBillingService: (account: Account) => BillingService
  /** Hands a `mailto:`, `sms:` or `tel:` URL to its app. Rejects if the device has none. */
  openUrl: (url: string) => Promise<void>
  /** Opens an `http` or `https` address in the in-app browser, or a new tab on the desktop. */
  openWebPage: (url: string) => Promise<void>
  copyText: (text: string) => Promise<void>
  playSuccessHaptic: () => void
  getDeviceLocale: () => DeviceLocale
}
