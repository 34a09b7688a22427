import type { ShellServices } from '@/services/device/createShellServices'

import { createFakeReminderServices } from './fakeReminderServices'

export function createFakeShellServices() {
  const preferences = new Map<string, string>()
  return {
    preferences: {
      getItem: async (key) => preferences.get(key) ?? null,
      setItem: async (key, value) => void preferences.set(key, value),
    },
    reminders: createFakeReminderServices(),
    playSuccessHaptic: jest.fn(),
    getDeviceLocale: () => ({ timezone: 'Europe/London', phoneRegion: 'GB' }),
  } satisfies ShellServices
}
