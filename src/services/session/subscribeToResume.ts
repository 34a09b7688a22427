import { addNetworkStateListener } from 'expo-network'
import { AppState } from 'react-native'

export function subscribeToResume(listener: () => void): () => void {
  let previousStateKey: string | undefined
  // Android repeats the same state for every change of signal strength or bandwidth.
  const networkSubscription = addNetworkStateListener((state) => {
    const stateKey = [state.type, state.isConnected, state.isInternetReachable].join()
    if (stateKey === previousStateKey) return
    previousStateKey = stateKey
    listener()
  })
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener()
  })
  return () => {
    networkSubscription.remove()
    appStateSubscription.remove()
  }
}
