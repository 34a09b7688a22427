import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  useNavigation,
} from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Sidebar } from '@/components/navigation/Sidebar'
import { useBreakpoint } from '@/hooks/useBreakpoint'
import { usePlanLimitListener } from '@/hooks/usePlanLimitListener'

type AppFrameProps = { state: NavigationState; children: ReactNode }

/** Surrounds every signed-in screen with the desktop sidebar and the app-wide listeners. */
export function AppFrame({ state, children }: AppFrameProps) {
  const navigation = useNavigation()
  const { isDesktop } = useBreakpoint()
  usePlanLimitListener((limit) => navigation.navigate('Paywall', { limit }))

  // Onboarding is the only flow that does not start from the tabs.
  const tabsRoute = state.routes.find((route) => route.name === 'Tabs')
  const isInSettings = state.routes.some((route) => route.name === 'Settings')

  return (
    <View style={styles.frame}>
      {isDesktop && tabsRoute && (
        <Sidebar
          selectedName={
            isInSettings ? 'Settings' : (getFocusedRouteNameFromRoute(tabsRoute) ?? 'Today')
          }
          onSearch={() => undefined}
        />
      )}
      <View role="main" style={styles.content}>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
})
