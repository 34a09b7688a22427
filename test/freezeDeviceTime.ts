import { addCleanup } from '@test/cleanups'

/** Stops `Date.now` until the test ends. Returns a function that advances it. */
export function freezeDeviceTime(): (durationMs: number) => void {
  let now = Date.now()
  const spy = jest.spyOn(Date, 'now').mockImplementation(() => now)
  addCleanup(() => spy.mockRestore())
  return (durationMs) => {
    now += durationMs
  }
}
