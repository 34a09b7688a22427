import { buildContact, buildVoiceNote } from '@test/builders'
import {
  createSignedOutDevice,
  createTestDevice,
  getAccount,
  startSession,
} from '@test/createTestDevice'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { waitFor } from '@testing-library/react-native'

import { contacts } from '@/services/database/tables'
import { createRecord } from '@/services/sync/changes'
import { listUnsentChanges } from '@/services/sync/unsentChanges'

import { createSession } from './createSession'

const signInRequest = {
  email: 'sam@example.com',
  code: '123456',
  timezone: 'UTC',
  phoneRegion: 'US',
}

describe('sign-in', () => {
  it('needs onboarding when the server has no contacts', async () => {
    const { session } = await createSignedOutDevice()

    await session.signInWithCode(signInRequest)

    expect(session.store.getState()).toMatchObject({ status: 'signedIn', needsOnboarding: true })
  })

  it('skips onboarding when the server has contacts', async () => {
    const { session } = await createSignedOutDevice({ records: { contacts: [buildContact()] } })

    await session.signInWithCode(signInRequest)

    expect(session.store.getState()).toMatchObject({ status: 'signedIn', needsOnboarding: false })
  })

  it('stays signed out after a wrong code', async () => {
    const { session, server } = await createSignedOutDevice()
    server.on('POST /auth/session', () => buildErrorResponse(401, 'code_invalid'))

    await expect(session.signInWithCode(signInRequest)).rejects.toMatchObject({
      code: 'code_invalid',
    })

    expect(session.store.getState()).toMatchObject({ status: 'signedOut', endReason: null })
  })

  it('sends the token as a bearer header', async () => {
    const { server } = await createTestDevice()

    expect(server.getRequests('GET /sync')[0]?.token).toBe('test-token')
  })
})

describe('start', () => {
  it('opens the stored account while the server does not answer', async () => {
    const { account, server, platform } = await createTestDevice({
      records: { contacts: [buildContact()] },
    })
    await account.close()
    server.on('GET /sync', () => new Promise(() => {}))

    const session = await startSession(platform)

    expect(await getAccount(session).database.$count(contacts)).toBe(1)
  })

  it('can be retried after the database fails to open', async () => {
    const { account, platform } = await createTestDevice()
    await account.close()
    jest.spyOn(platform, 'openConnection').mockRejectedValueOnce(new Error('disk I/O error'))
    const session = await startSession(platform)
    expect(session.store.getState().status).toBe('failed')

    await session.start()

    expect(session.store.getState().status).toBe('signedIn')
  })

  it('reports another running instance', async () => {
    const { platform } = await createSignedOutDevice()
    platform.acquireInstanceLock = (onWait) => new Promise(() => onWait())
    const session = createSession(platform)

    void session.start()

    await waitFor(() => expect(session.store.getState().status).toBe('openInAnotherTab'))
  })

  it('removes the blobs of deleted records', async () => {
    const { account, platform } = await createTestDevice({
      records: { voiceNotes: [buildVoiceNote({ id: 'kept' })] },
    })
    await account.blobs.importFile('kept.m4a', 'file:///a')
    await account.blobs.importFile('deleted.m4a', 'file:///b')
    await account.close()

    const session = await startSession(platform)

    expect(await getAccount(session).blobs.listKeys()).toEqual(['kept.m4a'])
  })
})

