import { createContext, useContext } from 'react'

import type { Account } from '@/services/session/openAccount'

export const AccountContext = createContext<Account | null>(null)

export function useAccount(): Account {
  const account = useContext(AccountContext)
  if (!account) throw new Error('useAccount must be called while a user is signed in')
  return account
}
