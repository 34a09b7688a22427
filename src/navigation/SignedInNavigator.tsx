import type { ComponentType } from 'react'
import { Platform } from 'react-native'

import { AppFrame } from '@/components/navigation/AppFrame'
import { useSession } from '@/hooks/session/useSession'
import { createBrowserHistoryRouter } from '@/navigation/browserHistoryRouter'
import { Stack } from '@/navigation/rootStack'
import { stackRoutes } from '@/navigation/stackRoutes'
import { TabNavigator } from '@/navigation/TabNavigator'

export function SignedInNavigator() {
  const { needsOnboarding } = useSession()
  return (
    <Stack.Navigator
      initialRouteName={needsOnboarding ? 'Onboarding' : 'Tabs'}
      screenOptions={{ headerShown: false }}
      UNSTABLE_router={Platform.OS === 'web' ? createBrowserHistoryRouter : undefined}
      layout={({ state, children }) => <AppFrame state={state}>{children}</AppFrame>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {stackRoutes.map(([name, { component, title, options }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{ title, ...options }}
        />
      ))}
    </Stack.Navigator>
  )
}
