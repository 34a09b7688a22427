import { useRef } from 'react'

export const DOUBLE_TAP_INTERVAL_MS = 500

/**
 * For a control that removes its own row: the next row moves under the finger, and the second tap
 * of a double tap would act on it. The returned function runs `action` unless it has just run one.
 */
export function useDoubleTapGuard(): (action: () => void) => void {
  const lastRunTime = useRef(-Infinity)
  return (action) => {
    const now = Date.now()
    if (Math.abs(now - lastRunTime.current) < DOUBLE_TAP_INTERVAL_MS) return
    lastRunTime.current = now
    action()
  }
}
