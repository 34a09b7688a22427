/** CONVERGENCE_SEEDS sets the number of seeds, and CONVERGENCE_FIRST_SEED the first one. */
import assert from 'node:assert/strict'
import { after, before, describe, it } from 'node:test'

import { createRecord } from '@/services/sync/changes'
import { COLLECTION_NAMES, getCollection } from '@/services/sync/collections'
import { listUnsentChanges } from '@/services/sync/unsentChanges'
import type { WarmlistApi } from '@/types/generated'
import type { AnyFields } from '@/types/records'

import { fetchRecords, signInOverHttp } from '../support/accounts'
import { startBackend, type Backend } from '../support/backend'
import { createRandom } from './random'
import { runScenario, synchronizeAll } from './runScenario'
import { startSimulatedDevice, type SimulatedDevice } from './simulatedDevice'

const SEED_COUNT = Number(process.env.CONVERGENCE_SEEDS ?? 20)
const FIRST_SEED = Number(process.env.CONVERGENCE_FIRST_SEED ?? 1)

const TEXT_FIELDS = [
  ['contacts', 'name'],
  ['touches', 'note'],
  ['followUps', 'text'],
] as const

let backend: Backend
let serverUrl: string

function indexById(rows: AnyFields[]): Record<string, AnyFields> {
  return Object.fromEntries(
    rows.map(({ searchText: _searchText, sortName: _sortName, ...record }) => [record.id, record]),
  )
}

async function assertEqualToServer(devices: SimulatedDevice[], api: WarmlistApi): Promise<void> {
  const getServerRecords = await fetchRecords(api)
  for (const { account } of devices) {
    for (const name of COLLECTION_NAMES) {
      const rows = await account.database.select().from(getCollection(name).table)
      assert.deepEqual({ [name]: indexById(rows) }, { [name]: indexById(getServerRecords(name)) })
    }
  }
}

async function assertEditsAppliedOrListed(device: SimulatedDevice): Promise<void> {
  const { failedEdits } = await listUnsentChanges(device.account.database)
  const listedEditIds = failedEdits
    .flatMap(({ edit, dependentEdits }) => [edit, ...dependentEdits])
    .map((edit) => edit.editId)
  const unappliedEditIds = (await device.listQueuedEditIds()).filter(
    (id) => device.outcomes.get(id)?.result.status !== 'applied' && !device.resolvedEditIds.has(id),
  )
  assert.deepEqual(listedEditIds.sort(), unappliedEditIds.sort())
}

/** Guards against a server that reports `applied` and stores something else. */
async function assertLastAppliedTextStored(
  devices: SimulatedDevice[],
  api: WarmlistApi,
): Promise<void> {
  const getServerRecords = await fetchRecords(api)
  const appliedEdits = devices
    .flatMap((device) => [...device.outcomes.values()])
    .filter(({ result }) => result.status === 'applied')
    .sort(
      (first, second) =>
        Number(first.result.record?.version) - Number(second.result.record?.version),
    )
    .map(({ edit }) => edit.record)
  for (const [name, field] of TEXT_FIELDS) {
    for (const record of getServerRecords(name)) {
      const lastEdit = appliedEdits.findLast((edit) => edit.id === record.id && field in edit)
      assert.equal(record[field], lastEdit?.[field])
    }
  }
}

async function startTwoDevices(seed: string) {
  const { api, token } = await signInOverHttp(backend, serverUrl)
  const phone = await startSimulatedDevice(serverUrl, token, `${seed}:phone`)
  const desktop = await startSimulatedDevice(serverUrl, token, `${seed}:desktop`)
  const shutDown = () => Promise.all([phone.shutDown(), desktop.shutDown()])
  return { api, phone, devices: [phone, desktop], shutDown }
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

      await assertEqualToServer(devices, api)
      for (const device of devices) await assertEditsAppliedOrListed(device)
      await assertLastAppliedTextStored(devices, api)
    })
  }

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
