import { randomUUID } from 'expo-crypto'
import { deleteDatabaseAsync } from 'expo-sqlite'

import { openBlobStore } from '@/services/blobs/openBlobStore'
import { hasDatabaseFile } from '@/services/database/hasDatabaseFile'
import { openSqliteConnection } from '@/services/database/openSqliteConnection'
import { deleteTemporaryFiles } from '@/services/device/files/temporaryFiles'
import { createSpeechService } from '@/services/device/speech/createSpeechService'

import { acquireInstanceLock } from './acquireInstanceLock'
import { databasePool } from './databasePool'
import type { Platform } from './platform'
import { createSecretStorage } from './secretStorage'
import { subscribeToResume } from './subscribeToResume'

export type DevicePlatformOptions = {
  apiBaseUrl: string
  /** Awaited once this is the only running instance, before the session starts. */
  onLockAcquired?: () => Promise<void>
}

export function createDevicePlatform({
  apiBaseUrl,
  onLockAcquired,
}: DevicePlatformOptions): Platform {
  return {
    apiBaseUrl,
    openSocket: (url) => new WebSocket(url),
    secretStorage: createSecretStorage('warmlist.session'),
    endedSessionStorage: createSecretStorage('warmlist.endedSessions'),
    databasePool,
    hasDatabase: hasDatabaseFile,
    openConnection: openSqliteConnection,
    deleteDatabase: deleteDatabaseAsync,
    openBlobStore,
    speech: createSpeechService(),
    deleteTemporaryFiles,
    acquireInstanceLock: (onWait) => acquireInstanceLock(onWait, onLockAcquired),
    subscribeToResume,
    createId: randomUUID,
    getDeviceTime: Date.now,
  }
}
