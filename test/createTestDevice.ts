import { createSession, type Session } from '@/services/session/createSession'
import type { Account } from '@/services/session/openAccount'
import type { RecordOf } from '@/types/records'

import { buildUser, TEST_TIME } from './builders'
import { addCleanup } from './cleanups'
import { createFakePlatform, type FakePlatform } from './fakes/fakePlatform'
import { createFakeServer, type FakeServer, type RecordLists } from './fakes/fakeServer'

export type TestDeviceOptions = {
  user?: Partial<RecordOf<'users'>>
  records?: RecordLists
  /** The server's and the device's time, which stands still. Assign `server.now` to move it. */
  now?: string
  /** Makes the server unreachable after the first sync. */
  isOffline?: boolean
  /** Sets up routes before the first request. */
  setUpServer?: (server: FakeServer) => void
}

export type SignedOutDevice = { server: FakeServer; platform: FakePlatform; session: Session }
export type TestDevice = SignedOutDevice & { account: Account }

export function getAccount(session: Session): Account {
  const { account, status } = session.store.getState()
  if (!account) throw new Error(`expected status signedIn, got ${status}`)
  return account
}

/** Starts a session on `platform`, as a launch of the app does. */
export async function startSession(platform: FakePlatform): Promise<Session> {
  const session = createSession(platform)
  addCleanup(session.close)
  await session.start()
  return session
}

export async function createSignedOutDevice(
  options: TestDeviceOptions = {},
): Promise<SignedOutDevice> {
  const server = createFakeServer(buildUser(options.user))
  server.now = options.now ?? TEST_TIME
  server.putRecords(options.records ?? {})
  options.setUpServer?.(server)
  const platform = createFakePlatform(server, () => Date.parse(server.now))
  addCleanup(() => platform.databases.forEach((database) => database.close()))
  return { server, platform, session: await startSession(platform) }
}

/** Returns the real session, database and sync code, signed in to a fake server and synced. */
export async function createTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const device = await createSignedOutDevice(options)
  await device.session.signInWithToken('test-token')
  device.session.completeOnboarding()
  const account = getAccount(device.session)
  await account.sync.synchronize()
  if (options.isOffline) {
    device.server.isReachable = false
    await account.sync.synchronize().catch(() => undefined)
  }
  return { ...device, account }
}
