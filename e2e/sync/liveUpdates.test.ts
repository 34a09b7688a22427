import assert from 'node:assert/strict'
import { after, before, it } from 'node:test'

import { createFakePlatform } from '@test/fakes/fakePlatform'
import { WebSocket } from 'ws'

import { createSession } from '@/services/session/createSession'
import { createRecord } from '@/services/sync/changes'
import type { LiveSocket } from '@/services/sync/liveUpdates'
import { readRecord } from '@/services/sync/recordRows'

import { createEmailAddress, signInOverHttp } from '../support/accounts'
import { startBackend, type Backend } from '../support/backend'
import { waitUntil } from '../support/waitUntil'

let backend: Backend
let serverUrls: [string, string]

before(async () => {
  backend = await startBackend()
  serverUrls = await Promise.all([backend.startServer(), backend.startServer()])
})
after(() => backend.stop())

/** Resolves once the socket is open and no sync is due, so only an announcement can start one. */
async function startIdleDevice(apiBaseUrl: string, email: string) {
  let hasReceivedMessage = false
  function openSocket(url: string): LiveSocket {
    const socket = new WebSocket(url)
    socket.on('message', () => (hasReceivedMessage = true)).on('error', () => {})
    return socket as unknown as LiveSocket
  }
  const session = createSession(createFakePlatform({ apiBaseUrl, openSocket }, Date.now))
  await session.signInWithToken((await signInOverHttp(backend, apiBaseUrl, email)).token)
  const { account } = session.store.getState()
  assert.ok(account)
  after(account.close)
  await waitUntil('the socket receives the first version', () => hasReceivedMessage)
  await account.sync.synchronize()
  return { session, account }
}

async function startDeviceOnEachServer() {
  const email = createEmailAddress()
  const phone = await startIdleDevice(serverUrls[0], email)
  const desktop = await startIdleDevice(serverUrls[1], email)
  return { phone, desktop }
}

it('shows a change on a device that is connected to another server process', async () => {
  const { phone, desktop } = await startDeviceOnEachServer()
  const contactId = phone.account.createId()

  await phone.account.records.write([createRecord('contacts', contactId, { name: 'Ada' })])

  const contact = await waitUntil('the desktop has the contact', () =>
    readRecord(desktop.account.database, 'contacts', contactId),
  )
  assert.equal(contact.name, 'Ada')
})

it('signs out a device on another server process when the account is deleted', async () => {
  const { phone, desktop } = await startDeviceOnEachServer()

  await phone.session.deleteAccount()

  await waitUntil('the desktop closes the account', () => !desktop.session.store.getState().account)
  assert.equal(desktop.session.store.getState().status, 'signedOut')
})
