const FIRST_RETRY_DELAY_MS = 1000
const MAXIMUM_RETRY_DELAY_MS = 60_000

/** Exponential backoff. The jitter keeps clients from returning together after an outage. */
export function computeRetryDelayMs(failureCount: number): number {
  const limitMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAXIMUM_RETRY_DELAY_MS)
  return limitMs * (0.5 + Math.random() / 2)
}

export type RetryingRunner = {
  /** Settles with a run that starts after this call. Calls during a run share the next run. */
  run: () => Promise<void>
  /** Like `run`, for callers that do not need the outcome. */
  requestRun: () => void
  stop: () => void
}

/** Runs `task` one at a time, and again with backoff for as long as it fails. */
export function createRetryingRunner(task: () => Promise<void>): RetryingRunner {
  let lastRun: Promise<void> = Promise.resolve()
  let queuedRun: Promise<void> | null = null
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isStopped = false

  async function runTask(): Promise<void> {
    queuedRun = null
    clearTimeout(retryTimer)
    if (isStopped) throw new Error('runner is stopped')
    try {
      await task()
      failureCount = 0
    } catch (error) {
      failureCount += 1
      if (!isStopped) retryTimer = setTimeout(requestRun, computeRetryDelayMs(failureCount))
      throw error
    }
  }

  function run(): Promise<void> {
    queuedRun ??= lastRun.then(runTask, runTask)
    lastRun = queuedRun
    return queuedRun
  }

  function requestRun(): void {
    run().catch(() => undefined)
  }

  function stop(): void {
    isStopped = true
    clearTimeout(retryTimer)
  }

  return { run, requestRun, stop }
}
