import type { Queries } from '@/services/database/createDatabase'
import { readValue, writeValue } from '@/services/database/keyValueStore'

const OFFSET_KEY = 'sync.clockOffsetMs'
const MINIMUM_STORED_DRIFT_MS = 1000

export type Clock = {
  /** The device's time, corrected by its last known offset from the server's. */
  now: () => Date
  /** Measures the offset. Call it as soon as the response with `serverTime` arrives. */
  calibrate: (serverTime: string) => Promise<void>
}

export async function loadClock(queries: Queries, getDeviceTime: () => number): Promise<Clock> {
  let storedOffsetMs = Number((await readValue(queries, OFFSET_KEY)) ?? 0)
  let offsetMs = storedOffsetMs
  return {
    now: () => new Date(getDeviceTime() + offsetMs),
    async calibrate(serverTime) {
      offsetMs = Date.parse(serverTime) - getDeviceTime()
      if (Math.abs(offsetMs - storedOffsetMs) < MINIMUM_STORED_DRIFT_MS) return
      storedOffsetMs = offsetMs
      await writeValue(queries, OFFSET_KEY, String(offsetMs))
    },
  }
}
