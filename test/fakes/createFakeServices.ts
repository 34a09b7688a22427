import type { Session } from '@/services/session/createSession'
import type { Services } from '@/services/types'

import { createFakeBilling } from '../../dev/fakeBilling'
import { createFakeAudioService } from './fakeAudioService'
import { createFakeBackgroundTaskService } from './fakeBackgroundTaskService'
import { createFakeFileService } from './fakeFileService'
import { createFakePhoneCalendarService } from './fakePhoneCalendarService'
import { createFakePhoneContactsService } from './fakePhoneContactsService'
import { createFakeReminderServices } from './fakeReminderServices'

/** The inferred type keeps each fake's own switches visible to tests. */
export function createFakeServices(session: Session) {
  const fakeBilling = createFakeBilling()
  const preferences = new Map<string, string>()
  const services = {
    session,
    audio: createFakeAudioService(),
    backgroundTask: createFakeBackgroundTaskService(),
    files: createFakeFileService(),
    phoneCalendar: createFakePhoneCalendarService(),
    phoneContacts: createFakePhoneContactsService(),
    reminders: createFakeReminderServices(),
    preferences: {
      getItem: async (key) => preferences.get(key) ?? null,
      setItem: async (key, value) => void preferences.set(key, value),
    },
    createBillingService: fakeBilling.createBillingService,
    openUrl: jest.fn(async (_url: string) => {}),
    openWebPage: jest.fn(async (_url: string) => {}),
    copyText: jest.fn(async (_text: string) => {}),
    playSuccessHaptic: jest.fn(),
    getDeviceLocale: () => ({ timezone: 'Europe/London', phoneRegion: 'GB' }),
  } satisfies Services
  return { ...services, fakeBilling }
}
