import { Mutex } from 'async-mutex'
import { z } from 'zod'

import { ACCOUNT_DELETED_ERROR_CODE, type ApiError } from '@/services/api/ApiError'
import { createApiClient } from '@/services/api/createApiClient'
import {
  createSessionStore,
  INITIAL_SESSION_STATE,
  type SessionEndReason,
  type SessionState,
  type SessionStore,
} from '@/stores/sessionStore'
import type { CreateSessionData, SignInCodeResponse } from '@/types/generated'

import { createEndedSessions } from './endedSessions'
import { getDatabaseName, openAccount, type Account, type Credentials } from './openAccount'
import type { Platform } from './platform'
import { eraseOldestStoredAccount, eraseStoredAccount, evictSyncedAccounts } from './storedAccounts'

const credentialsSchema = z.object({ token: z.string(), userId: z.string(), email: z.string() })

export type Session = {
  store: SessionStore
  /** Restores the stored session without the network. Call it again to retry after `failed`. */
  start: () => Promise<void>
  requestCode: (email: string) => Promise<SignInCodeResponse>
  signInWithCode: (request: CreateSessionData['body']) => Promise<void>
  signInWithToken: (token: string) => Promise<void>
  /** After `storageFull`, erases the oldest other account with its unsent data, and continues. */
  eraseOldestAccount: () => Promise<void>
  /** After `storageFull`, returns to sign-in and erases nothing. */
  cancelSignIn: () => Promise<void>
  completeOnboarding: () => void
  /** Clears this device, and revokes the token as soon as the server is reachable. */
  signOut: () => Promise<void>
  /** Rejects, and keeps everything, unless the server confirms the deletion. */
  deleteAccount: () => Promise<void>
  /** Stops all background work, as the end of the process does. */
  close: () => Promise<void>
}

export function createSession(platform: Platform): Session {
  const store = createSessionStore()
  const transitions = new Mutex()
  const anonymousApi = createApiClient(platform).api
  const endedSessions = createEndedSessions(platform)
  let openSession: { account: Account; token: string } | null = null
  let blockedSignIn: { credentials: Credentials; needsOnboarding: boolean } | null = null
  let hasInstanceLock = false

  function replaceState(state: Partial<SessionState>): void {
    store.setState({ ...INITIAL_SESSION_STATE, ...state })
  }

  /** An expired session keeps its data, so the queue is sent when the same user signs in again. */
  async function endSession(endReason: SessionEndReason): Promise<void> {
    if (!openSession) return
    const { account, token } = openSession
    if (endReason === 'expired') {
      await account.unsavedInputs.flushCaptures()
      await endedSessions.add({ token, storedUserId: account.userId })
    }
    if (endReason === 'signedOut') await endedSessions.add({ token })
    await platform.secretStorage.clear()
    openSession = null
    replaceState({ status: 'signedOut', endReason })
    await account.close()
    if (endReason === 'signedOut') endedSessions.requestRevocation()
    if (endReason !== 'expired') await eraseStoredAccount(platform, account.userId)
  }

  async function activateAccount(
    credentials: Credentials,
    needsOnboarding: boolean,
  ): Promise<void> {
    function handleUnauthorized({ code }: ApiError): void {
      void transitions.runExclusive(async () => {
        if (openSession?.account !== account) return
        await endSession(code === ACCOUNT_DELETED_ERROR_CODE ? 'accountDeleted' : 'expired')
      })
    }
    const hasCapacity = await evictSyncedAccounts(platform, credentials.userId)
    blockedSignIn = hasCapacity ? null : { credentials, needsOnboarding }
    if (!hasCapacity) return replaceState({ status: 'storageFull' })
    const account = await openAccount(platform, credentials, handleUnauthorized)
    openSession = { account, token: credentials.token }
    replaceState({ status: 'signedIn', account, needsOnboarding })
  }

  /** The iOS keychain outlives an uninstall, so a token whose database is gone is revoked. */
  async function readStoredCredentials(): Promise<Credentials | null> {
    const storedValue = await platform.secretStorage.read()
    if (storedValue === null) return null
    const credentials = credentialsSchema.parse(JSON.parse(storedValue))
    if (platform.hasDatabase(getDatabaseName(credentials.userId))) return credentials
    await endedSessions.add({ token: credentials.token })
    await platform.secretStorage.clear()
    return null
  }

  async function restoreSession(): Promise<void> {
    if (!hasInstanceLock) {
      await platform.acquireInstanceLock(() => replaceState({ status: 'openInAnotherTab' }))
      hasInstanceLock = true
    }
    const credentials = await readStoredCredentials()
    endedSessions.requestRevocation()
    if (credentials) await activateAccount(credentials, false)
    else replaceState({ status: 'signedOut' })
  }

  function signInWithToken(token: string): Promise<void> {
    return transitions.runExclusive(async () => {
      if (store.getState().account) return
      const { data } = await createApiClient({ ...platform, token }).api.getAccount()
      const credentials = { token, userId: data.id, email: data.email }
      await platform.secretStorage.write(JSON.stringify(credentials))
      await endedSessions.removeForUser(data.id)
      await activateAccount(credentials, data.contactCount === 0)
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
      return (await anonymousApi.requestSignInCode({ body: { email } })).data
    },
    async signInWithCode(body) {
      const { data } = await anonymousApi.createSession({ body })
      await signInWithToken(data.token)
    },
    signInWithToken,
    eraseOldestAccount: () =>
      transitions.runExclusive(async () => {
        if (!blockedSignIn) return
        const { credentials, needsOnboarding } = blockedSignIn
        await eraseOldestStoredAccount(platform, credentials.userId)
        await activateAccount(credentials, needsOnboarding)
      }),
    cancelSignIn: () =>
      transitions.runExclusive(async () => {
        if (!blockedSignIn) return
        const { token, userId } = blockedSignIn.credentials
        await endedSessions.add({ token, storedUserId: userId })
        await platform.secretStorage.clear()
        blockedSignIn = null
        replaceState({ status: 'signedOut', endReason: 'signedOut' })
        endedSessions.requestRevocation()
      }),
    completeOnboarding: () => store.setState({ needsOnboarding: false }),
    signOut: () => transitions.runExclusive(() => endSession('signedOut')),
    deleteAccount: () =>
      transitions.runExclusive(async () => {
        await openSession?.account.api.deleteAccount()
        await endSession('accountDeleted')
      }),
    async close() {
      endedSessions.stop()
      await openSession?.account.close()
    },
  }
}
