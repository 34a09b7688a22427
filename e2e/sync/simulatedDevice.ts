/** The app's real session and sync code in Node, on a faulty network and a skewed clock. */
import { createFakePlatform } from '@test/fakes/fakePlatform'
import { type AxiosAdapter, AxiosError, getAdapter } from 'axios'
import { sql } from 'drizzle-orm'

import type { Edit as StoredEdit } from '@/services/database/syncTables'
import { createSession } from '@/services/session/createSession'
import type { Account } from '@/services/session/openAccount'
import type { LiveSocket } from '@/services/sync/liveUpdates'
import type { Edit, EditResult } from '@/types/generated'

import { createRandom } from './random'

export type NetworkState = 'offline' | 'unreliable' | 'online'

/** The server's first answer to an edit, whether or not the device received it. */
export type EditOutcome = { edit: Edit; result: EditResult }

export type QueuedEdit = Pick<
  StoredEdit,
  'editId' | 'collection' | 'recordId' | 'action' | 'status'
>

export type SimulatedDevice = {
  account: Account
  network: NetworkState
  clockErrorMs: number
  outcomes: Map<string, EditOutcome>
  /** The failed edits that the simulated user restored or discarded. */
  resolvedEditIds: Set<string>
  addedFileIds: Set<string>
  deletedFileIds: Set<string>
  /** Every pending or local edit that was ever queued, in order. */
  listQueuedEdits: () => Promise<QueuedEdit[]>
  restart: () => Promise<void>
  shutDown: () => Promise<void>
}

const sendOverHttp = getAdapter('http')

const openSilentSocket = (): LiveSocket => {
  return { onopen: null, onmessage: null, onclose: null, send() {}, close() {} }
}

export async function startSimulatedDevice(
  apiBaseUrl: string,
  token: string,
  seed: string,
): Promise<SimulatedDevice> {
  const faults = createRandom(`${seed}:faults`)
  const outcomes = new Map<string, EditOutcome>()
  const conditions = { network: 'online' as NetworkState, clockErrorMs: 0 }
  const hasFault = (percentage: number): boolean =>
    conditions.network === 'unreliable' && faults.hasChance(percentage)

  function recordOutcomes(requestBody: string, responseBody: string): void {
    const { edits } = JSON.parse(requestBody) as { edits: Edit[] }
    const { results = [] } = JSON.parse(responseBody) as { results?: EditResult[] }
    for (const [index, result] of results.entries()) {
      const edit = edits[index]
      if (edit && !outcomes.has(edit.editId)) outcomes.set(edit.editId, { edit, result })
    }
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const networkError = new AxiosError('simulated network failure', 'ERR_NETWORK', config)
    if (conditions.network === 'offline' || hasFault(10)) throw networkError
    // Without its cursor, a pull gets the answer that a new epoch gives.
    const url = hasFault(10) ? config.url?.split('?')[0] : config.url
    const isResponseDropped = hasFault(25)
    const response = await sendOverHttp({ ...config, url })
    if (config.method === 'post' && url?.endsWith('/sync'))
      recordOutcomes(config.data, response.data)
    if (isResponseDropped) throw networkError
    return response
  }

  const platform = createFakePlatform(
    { apiBaseUrl, httpAdapter, openSocket: openSilentSocket },
    () => Date.now() + conditions.clockErrorMs,
  )
  platform.createId = createRandom(`${seed}:ids`).createUuid
  const { openBlobStore } = platform
  platform.openBlobStore = (userId) => ({
    ...openBlobStore(userId),
    appendToForm: async (form, { fieldName, name }) =>
      form.append(fieldName, new File(['content'], name)),
  })

  async function launchApp(): Promise<Account> {
    const session = createSession(platform)
    await session.start()
    await session.signInWithToken(token)
    const { account, error } = session.store.getState()
    if (!account) throw error
    return account
  }

  const account = await launchApp()
  await account.sync.synchronize()
  // The trigger records every queued edit, independently of what the sync code does with it.
  await account.database.run(sql`CREATE TABLE queuedEdits (edit TEXT)`)
  await account.database.run(sql`
    CREATE TRIGGER recordQueuedEdit AFTER INSERT ON edits WHEN NEW.status IN ('pending', 'local')
    BEGIN INSERT INTO queuedEdits VALUES (json_object(
      'editId', NEW.editId, 'collection', NEW.collection, 'recordId', NEW.recordId,
      'action', NEW.action, 'status', NEW.status)); END`)

  const device: SimulatedDevice = Object.assign(conditions, {
    account,
    outcomes,
    resolvedEditIds: new Set<string>(),
    addedFileIds: new Set<string>(),
    deletedFileIds: new Set<string>(),
    async listQueuedEdits() {
      const rows = await device.account.database.values<[string]>(sql`SELECT * FROM queuedEdits`)
      return rows.map(([edit]) => JSON.parse(edit) as QueuedEdit)
    },
    async restart() {
      await device.account.close()
      device.account = await launchApp()
    },
    async shutDown() {
      await device.account.close()
      platform.databases.forEach((database) => database.close())
    },
  })
  return device
}
