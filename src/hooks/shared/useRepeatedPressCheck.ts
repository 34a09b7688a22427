import { useRef } from 'react'
import type { GestureResponderEvent } from 'react-native'

const DOUBLE_TAP_INTERVAL_MS = 300

/** `timestamp` is the time of a touch; `detail` is the click count of a browser's click. */
type NativePressEvent = { timestamp?: number; detail?: number }

/**
 * Returns a function that tells whether a press is the second half of a double tap or click.
 * A control whose `label` has changed counts as another control.
 */
export function useRepeatedPressCheck(label?: string): (event?: GestureResponderEvent) => boolean {
  const lastPress = useRef<{ timeMs: number; label?: string }>(null)

  return (event) => {
    if (!event) return false
    const { timestamp, detail = 1 }: NativePressEvent = event.nativeEvent
    // The event's own time, because the first press may block the thread for longer than the interval.
    const timeMs = timestamp ?? event.timeStamp
    const previousPress = lastPress.current
    const isDoubleTap =
      previousPress !== null &&
      previousPress.label === label &&
      Math.abs(timeMs - previousPress.timeMs) < DOUBLE_TAP_INTERVAL_MS
    if (isDoubleTap || detail > 1) return true
    lastPress.current = { timeMs, label }
    return false
  }
}
