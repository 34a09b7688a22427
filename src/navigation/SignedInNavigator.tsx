import type { ComponentType } from 'react'

import { AppFrame } from '@/components/navigation/AppFrame'
import { useSession } from '@/hooks/session/useSession'
import { Stack } from '@/navigation/rootStack'
import { stackRoutes } from '@/navigation/stackRoutes'
import { TabNavigator } from '@/navigation/TabNavigator'

export function SignedInNavigator() {
  const { needsOnboarding } = useSession()
  return (
    <Stack.Navigator
      initialRouteName={needsOnboarding ? 'Onboarding' : 'Tabs'}
      screenOptions={{ headerShown: false }}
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
