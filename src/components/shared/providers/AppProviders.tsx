import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { ConfirmProvider } from '@/components/shared/providers/ConfirmProvider'
import { SnackbarProvider } from '@/components/shared/providers/SnackbarProvider'
import { ThemeProvider } from '@/components/shared/providers/ThemeProvider'

/** Everything that the shared components need around them. Goes inside ServicesProvider. */
export function AppProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <ConfirmProvider>
              <SnackbarProvider>{children}</SnackbarProvider>
            </ConfirmProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
