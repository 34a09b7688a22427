import type { ReactNode } from 'react'

import { AppProviders } from '@/components/shared/AppProviders'
import { ErrorBoundary } from '@/components/shared/ErrorBoundary'
import { SplashGate } from '@/components/shared/SplashGate'
import { ServicesProvider } from '@/hooks/ServicesProvider'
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
