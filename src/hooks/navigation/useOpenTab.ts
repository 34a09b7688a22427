import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import type { TabName } from '@/constants/tabs'

/** Returns a function that closes the screens above the tabs and shows the given tab. */
export function useOpenTab(): (name: TabName) => void {
  const navigation = useNavigation()
  return useCallback(
    (name) => navigation.navigate('Tabs', { screen: name }, { pop: true }),
    [navigation],
  )
}