describe('a 401 response', () => {
  async function createExpiredDevice() {
    const device = await createTestDevice({ records: { contacts: [buildContact()] } })
    device.server.on('POST /sync', () => buildErrorResponse(401, 'unauthorized'))
    await device.account.records.write([createRecord('contacts', 'unsent', { name: 'Ada' })])
    await waitFor(() => expect(device.session.store.getState().status).toBe('signedOut'))
    device.server.on('POST /sync', () => buildErrorResponse(503, 'service_unavailable'))
    return device
  }

  it('clears the token and marks the session expired', async () => {
    const { session, platform } = await createExpiredDevice()

    expect(await platform.secretStorage.read()).toBeNull()
    expect(session.store.getState().endReason).toBe('expired')
  })

  it('keeps the queue for the same user', async () => {
    const { session } = await createExpiredDevice()

    await session.signInWithToken('new-token')

    const { pendingEdits } = await listUnsentChanges(getAccount(session).database)
    expect(pendingEdits).toMatchObject([{ recordId: 'unsent' }])
  })

  it('erases the kept data once the account turns out to be deleted', async () => {
    const { server, platform } = await createExpiredDevice()
    server.on('POST /auth/signout', () => buildErrorResponse(401, 'account_deleted'))

    platform.resume()

    await waitFor(() => expect(platform.databases.size).toBe(0))
  })

  it('keeps the data while the account exists', async () => {
    const { server, platform } = await createExpiredDevice()
    server.on('POST /auth/signout', () => buildErrorResponse(401, 'unauthorized'))

    platform.resume()

    await waitFor(() => expect(server.getRequests('POST /auth/signout')).toHaveLength(1))
    expect(platform.databases.size).toBe(1)
  })

  it('shows nothing of that user to another one', async () => {
    const { session, server } = await createExpiredDevice()
    server.on('GET /account', () => ({ id: 'user-2', email: 'kim@example.com', contactCount: 0 }))
    server.on('GET /sync', () => buildErrorResponse(503, 'service_unavailable'))

    await session.signInWithToken('other-token')

    const { database } = getAccount(session)
    expect(await database.$count(contacts)).toBe(0)
    expect((await listUnsentChanges(database)).pendingEdits).toEqual([])
  })
})

describe('sign-out', () => {
  it('revokes the token', async () => {
    const { session, server } = await createTestDevice()

    await session.signOut()

    await waitFor(() =>
      expect(server.getRequests('POST /auth/signout')).toMatchObject([{ token: 'test-token' }]),
    )
  })

  it('revokes the token on reconnecting after an offline sign-out', async () => {
    const { session, server, platform } = await createTestDevice({ isOffline: true })
    await session.signOut()

    server.isReachable = true
    platform.resume()

    await waitFor(async () => expect(await platform.endedSessionStorage.read()).toBeNull())
    expect(server.getRequests('POST /auth/signout')).toMatchObject([{ token: 'test-token' }])
  })

  it('revokes the token on the next launch after an offline sign-out', async () => {
    const { session, server, platform } = await createTestDevice({ isOffline: true })
    await session.signOut()
    await session.close()

    server.isReachable = true
    await startSession(platform)

    await waitFor(() =>
      expect(server.getRequests('POST /auth/signout')).toMatchObject([{ token: 'test-token' }]),
    )
  })

  it('clears the token, database and blobs, even offline', async () => {
    const { session, account, platform } = await createTestDevice({ isOffline: true })
    await account.blobs.importFile('note-1.m4a', 'file:///a')

    await session.signOut()

    expect(await platform.secretStorage.read()).toBeNull()
    expect(platform.databases.size).toBe(0)
    expect(await account.blobs.listKeys()).toEqual([])
  })
})

describe('account deletion', () => {
  it('clears the device', async () => {
    const { session, platform } = await createTestDevice()

    await session.deleteAccount()

    expect(session.store.getState().status).toBe('signedOut')
    expect(platform.databases.size).toBe(0)
  })

  it('erases the database and blobs when another device deleted the account', async () => {
    const { account, server, platform } = await createTestDevice()
    await account.blobs.importFile('note-1.m4a', 'file:///a')
    server.on('GET /sync', () => buildErrorResponse(401, 'account_deleted'))

    account.sync.requestSync()

    await waitFor(async () => expect(await account.blobs.listKeys()).toEqual([]))
    expect(platform.databases.size).toBe(0)
  })

  it('keeps the session when the server is unreachable', async () => {
    const { session } = await createTestDevice({ isOffline: true })

    await expect(session.deleteAccount()).rejects.toMatchObject({ code: 'network_unreachable' })

    expect(session.store.getState().status).toBe('signedIn')
  })
})

it('deletes the temporary files on sign-out', async () => {
  const { session, platform } = await createTestDevice()
  const deleteTemporaryFiles = jest.spyOn(platform, 'deleteTemporaryFiles')

  await session.signOut()

  expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1)
})
