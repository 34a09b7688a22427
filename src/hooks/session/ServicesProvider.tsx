import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { useStore } from 'zustand'

import { createQueryClient, refetchOnForeground, subscribeQueries } from '@/hooks/data/queryClient'
import type { Account } from '@/services/session/openAccount'
import type { Services } from '@/services/types'

import { AccountContext } from './useAccount'
import { ServicesContext } from './useServices'

type AccountProviderProps = { account: Account | null; children: ReactNode }

function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient)

  useEffect(() => {
    const unsubscribe = account && subscribeQueries(queryClient, account)
    return () => {
      unsubscribe?.()
      queryClient.clear()
    }
  }, [account, queryClient])

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  )
}

type ServicesProviderProps = { services: Services; children: ReactNode }

/** Remounts its children when the account changes, so no state passes from one user to another. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const account = useStore(services.session.store, (state) => state.account)

  useEffect(() => {
    void services.session.start()
  }, [services.session])

  useEffect(() => refetchOnForeground(), [])

  return (
    <ServicesContext value={services}>
      <AccountProvider key={account?.userId ?? 'signedOut'} account={account}>
        {children}
      </AccountProvider>
    </ServicesContext>
  )
}
