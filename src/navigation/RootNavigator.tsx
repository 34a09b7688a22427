import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { useSession } from '@/hooks/session/useSession'
import { useTheme } from '@/hooks/shared/useTheme'
import { signedInLinking, signedOutLinking } from '@/navigation/linking'
import { Stack } from '@/navigation/rootStack'
import { SignedInNavigator } from '@/navigation/SignedInNavigator'
import { SignInScreen } from '@/screens/SignInScreen'
import { StartupFailureScreen } from '@/screens/StartupFailureScreen'

export function RootNavigator({ signInAccessory }: { signInAccessory?: ReactNode }) {
  const { status } = useSession()
  const { isDark, colors } = useTheme()

  if (status === 'loading') return null
  if (status === 'openInAnotherTab' || status === 'failed') {
    return <StartupFailureScreen isOpenInAnotherTab={status === 'openInAnotherTab'} />
  }

  const baseTheme = isDark ? DarkTheme : DefaultTheme
  return (
    <NavigationContainer
      key={status}
      linking={status === 'signedIn' ? signedInLinking : signedOutLinking}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · Warmlist`,
      }}
    >
      {status === 'signedIn' ? (
        <SignedInNavigator />
      ) : (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" options={{ title: 'Sign in' }}>
            {() => <SignInScreen accessory={signInAccessory} />}
          </Stack.Screen>
        </Stack.Navigator>
      )}
    </NavigationContainer>
  )
}
