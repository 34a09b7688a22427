import { Platform } from 'react-native'

/** Passes props that only react-native-web has, such as key handlers and a grid's ARIA attributes. */
export function pickWebProps(props: Record<string, unknown>): object {
  return Platform.OS === 'web' ? props : {}
}
