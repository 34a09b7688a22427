import { addCleanup } from '@test/cleanups'
import { addNetworkStateListener, type NetworkState } from 'expo-network'

import { subscribeToResume } from './subscribeToResume'

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}))

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true }
const CAPTIVE_WIFI = { ...WIFI, isInternetReachable: false }
const CELLULAR = { ...WIFI, type: 'CELLULAR' }
const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false }

it.each([
  ['changes of signal strength', [WIFI, WIFI, WIFI], 1],
  ['a change of network', [WIFI, CELLULAR], 2],
  ['a captive portal that opens', [CAPTIVE_WIFI, WIFI], 2],
  ['a reconnection', [WIFI, OFFLINE, WIFI], 3],
])('reports each distinct state once for %s', (_name, states, expectedCallCount) => {
  const listener = jest.fn()
  addCleanup(subscribeToResume(listener))
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!

  states.forEach((state) => emitState({ ...state } as NetworkState))

  expect(listener).toHaveBeenCalledTimes(expectedCallCount)
})
