/**
 * Keeps the tokens of ended sessions for two purposes: to revoke one whose sign-out happened
 * offline, and to learn that an account whose data stays after a 401 has since been deleted.
 */
import { Mutex } from 'async-mutex'
import { z } from 'zod'

import { ACCOUNT_DELETED_ERROR_CODE, ApiError } from '@/services/api/ApiError'
import { createApiClient } from '@/services/api/createApiClient'
import { createRetryingRunner } from '@/utils/retryingRunner'

import type { Platform } from './platform'
import { eraseStoredAccount } from './storedAccounts'

const endedSessionSchema = z.object({
  token: z.string(),
  /** Set while the account's data is stored on this device. */
  storedUserId: z.string().optional(),
})

type EndedSession = z.infer<typeof endedSessionSchema>

export type EndedSessions = {
  add: (session: EndedSession) => Promise<void>
  /** Forgets the expired sessions of a user who has signed in again. */
  removeForUser: (userId: string) => Promise<void>
  /** Sends each token to the server, and retries with backoff while that fails. */
  requestRevocation: () => void
  stop: () => void
}

export function createEndedSessions(platform: Platform): EndedSessions {
  const storage = platform.endedSessionStorage
  const updates = new Mutex()

  async function readSessions(): Promise<EndedSession[]> {
    return endedSessionSchema.array().parse(JSON.parse((await storage.read()) ?? '[]'))
  }

  function updateSessions(update: (sessions: EndedSession[]) => EndedSession[]): Promise<void> {
    return updates.runExclusive(async () => {
      const sessions = update(await readSessions())
      await (sessions.length > 0 ? storage.write(JSON.stringify(sessions)) : storage.clear())
    })
  }

  async function revokeToken(token: string): Promise<{ isAccountDeleted: boolean }> {
    try {
      await createApiClient({ ...platform, token }).api.signOut()
      return { isAccountDeleted: false }
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error
      return { isAccountDeleted: error.code === ACCOUNT_DELETED_ERROR_CODE }
    }
  }

  const runner = createRetryingRunner(async () => {
    for (const { token, storedUserId } of await readSessions()) {
      const { isAccountDeleted } = await revokeToken(token)
      if (storedUserId && !isAccountDeleted) continue
      await updateSessions((sessions) => sessions.filter((session) => session.token !== token))
      if (storedUserId) await eraseStoredAccount(platform, storedUserId)
    }
  })
  const unsubscribeFromResume = platform.subscribeToResume(runner.requestRun)

  return {
    add: (session) => updateSessions((sessions) => [...sessions, session]),
    removeForUser: (userId) =>
      updateSessions((sessions) => sessions.filter(({ storedUserId }) => storedUserId !== userId)),
    requestRevocation: runner.requestRun,
    stop() {
      unsubscribeFromResume()
      runner.stop()
    },
  }
}
