import { type ReactNode, useEffect } from 'react'

import { Stack } from '@/navigation/rootStack'
import { SignInScreen } from '@/screens/SignInScreen'
import { usePendingLinkStore } from '@/stores/pendingLinkStore'

function SignInRoute({ nextPath, accessory }: { nextPath?: string; accessory?: ReactNode }) {
  useEffect(() => usePendingLinkStore.setState({ link: { path: nextPath } }), [nextPath])
  return <SignInScreen accessory={accessory} />
}

export function SignedOutNavigator({ signInAccessory }: { signInAccessory?: ReactNode }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" options={{ title: 'Sign in' }}>
        {({ route }) => <SignInRoute nextPath={route.params?.next} accessory={signInAccessory} />}
      </Stack.Screen>
    </Stack.Navigator>
  )
}
