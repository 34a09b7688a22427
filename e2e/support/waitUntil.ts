import { setTimeout as sleep } from 'node:timers/promises'

const TIMEOUT_MS = 90_000
const POLL_INTERVAL_MS = 10

/** Polls `getResult` and returns its first truthy result. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Result | Promise<Result>,
): Promise<NonNullable<Result>> {
  const deadline = Date.now() + TIMEOUT_MS
  while (Date.now() < deadline) {
    const result = await getResult()
    if (result) return result
    await sleep(POLL_INTERVAL_MS)
  }
  throw new Error(`timed out after ${TIMEOUT_MS} ms waiting until ${description}`)
}
