import { randomUUID } from 'node:crypto'

import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js'

import { downloadBytes } from '@/services/api/transfers'
import type { BlobStore } from '@/services/blobs/blobStore'
import type { SqlConnection } from '@/services/database/createDatabase'
import type { Platform, SecretStorage } from '@/services/session/platform'

export type Network = Pick<Platform, 'apiBaseUrl' | 'httpAdapter' | 'openSocket'>

/** A device in memory. Its storage outlives a session, so a new session acts as a restart. */
export type FakePlatform = Platform & {
  databases: Map<string, SqlJsDatabase>
  /** Acts as a return to the foreground or a change of network. */
  resume: () => void
}

function connectTo(database: SqlJsDatabase): SqlConnection {
  return {
    query: async (statement, parameters) => database.exec(statement, parameters)[0]?.values ?? [],
    execute: async (script) => void database.exec(script),
    close: async () => undefined,
  }
}

export async function openMemoryConnection(): Promise<SqlConnection> {
  return connectTo(new (await initSqlJs()).Database())
}

function createFakeBlobStore(): BlobStore {
  const blobs = new Map<string, Uint8Array<ArrayBuffer>>()
  return {
    // The stored content is the source URI itself.
    importFile: async (key, uri) => void blobs.set(key, new TextEncoder().encode(uri)),
    download: async (key, http, path, options) =>
      void blobs.set(key, await downloadBytes(http, path, options)),
    has: async (key) => blobs.has(key),
    getUri: async (key) => (blobs.has(key) ? `file:///blobs/${key}` : null),
    appendToForm: async (form, { fieldName, blobKey }) => form.append(fieldName, blobKey),
    listKeys: async () => [...blobs.keys()],
    remove: async (key) => void blobs.delete(key),
    clear: async () => blobs.clear(),
  }
}

function createFakeSecretStorage(): SecretStorage {
  let secret: string | null = null
  return {
    read: async () => secret,
    write: async (value) => void (secret = value),
    clear: async () => void (secret = null),
  }
}

export function createFakePlatform(network: Network, getDeviceTime: () => number): FakePlatform {
  const databases = new Map<string, SqlJsDatabase>()
  const blobStores = new Map<string, BlobStore>()
  const resumeListeners = new Set<() => void>()

  return {
    apiBaseUrl: network.apiBaseUrl,
    httpAdapter: network.httpAdapter,
    openSocket: network.openSocket,
    databases,
    secretStorage: createFakeSecretStorage(),
    endedSessionStorage: createFakeSecretStorage(),
    databasePool: null,
    hasDatabase: (databaseName) => databases.has(databaseName),
    async openConnection(databaseName) {
      const database = databases.get(databaseName) ?? new (await initSqlJs()).Database()
      databases.set(databaseName, database)
      return connectTo(database)
    },
    async deleteDatabase(databaseName) {
      databases.get(databaseName)?.close()
      databases.delete(databaseName)
    },
    openBlobStore(userId) {
      const blobStore = blobStores.get(userId) ?? createFakeBlobStore()
      blobStores.set(userId, blobStore)
      return blobStore
    },
    speech: { transcribeRecording: async () => null },
    deleteTemporaryFiles: () => undefined,
    acquireInstanceLock: async () => undefined,
    subscribeToResume(listener) {
      resumeListeners.add(listener)
      return () => resumeListeners.delete(listener)
    },
    resume: () => resumeListeners.forEach((listener) => listener()),
    createId: randomUUID,
    getDeviceTime,
  }
}
