import {
  buildContact,
  buildFollowUp,
  buildTag,
  buildTouch,
  buildVoiceNote,
  TEST_TIME,
} from '@test/builders'
import { createTestDevice, type TestDevice } from '@test/createTestDevice'

import { deleteTag } from '@/services/contacts/tags'
import { getDatabaseName } from '@/services/session/openAccount'
import { type Change, createRecord, deleteRecord, updateRecord } from '@/services/sync/changes'

import { eraseContacts } from './eraseContacts'

// Every personal value contains "secret", in a form that folding keeps.
const contact = buildContact({
  id: 'contact-1',
  name: 'Maya Secret',
  email: 'secret@example.com',
  location: 'Secretville',
  about: 'A secret hobby. '.repeat(600),
})
const touch = buildTouch({ id: 'touch-1', note: 'secret touch' })
const followUp = buildFollowUp({ text: 'secret follow-up' })
const voiceNote = buildVoiceNote({ id: 'note-1', transcript: 'secret transcript' })
const records = {
  contacts: [contact],
  touches: [touch],
  followUps: [followUp],
  voiceNotes: [voiceNote],
}

/** Searches the bytes of the database file, so that freed pages count too. */
function findInDatabaseFile({ platform, account }: TestDevice, pattern = /.{0,12}secret.{0,12}/gi) {
  const bytes = platform.databases.get(getDatabaseName(account.userId))?.export() ?? []
  return [...new Set(Buffer.from(bytes).toString('latin1').match(pattern))]
}

function deleteOnServer({ server }: TestDevice) {
  const deletedAt = TEST_TIME
  server.putRecords({
    contacts: [buildContact({ id: 'contact-1', name: '', deletedAt })],
    touches: [{ ...touch, note: null, deletedAt }],
    followUps: [{ ...followUp, text: '', deletedAt }],
    voiceNotes: [{ ...voiceNote, transcript: null, deletedAt }],
  })
}

async function writeRejectedEdits({ server, account }: TestDevice, ...changes: Change[]) {
  server.getRejectionCode = () => 'validation_failed'
  await account.records.write(changes)
  await account.sync.synchronize()
  server.getRejectionCode = () => undefined
}

describe('a contact that is deleted on this device', () => {
  async function eraseAndSync(device: TestDevice) {
    await eraseContacts(device.account, ['contact-1'])
    deleteOnServer(device)
    await device.account.sync.synchronize()
  }

  it('leaves no text in the database file', async () => {
    const device = await createTestDevice({ records })
    await eraseAndSync(device)
    expect(findInDatabaseFile(device)).toEqual([])
  })

  it('leaves no failed edit', async () => {
    const device = await createTestDevice({ records })
    await writeRejectedEdits(
      device,
      updateRecord('contacts', 'contact-1', { title: 'secret title' }),
      updateRecord('touches', 'touch-1', { note: 'secret correction' }),
      createRecord('followUps', 'follow-up-2', { contactId: 'contact-1', text: 'secret plan' }),
    )
    await eraseAndSync(device)
    expect(findInDatabaseFile(device)).toEqual([])
  })

  it('leaves no half-typed text', async () => {
    const device = await createTestDevice({ records })
    const values = { about: 'secret draft' }
    device.account.unsavedInputs.set({ formName: 'contact', contactId: 'contact-1', values })
    await eraseAndSync(device)
    expect(findInDatabaseFile(device)).toEqual([])
  })

  it('loses its unsent recording at once, offline too', async () => {
    const { account } = await createTestDevice({ records, isOffline: true })
    await account.blobs.importFile('note-2.m4a', 'file:///recording.m4a')
    await account.uploads.enqueue({
      collection: 'voiceNotes',
      record: buildVoiceNote({ id: 'note-2' }),
      path: '/voice-notes',
      formFields: {},
      file: { fieldName: 'audio', blobKey: 'note-2.m4a', name: 'note.m4a', mimeType: 'audio/mp4' },
    })
    await eraseContacts(account, ['contact-1'])
    expect(await account.blobs.listKeys()).toEqual([])
  })

  it('leaves no note that a merge had moved to it', async () => {
    const source = buildContact({ id: 'contact-2', name: 'M.' })
    const device = await createTestDevice({
      records: { contacts: [contact, source], touches: [{ ...touch, contactId: 'contact-2' }] },
    })
    device.server.putRecords({ contacts: [{ ...source, deletedAt: TEST_TIME }], touches: [touch] })
    await device.account.sync.synchronize()
    await eraseAndSync(device)
    expect(findInDatabaseFile(device)).toEqual([])
  })
})

describe('a contact that another device deletes', () => {
  it('leaves no text in the database file', async () => {
    const device = await createTestDevice({ records })
    deleteOnServer(device)
    await device.account.sync.synchronize()
    expect(findInDatabaseFile(device)).toEqual([])
  })

  it('loses its recordings, and no blob that awaits its record', async () => {
    const device = await createTestDevice({ records })
    await device.account.blobs.importFile('note-1.m4a', 'file:///recording.m4a')
    await device.account.blobs.importFile('new-note.m4a', 'file:///recording.m4a')
    deleteOnServer(device)
    await device.account.sync.synchronize()
    expect(await device.account.blobs.listKeys()).toEqual(['new-note.m4a'])
  })

  it('keeps only the name and the typed text of a failed edit', async () => {
    const device = await createTestDevice({ records })
    await writeRejectedEdits(device, updateRecord('contacts', 'contact-1', { title: 'secret job' }))
    deleteOnServer(device)
    await device.account.sync.synchronize()
    expect(findInDatabaseFile(device, /\w* ?secret ?\w*/gi).sort()).toEqual([
      'Maya Secret',
      'secret job',
    ])
  })
})

it('leaves no text of a deleted touch', async () => {
  const contacts = [buildContact({ id: 'contact-1' })]
  const device = await createTestDevice({ records: { contacts, touches: [touch] } })
  await device.account.records.write([deleteRecord('touches', 'touch-1')])
  await device.account.sync.synchronize()
  expect(findInDatabaseFile(device)).toEqual([])
})

it('leaves no name of a deleted tag', async () => {
  const device = await createTestDevice({
    records: { tags: [buildTag({ id: 'tag-1', name: 'Secret' })] },
  })
  await deleteTag(device.account, 'tag-1')
  await device.account.sync.synchronize()
  expect(findInDatabaseFile(device)).toEqual([])
})
