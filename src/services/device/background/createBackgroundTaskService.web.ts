import type { BackgroundTaskService } from './backgroundTaskService'

/** The desktop schedules no notifications, so it has nothing to refresh. */
export function createBackgroundTaskService(): BackgroundTaskService {
  return { defineTask: () => undefined, setIsEnabled: async () => undefined }
}
