import type { AxiosAdapter } from 'axios'

import type { BlobStore } from '@/services/blobs/blobStore'
import type { SqlConnection } from '@/services/database/createDatabase'
import type { SpeechService } from '@/services/device/speech/speechService'
import type { LiveSocket } from '@/services/sync/liveUpdates'

export type SecretStorage = {
  read: () => Promise<string | null>
  write: (value: string) => Promise<void>
  clear: () => Promise<void>
}

/** Storage with room for a limited number of databases. */
export type DatabasePool = {
  maxClosedDatabaseCount: number
  /** The users who have a database, oldest first. */
  listUserIds: () => Promise<string[]>
}

/** Everything that the session and sync need from the device, so that they also run in Node. */
export type Platform = {
  apiBaseUrl: string
  httpAdapter?: AxiosAdapter
  openSocket: (url: string) => LiveSocket
  /** Holds the credentials of the current session. */
  secretStorage: SecretStorage
  endedSessionStorage: SecretStorage
  databasePool: DatabasePool | null
  hasDatabase: (databaseName: string) => boolean
  openConnection: (databaseName: string) => Promise<SqlConnection>
  deleteDatabase: (databaseName: string) => Promise<void>
  openBlobStore: (userId: string) => BlobStore
  speech: SpeechService
  deleteTemporaryFiles: () => void
  /** Resolves when no other instance of the app is running. Calls `onWait` first if one is. */
  acquireInstanceLock: (onWait: () => void) => Promise<void>
  /** Calls `listener` when the app returns to the foreground or the network changes. */
  subscribeToResume: (listener: () => void) => () => void
  createId: () => string
  getDeviceTime: () => number
}
