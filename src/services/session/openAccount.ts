import type { AxiosInstance } from 'axios'
import mitt from 'mitt'

import type { ApiError } from '@/services/api/ApiError'
import { createApiClient } from '@/services/api/createApiClient'
import { parsePlanLimit } from '@/services/api/planLimit'
import type { BlobStore } from '@/services/blobs/blobStore'
import { removeOrphanedBlobs } from '@/services/blobs/removeOrphanedBlobs'
import { createDatabase } from '@/services/database/createDatabase'
import { createKeyValueStore, type KeyValueStore } from '@/services/database/keyValueStore'
import { createEraser } from '@/services/erasure/eraser'
import { loadUnsavedInputs, type UnsavedInputs } from '@/services/forms/unsavedInputs'
import { loadClock } from '@/services/sync/clock'
import { refreshSearchColumns } from '@/services/search/refreshSearchColumns'
import type { SyncContext } from '@/services/sync/context'
import { createLiveUpdates } from '@/services/sync/liveUpdates'
import { createRecordWriter, type RecordWriter } from '@/services/sync/recordWriter'
import { createSyncEngine, type SyncEngine } from '@/services/sync/syncEngine'
import { createUploadQueue, type UploadQueue } from '@/services/uploads/uploadQueue'
import type { PlanLimit } from '@/types/billing'

import type { Platform } from './platform'
import { upgradeDatabase } from './upgradeDatabase'

export type Credentials = { token: string; userId: string; email: string }

/** The signed-in user's data and connections. None of it is shared with another user. */
export type Account = SyncContext & {
  userId: string
  email: string
  http: AxiosInstance
  records: RecordWriter
  sync: SyncEngine
  uploads: UploadQueue
  blobs: BlobStore
  keyValues: KeyValueStore
  unsavedInputs: UnsavedInputs
  subscribeToPlanLimits: (listener: (limit: PlanLimit | undefined) => void) => () => void
  /** Stops all background work and closes the database. The data stays on the device. */
  close: () => Promise<void>
}

export function getDatabaseName(userId: string): string {
  return `warmlist-${userId}.db`
}

/** Opens the local data and starts sync behind it, without waiting for the network. */
export async function openAccount(
  platform: Platform,
  { token, userId, email }: Credentials,
  onUnauthorized: (error: ApiError) => void,
): Promise<Account> {
  const connection = await platform.openConnection(getDatabaseName(userId))
  const database = createDatabase(connection)
  await upgradeDatabase(connection, database)
  await refreshSearchColumns(database)
  const blobs = platform.openBlobStore(userId)
  await removeOrphanedBlobs(database, blobs)
  const eraseDeletedData = await createEraser(database, blobs)
  const unsavedInputs = await loadUnsavedInputs(database)

  const emitter = mitt<{ planLimit: PlanLimit | undefined }>()
  const reportPlanLimit = (limit: PlanLimit | undefined): void => emitter.emit('planLimit', limit)
  const { api, http } = createApiClient({
    ...platform,
    token,
    onError(error) {
      if (error.status === 401) onUnauthorized(error)
      if (error.status === 402) reportPlanLimit(parsePlanLimit(error))
    },
  })

  const clock = await loadClock(database, platform.getDeviceTime)
  const context = { api, database, clock, createId: platform.createId, reportPlanLimit }
  const sync = await createSyncEngine(context, async () => {
    uploads.requestSend()
    await eraseDeletedData()
  })
  const uploads: UploadQueue = createUploadQueue(context, {
    http,
    blobs,
    speech: platform.speech,
    sync,
  })
  const liveUpdates = createLiveUpdates({ ...platform, token, requestSync: sync.requestSync })

  function resumeSync(): void {
    liveUpdates.reconnect()
    sync.requestSync()
  }
  const unsubscribeFromResume = platform.subscribeToResume(resumeSync)
  resumeSync()

  return {
    ...context,
    userId,
    email,
    http,
    records: createRecordWriter(context, sync.requestSync, unsavedInputs.deleteSavingInputs),
    sync,
    uploads,
    blobs,
    keyValues: createKeyValueStore(database),
    unsavedInputs,
    subscribeToPlanLimits(listener) {
      emitter.on('planLimit', listener)
      return () => emitter.off('planLimit', listener)
    },
    async close() {
      unsubscribeFromResume()
      liveUpdates.stop()
      uploads.stop()
      sync.stop()
      await unsavedInputs.close()
      await database.close()
    },
  }
}
