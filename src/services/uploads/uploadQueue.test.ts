import { buildVoiceNote, TEST_TIME } from '@test/builders'
import { createTestDevice, getAccount, startSession } from '@test/createTestDevice'
import { buildErrorResponse, HttpResponse } from '@test/fakes/fakeHttp'
import type { FakeServer } from '@test/fakes/fakeServer'

import { edits, uploads } from '@/services/database/syncTables'
import { voiceNotes } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { createRecord, updateRecord } from '@/services/sync/changes'

function acceptVoiceNotes(server: FakeServer) {
  server.on('POST /voice-notes', ({ body }) => {
    server.putRecords({ voiceNotes: [buildVoiceNote({ id: body.id, status: 'extracting' })] })
    return new HttpResponse(202)
  })
}

async function enqueueVoiceNote(account: Account, id = 'note-1') {
  await account.blobs.importFile(`${id}.m4a`, 'file:///recording.m4a')
  await account.uploads.enqueue({
    collection: 'voiceNotes',
    record: { id, contactId: 'contact-1', recordedAt: TEST_TIME, status: 'recorded' },
    path: '/voice-notes',
    formFields: { id },
    file: { fieldName: 'audio', blobKey: `${id}.m4a`, name: 'note.m4a', mimeType: 'audio/mp4' },
  })
}

async function sendEverything(account: Account) {
  await account.sync.synchronize()
  await account.uploads.sendPending().catch(() => undefined)
  await account.sync.synchronize()
}

async function createDeviceWithRejectedUpload() {
  const { account, server } = await createTestDevice()
  server.on('POST /voice-notes', () => buildErrorResponse(402, 'plan_limit_reached'))
  await enqueueVoiceNote(account)
  await sendEverything(account)
  return { account, server }
}

it('shows the record while the upload waits', async () => {
  const { account } = await createTestDevice({ isOffline: true })

  await enqueueVoiceNote(account)

  expect(await account.database.select().from(voiceNotes)).toMatchObject([{ status: 'recorded' }])
})

it("replaces the record with the server's after the upload", async () => {
  const { account } = await createTestDevice({ setUpServer: acceptVoiceNotes })

  await enqueueVoiceNote(account)
  await sendEverything(account)

  expect(await account.database.select().from(voiceNotes)).toMatchObject([{ status: 'extracting' }])
})

it('sends the form fields and the file after a restart', async () => {
  const { account, server, platform } = await createTestDevice({
    setUpServer: acceptVoiceNotes,
    isOffline: true,
  })
  await enqueueVoiceNote(account)
  await account.close()
  server.isReachable = true

  await sendEverything(getAccount(await startSession(platform)))

  expect(server.getRequests('POST /voice-notes').map(({ body }) => body)).toEqual([
    { id: 'note-1', createdAt: TEST_TIME, audio: 'note-1.m4a' },
  ])
})

it('waits until the creation of its contact is sent', async () => {
  const { account, server } = await createTestDevice({ setUpServer: acceptVoiceNotes })
  server.on('POST /sync', () => buildErrorResponse(503, 'service_unavailable'))
  await account.records.write([createRecord('contacts', 'contact-1', { name: 'Ada' })])
  await enqueueVoiceNote(account)

  await account.uploads.sendPending()

  expect(server.getRequests('POST /voice-notes')).toEqual([])
})

it('sends the uploads behind one that fails', async () => {
  const { account, server } = await createTestDevice()
  server.on('POST /voice-notes', ({ body }) => new HttpResponse(body.id === 'note-1' ? 500 : 202))
  await enqueueVoiceNote(account, 'note-1')
  await enqueueVoiceNote(account, 'note-2')

  await sendEverything(account)

  expect(await account.database.select().from(uploads)).toMatchObject([
    { id: 'note-1', status: 'pending' },
  ])
})

it('keeps an upload pending while the account is busy', async () => {
  const { account, server } = await createTestDevice()
  server.on('POST /voice-notes', () => buildErrorResponse(429, 'account_busy'))
  await enqueueVoiceNote(account)

  await sendEverything(account)

  expect(await account.database.select().from(uploads)).toMatchObject([{ status: 'pending' }])
})

it('rejects an upload whose blob is missing', async () => {
  const { account } = await createTestDevice({ isOffline: true })
  await enqueueVoiceNote(account)
  await account.blobs.clear()

  await account.uploads.sendPending()

  expect(await account.database.select().from(uploads)).toMatchObject([
    { status: 'rejected', error: { code: 'local_file_missing' } },
  ])
})

it('treats a refusal as delivered when the server stored the file', async () => {
  const { account, server } = await createTestDevice()
  const response = buildErrorResponse(402, 'plan_limit_reached', { isStored: true })
  server.on('POST /voice-notes', () => response)

  await enqueueVoiceNote(account)
  await sendEverything(account)

  expect(await account.database.select().from(uploads)).toEqual([])
})

describe('a discarded upload', () => {
  it('is deleted from a server that stored it without answering', async () => {
    const { account, server } = await createTestDevice()
    server.on('POST /voice-notes', ({ body }) => {
      server.putRecords({ voiceNotes: [buildVoiceNote({ id: body.id })] })
      return new HttpResponse(504)
    })
    await enqueueVoiceNote(account)
    await sendEverything(account)

    await account.uploads.discard('note-1')
    await sendEverything(account)

    expect(server.getRecords('voiceNotes')).toEqual([])
    expect(await account.database.select().from(voiceNotes)).toEqual([])
  })

  it('leaves no failed edit when the server does not know it', async () => {
    const { account, server } = await createTestDevice({ isOffline: true })
    server.getRejectionCode = () => 'not_found'
    await enqueueVoiceNote(account)

    await account.uploads.discard('note-1')
    server.isReachable = true
    await sendEverything(account)

    expect(await account.database.select().from(edits)).toEqual([])
  })
})

describe('a refused upload', () => {
  it('keeps its error, record and blob', async () => {
    const { account } = await createDeviceWithRejectedUpload()

    expect(await account.database.select().from(uploads)).toMatchObject([
      { status: 'rejected', error: { code: 'plan_limit_reached' } },
    ])
    expect(await account.database.select().from(voiceNotes)).toMatchObject([{ id: 'note-1' }])
    expect(await account.blobs.listKeys()).toEqual(['note-1.m4a'])
  })

  it('holds back edits of its record', async () => {
    const { account, server } = await createDeviceWithRejectedUpload()

    await account.records.write([updateRecord('voiceNotes', 'note-1', { isReviewed: true })])
    await account.sync.synchronize()

    expect(server.receivedEdits).toEqual([])
  })

  it('is sent again on retry', async () => {
    const { account, server } = await createDeviceWithRejectedUpload()
    acceptVoiceNotes(server)

    await account.uploads.retry('note-1')
    await sendEverything(account)

    expect(server.getRecords('voiceNotes')).toMatchObject([{ id: 'note-1' }])
  })

  it('loses its record and blob on discard', async () => {
    const { account } = await createDeviceWithRejectedUpload()

    await account.uploads.discard('note-1')

    expect(await account.database.select().from(voiceNotes)).toEqual([])
    expect(await account.blobs.listKeys()).toEqual([])
  })
})
