import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native'
import type { ReactNode } from 'react'

import { useSession } from '@/hooks/session/useSession'
import { useTheme } from '@/hooks/shared/useTheme'
import { getLinkedState, signedInLinking, signedOutLinking } from '@/navigation/linking'
import { SignedInNavigator } from '@/navigation/SignedInNavigator'
import { SignedOutNavigator } from '@/navigation/SignedOutNavigator'
import { StartupFailureScreen } from '@/screens/StartupFailureScreen'
import { StorageFullScreen } from '@/screens/StorageFullScreen'
import { usePendingLinkStore } from '@/stores/pendingLinkStore'
import type { SessionState } from '@/stores/sessionStore'

const ROOT_ROUTE_NAMES = ['Tabs', 'Onboarding']

/** Returns undefined to let the browser's address, or the link that launched the app, decide. */
function getInitialState(session: SessionState): InitialState | undefined {
  const { status, endReason, needsOnboarding } = session
  if (status === 'signedOut') {
    // Only an expired session returns to its screen.
    const ignoresAddress = endReason === 'signedOut' || endReason === 'accountDeleted'
    return ignoresAddress ? { routes: [{ name: 'SignIn' }] } : undefined
  }
  const { link } = usePendingLinkStore.getState()
  const linkedState = link?.path ? getLinkedState(link.path) : undefined
  if (needsOnboarding) {
    // Onboarding replaces the tabs as the screen behind the linked one.
    const linkedRoutes = linkedState?.routes.filter(({ name }) => !ROOT_ROUTE_NAMES.includes(name))
    return { routes: [{ name: 'Onboarding' }, ...(linkedRoutes ?? [])] }
  }
  if (!link) return undefined
  return linkedState ?? { routes: [{ name: 'Tabs' }] }
}

export function RootNavigator({ signInAccessory }: { signInAccessory?: ReactNode }) {
  const session = useSession()
  const { status } = session
  const { isDark, colors } = useTheme()

  if (status === 'loading') return null
  if (status === 'storageFull') return <StorageFullScreen />
  if (status === 'openInAnotherTab' || status === 'failed') {
    return <StartupFailureScreen isOpenInAnotherTab={status === 'openInAnotherTab'} />
  }

  const baseTheme = isDark ? DarkTheme : DefaultTheme
  return (
    <NavigationContainer
      key={status}
      initialState={getInitialState(session)}
      onReady={() => {
        if (status === 'signedIn') usePendingLinkStore.setState({ link: null })
      }}
      linking={status === 'signedIn' ? signedInLinking : signedOutLinking}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · Warmlist`,
      }}
    >
      {status === 'signedIn' ? (
        <SignedInNavigator />
      ) : (
        <SignedOutNavigator signInAccessory={signInAccessory} />
      )}
    </NavigationContainer>
  )
}
