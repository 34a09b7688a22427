import type { ReactNode } from 'react'

import { ErrorBoundary } from '@/components/shared/feedback/ErrorBoundary'
import { AppProviders } from '@/components/shared/providers/AppProviders'
import { SplashGate } from '@/components/shared/providers/SplashGate'
import { ServicesProvider } from '@/hooks/session/ServicesProvider'
import { RootNavigator } from '@/navigation/RootNavigator'
import type { Services } from '@/services/types'

type AppProps = {
  services: Services
  /** Rendered below the sign-in button. */
  signInAccessory?: ReactNode
}

export function App({ services, signInAccessory }: AppProps) {
  return (
    <ServicesProvider services={services}>
      <AppProviders>
        <SplashGate>
          <ErrorBoundary>
            <RootNavigator signInAccessory={signInAccessory} />
          </ErrorBoundary>
        </SplashGate>
      </AppProviders>
    </ServicesProvider>
  )
}
