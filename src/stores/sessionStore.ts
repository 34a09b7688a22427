import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Account } from '@/services/session/openAccount'

/** `storageFull`: the account cannot open until another one's unsent data is sent or erased. */
export type SessionStatus =
  'loading' | 'signedOut' | 'signedIn' | 'openInAnotherTab' | 'storageFull' | 'failed'

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted'

export type SessionState = {
  status: SessionStatus
  /** Set exactly when `status` is `signedIn`. */
  account: Account | null
  /** The account had no contacts on the server at sign-in. */
  needsOnboarding: boolean
  /** Why the last session ended, if it did since the app started. */
  endReason: SessionEndReason | null
  /** The cause when `status` is `failed`. */
  error: unknown
}

export type SessionStore = StoreApi<SessionState>

export const INITIAL_SESSION_STATE: SessionState = {
  status: 'loading',
  account: null,
  needsOnboarding: false,
  endReason: null,
  error: null,
}

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => INITIAL_SESSION_STATE)
}
