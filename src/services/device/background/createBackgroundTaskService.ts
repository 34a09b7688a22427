import { Mutex } from 'async-mutex'
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import type { BackgroundTaskService } from './backgroundTaskService'

const TASK_NAME = 'refresh-notifications'
const MINIMUM_INTERVAL_MINUTES = 60

export function createBackgroundTaskService(): BackgroundTaskService {
  // Both calls first read whether the task is registered, so overlapping ones could be skipped.
  const mutex = new Mutex()
  return {
    defineTask: (runTask) =>
      defineTask(TASK_NAME, () =>
        runTask().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      ),
    setIsEnabled: (isEnabled) =>
      mutex.runExclusive(() =>
        isEnabled
          ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
          : unregisterTaskAsync(TASK_NAME),
      ),
  }
}
