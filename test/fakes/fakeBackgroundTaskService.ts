import type { BackgroundTaskService } from '@/services/device/background/backgroundTaskService'

export type FakeBackgroundTaskService = BackgroundTaskService & { isEnabled: boolean }

export function createFakeBackgroundTaskService(): FakeBackgroundTaskService {
  const fake: FakeBackgroundTaskService = {
    isEnabled: false,
    defineTask: () => undefined,
    setIsEnabled: async (isEnabled) => {
      fake.isEnabled = isEnabled
    },
  }
  return fake
}
