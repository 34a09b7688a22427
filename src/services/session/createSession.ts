import { Mutex } from 'async-mutex'
import { z } from 'zod'

import { createApiClient } from '@/services/api/createApiClient'
import {
  createSessionStore,
  INITIAL_SESSION_STATE,
  type SessionState,
  type SessionStore,
} from '@/stores/sessionStore'
import type { CreateSessionData } from '@/types/generated'

import { getDatabaseName, openAccount, type Account, type Credentials } from './openAccount'
import type { Platform } from './platform'

const SIGN_OUT_TIMEOUT_MS = 5000

const credentialsSchema = z.object({ token: z.string(), userId: z.string(), email: z.string() })

export type Session = {
  store: SessionStore
  /** Restores the stored session without the network. Call it again to retry after `failed`. */
  start: () => Promise<void>
  requestCode: (email: string) => Promise<void>
  signInWithCode: (request: CreateSessionData['body']) => Promise<void>
  signInWithToken: (token: string) => Promise<void>
  completeOnboarding: () => void
  /** Revokes the token if the server is reachable, and clears this device in any case. */
  signOut: () => Promise<void>
  /** Rejects, and keeps everything, unless the server confirms the deletion. */
  deleteAccount: () => Promise<void>
}

export function createSession(platform: Platform): Session {
  const store = createSessionStore()
  const transitions = new Mutex()
  const anonymousApi = createApiClient(platform).api
  let hasInstanceLock = false

  function replaceState(state: Partial<SessionState>): void {
    store.setState({ ...INITIAL_SESSION_STATE, ...state })
  }

  async function closeAccount(account: Account, hasExpired: boolean): Promise<void> {
    await platform.secretStorage.clear()
    replaceState({ status: 'signedOut', hasExpired })
    await account.close()
  }

  async function eraseAccount(account: Account): Promise<void> {
    await closeAccount(account, false)
    await platform.deleteDatabase(getDatabaseName(account.userId))
    await account.blobs.clear()
    platform.deleteTemporaryFiles()
  }

  async function activateAccount(
    credentials: Credentials,
    needsOnboarding: boolean,
  ): Promise<void> {
    // A 401 keeps the database, so the queue is sent when the same user signs in again.
    const account = await openAccount(platform, credentials, () => {
      void transitions.runExclusive(async () => {
        if (store.getState().account === account) await closeAccount(account, true)
      })
    })
    replaceState({ status: 'signedIn', account, needsOnboarding })
  }

  async function restoreSession(): Promise<void> {
    if (!hasInstanceLock) {
      await platform.acquireInstanceLock(() => replaceState({ status: 'openInAnotherTab' }))
      hasInstanceLock = true
    }
    const storedValue = await platform.secretStorage.read()
    if (storedValue === null) replaceState({ status: 'signedOut' })
    else await activateAccount(credentialsSchema.parse(JSON.parse(storedValue)), false)
  }

  function signInWithToken(token: string): Promise<void> {
    return transitions.runExclusive(async () => {
      if (store.getState().account) return
      const { data } = await createApiClient({ ...platform, token }).api.getAccount()
      const credentials = { token, userId: data.id, email: data.email }
      await platform.secretStorage.write(JSON.stringify(credentials))
      await activateAccount(credentials, data.contactCount === 0)
    })
  }

  function endSession(notifyServer: (account: Account) => Promise<unknown>): Promise<void> {
    return transitions.runExclusive(async () => {
      const { account } = store.getState()
      if (!account) return
      await notifyServer(account)
      await eraseAccount(account)
    })
  }

  return {
    store,
    start: () =>
      transitions.runExclusive(async () => {
        const { status } = store.getState()
        if (status === 'signedIn' || status === 'signedOut') return
        await restoreSession().catch((error: unknown) => replaceState({ status: 'failed', error }))
      }),
    async requestCode(email) {
      await anonymousApi.requestSignInCode({ body: { email } })
    },
    async signInWithCode(body) {
      const { data } = await anonymousApi.createSession({ body })
      await signInWithToken(data.token)
    },
    signInWithToken,
    completeOnboarding: () => store.setState({ needsOnboarding: false }),
    signOut: () =>
      endSession(({ api }) => api.signOut({ timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined)),
    deleteAccount: () => endSession(({ api }) => api.deleteAccount()),
  }
}
