import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { type ReactNode, useEffect } from 'react'

import { fontAssets } from '@/constants/fontAssets'
import { useSession } from '@/hooks/session/useSession'

void SplashScreen.preventAutoHideAsync()

/** Keeps the splash screen up until the fonts have loaded and the session is known. */
export function SplashGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const { status } = useSession()
  // The system font is better than no app.
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'loading'

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  return isReady ? children : null
}
