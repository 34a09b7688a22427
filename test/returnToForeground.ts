import { act } from '@testing-library/react-native'
import { AppState } from 'react-native'

/** Also makes the hooks that poll the clock read it. */
export async function returnToForeground(): Promise<void> {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, each]) => each)
  await act(async () => listeners.forEach((listener) => listener('active')))
}
