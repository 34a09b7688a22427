import { COLLECTION_NAMES } from '@/services/sync/collections'
import type { LiveSocket } from '@/services/sync/liveUpdates'
import type { AnyRecord, CollectionName, RecordOf } from '@/types/records'

import { RECORD_BUILDERS, TEST_TIME } from '../builders'
import { createFakeHttp, FAKE_API_URL, HttpResponse, type FakeHttp } from './fakeHttp'
import type { Network } from './fakePlatform'

export type RecordLists = { [Name in CollectionName]?: RecordOf<Name>[] }
export type ReceivedEdit = { editId: string; collection: CollectionName; record: AnyRecord }

type StoredRecord = { collection: CollectionName; record: AnyRecord & { version: number } }

/**
 * Stores and syncs records, with the latest `updatedAt` winning. It derives no field and cascades
 * no deletion; e2e/sync covers those against the real server.
 */
export type FakeServer = FakeHttp &
  Network & {
    now: string
    pageSize: number
    /** What a first sync receives ahead of its pages. Null acts as a server without previews. */
    previewRecords: RecordLists | null
    readPage: (query: Record<string, string>) => unknown
    receivedEdits: ReceivedEdit[]
    /** Returns the error code with which to reject an edit, or undefined to accept it. */
    getRejectionCode: (edit: ReceivedEdit) => string | undefined
    /** The fields that a rejection names. */
    refusedFields: string[]
    /** Stores records as another device or a job would, and announces the new version. */
    putRecords: (records: RecordLists) => void
    getRecords: <Name extends CollectionName>(collection: Name) => RecordOf<Name>[]
    /** Forgets records without a tombstone, and forces a full pull. */
    resetEpoch: (removedIds?: string[]) => void
  }

export function createFakeServer(user: RecordOf<'users'>): FakeServer {
  const storedRecords = new Map<string, StoredRecord>()
  const sockets = new Set<WebSocket>()
  let version = 0
  let epoch = 1

  function storeRecord(collection: CollectionName, record: AnyRecord): AnyRecord {
    version += 1
    const key = `${collection}/${record.id}`
    storedRecords.delete(key)
    storedRecords.set(key, { collection, record: { ...record, version } })
    return { ...record, version }
  }

  function announceVersion(): void {
    const event = { data: JSON.stringify({ version }) } as MessageEvent
    sockets.forEach((socket) => socket.onmessage?.(event))
  }

  function openSocket(): LiveSocket {
    const socket = { send: () => {}, close: () => sockets.delete(socket) } as unknown as WebSocket
    sockets.add(socket)
    return socket
  }

  function applyEdit(edit: ReceivedEdit) {
    const { editId, collection } = edit
    const record = storedRecords.get(`${collection}/${edit.record.id}`)?.record ?? null
    const code = server.getRejectionCode(edit)
    if (code) {
      const fields = Object.fromEntries(server.refusedFields.map((field) => [field, code]))
      const details = code === 'plan_limit_reached' ? { limit: 'contacts' } : { fields }
      return { editId, status: 'rejected', record, error: { code, message: code, details } }
    }
    if (record && record.updatedAt > edit.record.updatedAt) {
      return { editId, status: 'superseded', record, error: null }
    }
    const newRecord = { ...(record ?? RECORD_BUILDERS[collection]()), ...edit.record }
    return { editId, status: 'applied', record: storeRecord(collection, newRecord), error: null }
  }

  function buildPreviewPage(changes: RecordLists) {
    const contactIds = changes.contacts?.map(({ id }) => id) ?? []
    const preview = { recordCount: storedRecords.size, contactIds }
    const cursor = `${epoch}:0`
    return { cursor, hasMore: true, isReset: true, serverTime: server.now, preview, changes }
  }

  function readPage({ since = '', preview }: Record<string, string>) {
    const [cursorEpoch, cursorVersion = 0] = since.split(':').map(Number)
    const isReset = cursorEpoch !== epoch
    if (isReset && preview && server.previewRecords) return buildPreviewPage(server.previewRecords)
    const sinceVersion = isReset ? 0 : cursorVersion
    const remaining = [...storedRecords.values()].filter((row) => row.record.version > sinceVersion)
    const page = remaining.slice(0, server.pageSize)
    const changes = COLLECTION_NAMES.map((name) => [
      name,
      page.filter((row) => row.collection === name).map((row) => row.record),
    ])
    return {
      cursor: `${epoch}:${page.at(-1)?.record.version ?? sinceVersion}`,
      hasMore: remaining.length > page.length,
      isReset,
      serverTime: server.now,
      changes: Object.fromEntries(changes),
    }
  }

  const server: FakeServer = Object.assign(createFakeHttp(), {
    apiBaseUrl: FAKE_API_URL,
    openSocket,
    now: TEST_TIME,
    pageSize: 1000,
    previewRecords: null,
    readPage,
    receivedEdits: [],
    getRejectionCode: () => undefined,
    refusedFields: [],
    putRecords(records: RecordLists) {
      for (const name of COLLECTION_NAMES) records[name]?.forEach((row) => storeRecord(name, row))
      announceVersion()
    },
    getRecords: <Name extends CollectionName>(collection: Name) =>
      [...storedRecords.values()]
        .filter((row) => row.collection === collection && !row.record.deletedAt)
        .map((row) => row.record as RecordOf<Name>),
    resetEpoch(removedIds: string[] = []) {
      storedRecords.forEach(({ record }, key) => {
        if (removedIds.includes(record.id)) storedRecords.delete(key)
      })
      epoch += 1
      announceVersion()
    },
  })

  server.putRecords({ users: [user] })
  server.on('GET /sync', ({ query }) => readPage(query))
  server.on('POST /sync', ({ body }) => {
    server.receivedEdits.push(...body.edits)
    return { results: body.edits.map(applyEdit), serverTime: server.now }
  })
  server.on('GET /account', () => {
    return { id: user.id, email: user.email, contactCount: server.getRecords('contacts').length }
  })
  server.on('POST /auth/codes', () => new HttpResponse(202, { isBackupCodeRequired: false }))
  server.on('POST /auth/session', () => ({ token: 'test-token' }))
  server.on('POST /auth/signout', () => new HttpResponse(204))
  server.on('DELETE /account', () => new HttpResponse(204))
  return server
}
