import { readFileSync } from 'node:fs'

import { buildBriefcaseFile, buildContact, buildFollowUp, buildVoiceNote } from '@test/builders'
import { createSignedOutDevice, getAccount, startSession } from '@test/createTestDevice'
import type { FakeServer } from '@test/fakes/fakeServer'

import { DEFAULT_CRITERIA, listContacts } from '@/services/contacts/listContacts'
import { getDatabaseName } from '@/services/session/openAccount'
import { readRecord } from '@/services/sync/recordRows'

import type { SqlConnection } from './createDatabase'
import { edits, uploads } from './syncTables'

const RELEASED_DATABASE = readFileSync('test/fixtures/device-schema-3.sql', 'utf8')
const CREDENTIALS = { token: 'test-token', userId: 'user-1', email: 'sam@example.com' }
const BLOB_KEYS = ['voice-note-2.m4a', 'file-2']

/** A later release may recompute the search columns, and discards the cursor. */
const LIST_STORED_COLUMNS = `
  SELECT tables.name, group_concat(columns.name)
  FROM sqlite_master tables, pragma_table_info(tables.name) columns
  WHERE tables.type = 'table' AND tables.name NOT IN ('keyValues', 'contactNotes')
    AND columns.name NOT IN ('searchText', 'sortName')
  GROUP BY tables.name`

async function readTables(connection: SqlConnection, columnsByTable: unknown[][]) {
  const rowsByTable: Record<string, unknown[][]> = {}
  for (const [table, columns] of columnsByTable) {
    rowsByTable[`${table}`] = await connection.query(
      `SELECT ${columns} FROM ${table} ORDER BY 1, 2`,
      [],
    )
  }
  return rowsByTable
}

function acceptUploads(server: FakeServer) {
  server.on('POST /voice-notes', ({ body }) => {
    server.putRecords({ voiceNotes: [buildVoiceNote({ id: body.id })] })
  })
  server.on('POST /briefcase', ({ body }) => {
    server.putRecords({
      briefcaseFiles: [buildBriefcaseFile({ id: body.id, name: body.name })],
    })
  })
}

/** Returns an offline device that holds the released database, credentials and blobs. */
async function createReleasedDevice() {
  const { server, platform } = await createSignedOutDevice({
    records: {
      contacts: [buildContact({ id: 'contact-1' })],
      followUps: [buildFollowUp({ id: 'follow-up-1' })],
    },
    setUpServer: acceptUploads,
  })
  server.isReachable = false
  const connection = await platform.openConnection(getDatabaseName(CREDENTIALS.userId))
  await connection.execute(RELEASED_DATABASE)
  await platform.secretStorage.write(JSON.stringify(CREDENTIALS))
  for (const key of BLOB_KEYS) {
    await platform.openBlobStore(CREDENTIALS.userId).importFile(key, 'file:///content')
  }
  return { server, platform, connection }
}

async function upgradeOffline() {
  const { server, platform } = await createReleasedDevice()
  return { server, account: getAccount(await startSession(platform)) }
}

async function upgradeAndSynchronize() {
  const { server, account } = await upgradeOffline()
  server.isReachable = true
  await account.sync.synchronize()
  await account.uploads.sendPending()
  await account.sync.synchronize()
  return { server, account }
}

describe('a schema 3 device, offline after the upgrade', () => {
  it('keeps every stored value', async () => {
    const { platform, connection } = await createReleasedDevice()
    const columnsByTable = await connection.query(LIST_STORED_COLUMNS, [])
    const expectedRows = await readTables(connection, columnsByTable)

    getAccount(await startSession(platform))

    expect(await readTables(connection, columnsByTable)).toEqual(expectedRows)
  })

  it('keeps no text that the released app had deleted', async () => {
    const { platform, connection } = await createReleasedDevice()
    await connection.execute(`
      INSERT INTO keyValues VALUES ('note', '${'secret '.repeat(100_000)}');
      DELETE FROM keyValues WHERE key = 'note'`)

    await startSession(platform)

    const bytes = platform.databases.get(getDatabaseName(CREDENTIALS.userId))?.export() ?? []
    expect(Buffer.from(bytes).includes('secret')).toBe(false)
  })

  it('marks a draft as edited if it changed after its creation', async () => {
    const { platform, connection } = await createReleasedDevice()
    await connection.execute("UPDATE drafts SET updatedAt = '2026-12-01T09:05:00.000Z'")

    const { database } = getAccount(await startSession(platform))

    expect(await readRecord(database, 'drafts', 'draft-1')).toMatchObject({ isEdited: true })
  })

  it('keeps the blobs of its queued uploads', async () => {
    const { account } = await upgradeOffline()

    expect(await account.blobs.listKeys()).toEqual(BLOB_KEYS)
  })

  it('finds a contact by a stored note', async () => {
    const { account } = await upgradeOffline()

    const criteria = { ...DEFAULT_CRITERIA, searchText: 'sailing' }

    expect(await listContacts(account.database, criteria, 10)).toMatchObject([{ id: 'contact-1' }])
  })
})

describe('a schema 3 device, online after the upgrade', () => {
  it('sends its queued edits', async () => {
    const { server } = await upgradeAndSynchronize()

    expect(server.receivedEdits.map(({ record }) => record)).toMatchObject([
      { id: 'contact-1', title: 'Partner' },
      { id: 'contact-3', name: 'Ada Offline' },
      { id: 'touch-2', contactId: 'contact-3', note: 'Typed offline' },
      { id: 'follow-up-1', deletedAt: '2027-01-12T15:00:00.000Z' },
      { id: 'file-2', name: 'Contract.pdf' },
    ])
  })

  it('sends its queued uploads', async () => {
    const { server, account } = await upgradeAndSynchronize()

    expect(server.getRequests('POST /voice-notes')).toMatchObject([
      { body: { id: 'voice-note-2', contactId: 'contact-3', audio: 'voice-note-2.m4a' } },
    ])
    expect(await readRecord(account.database, 'briefcaseFiles', 'file-2')).toMatchObject({
      name: 'Contract.pdf',
    })
    expect(await account.database.select().from(uploads)).toEqual([])
  })

  it('keeps only its rejected edit in the queue', async () => {
    const { account } = await upgradeAndSynchronize()

    expect(await account.database.select().from(edits)).toMatchObject([
      { status: 'rejected', fields: { name: 'Refused' } },
    ])
  })

  it('pulls everything again', async () => {
    const { server } = await upgradeAndSynchronize()

    expect(server.getRequests('GET /sync')[0]?.query).toEqual({})
  })
})
