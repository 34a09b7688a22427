import { createTestDevice, getAccount, startSession } from '@test/createTestDevice'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { waitFor } from '@testing-library/react-native'

import { createRecord } from '@/services/sync/changes'
import type { UnsavedInput } from '@/types/forms'

import { readUnsavedInputs } from './unsavedInputs'

const input: UnsavedInput = { formName: 'note', contactId: 'contact-1', values: { text: 'Wants' } }

async function createExpiredDevice() {
  const device = await createTestDevice()
  device.account.unsavedInputs.set(input)
  device.server.on('GET /account', () => buildErrorResponse(401, 'unauthorized'))
  await device.account.api.getAccount().catch(() => undefined)
  await waitFor(() => expect(device.session.store.getState().status).toBe('signedOut'))
  return device
}

it('keeps an input when the app is terminated', async () => {
  const { account, platform } = await createTestDevice()
  account.unsavedInputs.set(input)
  await account.sync.synchronize()

  const session = await startSession(platform)

  expect(getAccount(session).unsavedInputs.get(input)).toEqual(input)
})

it('deletes a stored input in the transaction that saves it, and no other', async () => {
  const { account } = await createTestDevice()
  const { unsavedInputs, records, database } = account
  const tagInput: UnsavedInput = { formName: 'tag', values: { name: 'Client' } }
  unsavedInputs.set(input)
  unsavedInputs.set(tagInput)

  const inputsAfterCommit = await unsavedInputs.runSave(tagInput, async () => {
    await records.write([createRecord('tags', 'tag-1', { name: 'Client', color: '#3F668C' })])
    return readUnsavedInputs(database)
  })

  expect(inputsAfterCommit).toEqual([input])
})

it('stores an input again if its save fails after a write', async () => {
  const { account } = await createTestDevice()
  const { unsavedInputs, records, database } = account
  unsavedInputs.set(input)

  const save = unsavedInputs.runSave(input, async () => {
    await records.write([createRecord('tags', 'tag-1', { name: 'Client', color: '#3F668C' })])
    throw new Error('disk is full')
  })

  await expect(save).rejects.toThrow('disk is full')
  await waitFor(async () => expect(await readUnsavedInputs(database)).toEqual([input]))
})

it('keeps an input for the same user after a 401', async () => {
  const { session, server, account } = await createExpiredDevice()
  server.on('GET /account', () => ({ id: account.userId, email: account.email, contactCount: 0 }))

  await session.signInWithToken('new-token')

  expect(getAccount(session).unsavedInputs.get(input)).toEqual(input)
})

it('shows no input to another user', async () => {
  const { session, server } = await createExpiredDevice()
  server.on('GET /account', () => ({ id: 'user-2', email: 'kim@example.com', contactCount: 0 }))

  await session.signInWithToken('other-token')

  expect(getAccount(session).unsavedInputs.get(input)).toBeUndefined()
})

it('deletes the inputs at sign-out', async () => {
  const { session, account } = await createTestDevice()
  account.unsavedInputs.set(input)

  await session.signOut()
  await session.signInWithToken('new-token')

  expect(getAccount(session).unsavedInputs.get(input)).toBeUndefined()
})

it('removes the inputs of the given contacts only', async () => {
  const { unsavedInputs } = (await createTestDevice()).account
  unsavedInputs.set(input)
  unsavedInputs.set({ ...input, contactId: 'contact-2' })

  unsavedInputs.removeForContacts(['contact-1'])

  expect(unsavedInputs.store.getState().inputs).toMatchObject([{ contactId: 'contact-2' }])
})
