import { useNavigation, useRoutePath } from '@react-navigation/native'

/**
 * Returns a function that shows the screen's address again after a refused Back. React Navigation
 * does so only for the history entries that it added since the page loaded.
 */
export function useRestoreAddress(): () => void {
  const navigation = useNavigation()
  const path = useRoutePath()
  return () => {
    if (!path || !navigation.isFocused()) return
    if (new URL(path, location.href).pathname !== location.pathname) {
      history.pushState(null, '', path)
    }
  }
}
