import { notifyManager, timeoutManager } from '@tanstack/react-query'
import { act, configure } from '@testing-library/react-native'
// Its mock replaces requestAnimationFrame on loading, so it must load before that is wrapped.
import 'react-native-worklets'

import { runCleanups } from './cleanups'

configure({ asyncUtilTimeout: 10_000 })

// Queries finish outside the test's own calls, so their updates need an `act` of their own.
notifyManager.setNotifyFunction((notify) => act(notify))

// So do the updates of animation frames, such as FlashList's layout.
const scheduleFrame = globalThis.requestAnimationFrame
globalThis.requestAnimationFrame = (callback) => scheduleFrame((time) => act(() => callback(time)))

// React Query's cache timers run for minutes, and would keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
})

afterEach(runCleanups)
