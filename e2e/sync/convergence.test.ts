/** CONVERGENCE_SEEDS sets the number of seeds, and CONVERGENCE_FIRST_SEED the first one. */
import assert from 'node:assert/strict'
import http from 'node:http'
import { after, before, describe, it } from 'node:test'

import { renameBriefcaseFile } from '@/services/briefcase/briefcaseFiles'
import { updateFollowUp } from '@/services/contacts/followUps'
import { updateTag } from '@/services/contacts/tags'
import { updateTouch } from '@/services/contacts/touches'
import { followUps, tags, touches } from '@/services/database/tables'
import { createRecord } from '@/services/sync/changes'

import { fetchRecords, signInOverHttp } from '../support/accounts'
import { type Backend, startBackend } from '../support/backend'
import {
  assertCompletionTimesMatchDone,
  assertEditsAppliedOrListed,
  assertEqualToServer,
  assertFilesStoredUnlessDeleted,
  assertLastAppliedValuesStored,
  assertUploadsSupersedeNoEdit,
} from './assertions'
import { createRandom } from './random'
import { addFile } from './randomActions'
import { runScenario, synchronizeAll, waitForExtractions } from './runScenario'
import { startSimulatedDevice } from './simulatedDevice'

const SEED_COUNT = Number(process.env.CONVERGENCE_SEEDS ?? 20)
const FIRST_SEED = Number(process.env.CONVERGENCE_FIRST_SEED ?? 1)
const MINUTE_MS = 60_000

// The server closes an idle connection after 5 s, which races with Node's reuse of it.
http.globalAgent = new http.Agent({ keepAlive: false })

let backend: Backend
let serverUrl: string

async function startTwoDevices(seed: string) {
  const { api, token } = await signInOverHttp(backend, serverUrl)
  const phone = await startSimulatedDevice(serverUrl, token, `${seed}:phone`)
  const desktop = await startSimulatedDevice(serverUrl, token, `${seed}:desktop`)
  const shutDown = () => Promise.all([phone.shutDown(), desktop.shutDown()])
  return { api, phone, desktop, devices: [phone, desktop], shutDown }
}

describe('two devices and the server', { concurrency: 4 }, () => {
  before(async () => {
    backend = await startBackend()
    serverUrl = await backend.startServer()
  })
  after(() => backend.stop())

  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
    it(`converge and lose no edit with seed ${seed}`, async (test) => {
      const { api, devices, shutDown } = await startTwoDevices(String(seed))
      test.after(shutDown)

      await runScenario(devices, api, createRandom(String(seed)))
      await synchronizeAll(devices)
      await waitForExtractions(api)
      await synchronizeAll(devices)

      await assertEqualToServer(devices, api)
      for (const device of devices) await assertEditsAppliedOrListed(device)
      await assertLastAppliedValuesStored(devices, api)
      await assertCompletionTimesMatchDone(api)
      await assertFilesStoredUnlessDeleted(devices, api)
      assertUploadsSupersedeNoEdit(devices)
    })
  }

  it('keep edits of different fields of a touch, a follow-up and a tag', async (test) => {
    const { api, phone, desktop, devices, shutDown } = await startTwoDevices('fields')
    test.after(shutDown)
    const { createId, records, clock } = phone.account
    const contactId = createId()
    const at = clock.now().toISOString()
    await records.write([
      createRecord('contacts', contactId, { name: 'Ada' }),
      createRecord('touches', createId(), { contactId, at, channel: 'call', note: 'Old' }),
      createRecord('followUps', createId(), { contactId, text: 'Old' }),
      createRecord('tags', createId(), { name: 'Old', color: '#3F668C' }),
    ])
    await synchronizeAll(devices)
    desktop.network = 'offline'
    const [touch] = await desktop.account.database.select().from(touches)
    const [followUp] = await desktop.account.database.select().from(followUps)
    const [tag] = await desktop.account.database.select().from(tags)
    assert.ok(touch && followUp && tag)

    await updateTouch(phone.account, touch, { channel: 'call', note: 'New' })
    await updateFollowUp(phone.account, followUp, { text: 'New', dueDate: null })
    await updateTag(phone.account, tag, { name: 'New', color: '#3F668C' })
    await phone.account.sync.synchronize()
    desktop.clockErrorMs = MINUTE_MS
    await updateTouch(desktop.account, touch, { channel: 'sms', note: 'Old' })
    await updateFollowUp(desktop.account, followUp, { text: 'Old', dueDate: '2099-01-01' })
    await updateTag(desktop.account, tag, { name: 'Old', color: '#8C3F66' })
    await synchronizeAll(devices)

    const getRecords = await fetchRecords(api)
    assert.deepEqual(
      getRecords('touches').map(({ note, channel }) => [note, channel]),
      [['New', 'sms']],
    )
    assert.deepEqual(
      getRecords('followUps').map(({ text, dueDate }) => [text, dueDate]),
      [['New', '2099-01-01']],
    )
    assert.deepEqual(
      getRecords('tags').map(({ name, color }) => [name, color]),
      [['New', '#8C3F66']],
    )
  })

  it('keep the name of a file that was renamed before its upload', async (test) => {
    const { api, phone, devices, shutDown } = await startTwoDevices('rename')
    test.after(shutDown)
    phone.network = 'offline'
    phone.clockErrorMs = -MINUTE_MS

    await renameBriefcaseFile(phone.account, await addFile(phone), 'Contract.pdf')
    await synchronizeAll(devices)

    const files = (await fetchRecords(api))('briefcaseFiles')
    assert.deepEqual(
      files.map(({ name }) => name),
      ['Contract.pdf'],
    )
  })

  it('converge when a pull spans several pages', async (test) => {
    const { api, phone, devices, shutDown } = await startTwoDevices('pages')
    test.after(shutDown)
    const { createId, records } = phone.account
    const contactId = createId()

    await records.write([
      createRecord('contacts', contactId, { name: 'Ada' }),
      ...Array.from({ length: 1100 }, () =>
        createRecord('followUps', createId(), { contactId, text: 'Call' }),
      ),
    ])
    await synchronizeAll(devices)

    assert.equal((await fetchRecords(api))('followUps').length, 1100)
    await assertEqualToServer(devices, api)
  })
})
