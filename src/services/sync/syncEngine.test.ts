import { buildContact, buildUser, TEST_TIME } from '@test/builders'
import { createTestDevice, getAccount, startSession } from '@test/createTestDevice'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { createFakePlatform } from '@test/fakes/fakePlatform'
import { createFakeServer } from '@test/fakes/fakeServer'
import { waitFor } from '@testing-library/react-native'

import { contacts } from '@/services/database/tables'

import { createRecord } from './changes'

const createContact = createRecord('contacts', 'contact-1', { name: 'Ada' })

describe('sync status', () => {
  it('is offline while the server is unreachable', async () => {
    const { account } = await createTestDevice({ isOffline: true })

    expect(account.sync.status.getState().isOffline).toBe(true)
  })

  it('is offline while the server fails', async () => {
    const { account, server } = await createTestDevice()
    server.on('GET /sync', () => buildErrorResponse(502, 'bad_gateway'))

    await expect(account.sync.synchronize()).rejects.toMatchObject({ status: 502 })

    expect(account.sync.status.getState().isOffline).toBe(true)
  })

  it('counts pending edits', async () => {
    const { account } = await createTestDevice({ isOffline: true })

    await account.records.write([createContact])

    await waitFor(() => expect(account.sync.status.getState().pendingCount).toBe(1))
  })

  it('counts failed edits', async () => {
    const { account, server } = await createTestDevice()
    server.getRejectionCode = () => 'validation_failed'

    await account.records.write([createContact])
    await account.sync.synchronize()

    expect(account.sync.status.getState()).toMatchObject({ pendingCount: 0, failedCount: 1 })
  })

  it('remembers the first sync after an offline restart', async () => {
    const { account, platform } = await createTestDevice({ isOffline: true })
    await account.close()

    const restartedAccount = getAccount(await startSession(platform))

    expect(restartedAccount.sync.status.getState().hasCompletedFirstSync).toBe(true)
  })
})

describe('sync triggers', () => {
  it('pulls when the server announces a version', async () => {
    const { account, server } = await createTestDevice()

    server.putRecords({ contacts: [buildContact()] })

    await waitFor(async () => expect(await account.database.$count(contacts)).toBe(1))
  })

  it('syncs on a return to the foreground or the network', async () => {
    const { account, server, platform } = await createTestDevice({ isOffline: true })
    server.isReachable = true

    platform.resume()
    await new Promise((resolve) => setTimeout(resolve))

    expect(account.sync.status.getState().isOffline).toBe(false)
  })
})

describe('clock', () => {
  async function signInWithClockAt(deviceTime: string) {
    const server = createFakeServer(buildUser())
    const platform = createFakePlatform(server, () => Date.parse(deviceTime))
    const session = await startSession(platform)
    await session.signInWithToken('test-token')
    await getAccount(session).sync.synchronize()
    return { server, platform, account: getAccount(session) }
  }

  it('corrects a device clock that is a day behind', async () => {
    const { account } = await signInWithClockAt('2027-01-11T15:00:00.000Z')

    expect(account.clock.now().toISOString()).toBe(TEST_TIME)
  })

  it('keeps the correction after an offline restart', async () => {
    const { account, server, platform } = await signInWithClockAt('2027-01-13T15:00:00.000Z')
    server.isReachable = false
    await account.close()

    const restartedAccount = getAccount(await startSession(platform))

    expect(restartedAccount.clock.now().toISOString()).toBe(TEST_TIME)
  })
})
