import { setTimeout as sleep } from 'node:timers/promises'

import { ApiError } from '@/services/api/ApiError'
import { createRecord } from '@/services/sync/changes'
import {
  discardFailedEdits,
  listUnsentChanges,
  restoreFailedEdits,
} from '@/services/sync/unsentChanges'
import type { WarmlistApi } from '@/types/generated'
import type { AnyFields } from '@/types/records'

import { fetchRecords } from '../support/accounts'
import { waitUntil } from '../support/waitUntil'
import type { Random } from './random'
import { changeRandomFile, changeRandomWin, editRandomField } from './randomActions'
import { buildRandomChanges } from './randomChanges'
import type { SimulatedDevice } from './simulatedDevice'

const STEP_COUNT = 120
const DAY_MS = 86_400_000

const SIMULATED_ERROR_CODES = ['network_unreachable', 'request_cancelled']

async function writeRandomChanges(device: SimulatedDevice, random: Random): Promise<void> {
  const changes = await buildRandomChanges(device.account, random)
  const { undo } = await device.account.records.write(changes)
  if (!random.hasChance(20)) return
  if (device.network === 'offline' && random.hasChance(50)) await synchronizeUnreliably(device)
  await undo()
}

function performRandomAction(device: SimulatedDevice, random: Random): Promise<void> {
  const roll = random.nextInteger(100)
  if (roll < 50) return writeRandomChanges(device, random)
  if (roll < 65) return changeRandomWin(device, random)
  return roll < 83 ? editRandomField(device, random) : changeRandomFile(device, random)
}

/** The second push sends the edits that waited for an upload. */
async function synchronizeWithUploads({ account }: SimulatedDevice): Promise<void> {
  await account.sync.synchronize()
  await account.uploads.sendPending()
  await account.sync.synchronize()
}

async function synchronizeUnreliably(device: SimulatedDevice): Promise<void> {
  device.network = 'unreliable'
  await synchronizeWithUploads(device).catch((error: unknown) => {
    if (!(error instanceof ApiError && SIMULATED_ERROR_CODES.includes(error.code))) throw error
  })
  device.network = 'offline'
}

/** Restarts the app while a request may be in flight. */
async function restartDuringSync(device: SimulatedDevice, random: Random): Promise<void> {
  device.network = 'online'
  device.account.sync.requestSync()
  await sleep(random.nextInteger(20))
  device.network = 'offline'
  await device.restart()
}

async function resolveFailedEdit(device: SimulatedDevice, random: Random): Promise<void> {
  const failure = random.pickItem((await listUnsentChanges(device.account.database)).failedEdits)
  if (!failure) return
  for (const edit of [failure.edit, ...failure.dependentEdits]) {
    device.resolvedEditIds.add(edit.editId)
  }
  const resolve = random.hasChance(75) ? restoreFailedEdits : discardFailedEdits
  await resolve(device.account, [failure])
}

export async function synchronizeAll(devices: SimulatedDevice[]): Promise<void> {
  // In the second round, each device pulls what the others pushed in the first.
  for (const device of [...devices, ...devices]) {
    device.network = 'online'
    await synchronizeWithUploads(device)
  }
}

/** The server extracts each pushed touch note in a job, which writes records after the push. */
export async function waitForExtractions(api: WarmlistApi): Promise<void> {
  await waitUntil('no note is extracting', async () => {
    const notes: AnyFields[] = (await fetchRecords(api))('voiceNotes')
    return notes.every(({ status }) => status !== 'extracting')
  })
}

/** Plays random user actions and faults on `devices`, and leaves them offline. */
export async function runScenario(
  devices: SimulatedDevice[],
  api: WarmlistApi,
  random: Random,
): Promise<void> {
  for (const { account } of devices) {
    const fields = { name: 'First contact' }
    await account.records.write([createRecord('contacts', account.createId(), fields)])
  }
  await synchronizeAll(devices)
  for (const device of devices) device.network = 'offline'

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const device = random.pickItem(devices)
    if (!device) throw new Error('devices must not be empty')
    const roll = random.nextInteger(100)
    if (roll < 60) await performRandomAction(device, random)
    else if (roll < 73) await synchronizeUnreliably(device)
    else if (roll < 80) {
      await Promise.all([
        ...devices.map(synchronizeUnreliably),
        performRandomAction(device, random),
      ])
    } else if (roll < 86) await restartDuringSync(device, random)
    else if (roll < 91) device.clockErrorMs = (random.nextInteger(3) - 1) * DAY_MS
    else if (roll < 97) await resolveFailedEdit(device, random)
    else await api.getTodayShortlist()
  }
}
