import { sql } from 'drizzle-orm'

import {
  buildContact,
  buildExtraction,
  buildTouch,
  buildVoiceNote,
  TEST_TIME,
} from '@test/builders'
import { createTestDevice, getAccount, startSession } from '@test/createTestDevice'

import { contacts, extractions, touches } from '@/services/database/tables'

import { createRecord, deleteRecord, updateRecord, updateRecordLocally } from './changes'
import { readRecord } from './recordRows'

const contact = buildContact({ id: 'contact-1', name: 'Maya Chen', nextDueAt: '2027-01-11' })
const touch = buildTouch({ id: 'touch-1', note: 'Talked about pricing' })
const touchFields = { contactId: 'contact-1', at: TEST_TIME, channel: 'call' } as const

describe('records.write', () => {
  it('shows a created record at once, with default and predicted fields', async () => {
    const { account } = await createTestDevice({ isOffline: true })

    await account.records.write([
      createRecord('contacts', 'contact-1', { name: 'Zoë' }, { nextDueAt: '2027-04-12' }),
    ])

    expect(await readRecord(account.database, 'contacts', 'contact-1')).toMatchObject({
      name: 'Zoë',
      tier: 'other',
      email: null,
      sources: [],
      nextDueAt: '2027-04-12',
      createdAt: TEST_TIME,
    })
  })

  it('sends only the changed fields', async () => {
    const { account, server } = await createTestDevice({ records: { contacts: [contact] } })

    await account.records.write([
      updateRecord('contacts', 'contact-1', { company: 'Northwind', title: undefined }),
    ])
    await account.sync.synchronize()

    expect(server.receivedEdits.map((edit) => edit.record)).toStrictEqual([
      { id: 'contact-1', company: 'Northwind', updatedAt: TEST_TIME },
    ])
  })

  it('keeps the queue across a restart', async () => {
    const { account, server, platform } = await createTestDevice({ isOffline: true })
    await account.records.write([createRecord('touches', 'touch-1', touchFields)])
    await account.close()
    server.isReachable = true

    await getAccount(await startSession(platform)).sync.synchronize()

    expect(server.getRecords('touches')).toMatchObject([{ id: 'touch-1' }])
  })

  it('writes nothing if one change fails', async () => {
    const { account } = await createTestDevice({ isOffline: true })
    await account.database.run(sql`
      CREATE TRIGGER rejectContacts BEFORE INSERT ON contacts
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`)

    await expect(
      account.records.write([
        createRecord('touches', 'touch-1', touchFields),
        createRecord('contacts', 'contact-1', { name: 'Maya Chen' }),
      ]),
    ).rejects.toThrow()

    expect(await account.database.select().from(touches)).toEqual([])
  })

  it('never stamps an edit earlier than the record it changes', async () => {
    const records = { contacts: [{ ...contact, updatedAt: '2027-01-12T15:00:00.250Z' }] }
    const { account, server } = await createTestDevice({ records })

    await account.records.write([updateRecord('contacts', 'contact-1', { name: 'Maya C.' })])
    await account.sync.synchronize()

    expect(server.getRecords('contacts')).toMatchObject([{ name: 'Maya C.' }])
  })

  it('updates the search columns', async () => {
    const { account } = await createTestDevice({
      records: { contacts: [contact] },
      isOffline: true,
    })

    await account.records.write([
      updateRecord('contacts', 'contact-1', { name: 'Zoë Müller', company: 'Ørsted' }),
    ])

    expect(await account.database.select().from(contacts)).toMatchObject([
      { sortName: 'zoe muller', searchText: 'zoe muller\norsted\nzoe mueller\noersted' },
    ])
  })
})

describe('a local change', () => {
  const changes = [
    createRecord('touches', 'touch-1', touchFields),
    updateRecordLocally('contacts', 'contact-1', { nextDueAt: '2027-02-11' }),
  ]

  it('shows while its write is unsent', async () => {
    const { account } = await createTestDevice({
      records: { contacts: [contact] },
      isOffline: true,
    })

    await account.records.write(changes)

    expect(await account.database.select().from(contacts)).toMatchObject([
      { nextDueAt: '2027-02-11', updatedAt: '2026-12-01T09:00:00.000Z' },
    ])
  })

  it('is not sent', async () => {
    const { account, server } = await createTestDevice({ records: { contacts: [contact] } })

    await account.records.write(changes)
    await account.sync.synchronize()

    expect(server.receivedEdits.map((edit) => edit.collection)).toEqual(['touches'])
  })

  it('reverts when the server derives something else', async () => {
    const { account, server } = await createTestDevice({ records: { contacts: [contact] } })
    server.getRejectionCode = () => 'validation_failed'

    await account.records.write(changes)
    await account.sync.synchronize()

    expect(await account.database.select().from(contacts)).toMatchObject([
      { nextDueAt: '2027-01-11' },
    ])
  })
})

describe('deleting a parent', () => {
  it('removes its children from the device', async () => {
    const records = {
      voiceNotes: [buildVoiceNote({ id: 'voice-note-1' })],
      extractions: [buildExtraction(), buildExtraction({ id: 'kept', voiceNoteId: 'other' })],
    }
    const { account } = await createTestDevice({ records, isOffline: true })

    await account.records.write([deleteRecord('voiceNotes', 'voice-note-1')])

    expect(await account.database.select().from(extractions)).toMatchObject([{ id: 'kept' }])
  })

  it('brings the children back if the deletion is superseded', async () => {
    const records = { contacts: [contact], touches: [touch] }
    const { account, server } = await createTestDevice({ records, isOffline: true })
    await account.records.write([deleteRecord('contacts', 'contact-1')])
    server.putRecords({ contacts: [{ ...contact, updatedAt: '2027-01-12T16:00:00.000Z' }] })
    server.isReachable = true

    await account.sync.synchronize()

    expect(await account.database.select().from(touches)).toMatchObject([{ id: 'touch-1' }])
  })
})

describe('undo', () => {
  it('deletes a created record', async () => {
    const { account, server } = await createTestDevice()
    const { undo } = await account.records.write([createRecord('touches', 'touch-1', touchFields)])
    await account.sync.synchronize()

    await undo()
    await account.sync.synchronize()

    expect(server.getRecords('touches')).toEqual([])
  })

  it('restores the previous values of a record that was changed twice', async () => {
    const { account, server } = await createTestDevice({ records: { contacts: [contact] } })
    const { undo } = await account.records.write([
      updateRecord('contacts', 'contact-1', { name: 'First', company: 'Northwind' }),
      updateRecord('contacts', 'contact-1', { name: 'Second' }),
    ])

    await undo()
    await account.sync.synchronize()

    expect(server.getRecords('contacts')).toMatchObject([{ name: 'Maya Chen', company: null }])
  })

  it('shows a deleted record again while offline, after the deletion was synced', async () => {
    const { account, server } = await createTestDevice({ records: { touches: [touch] } })
    const { undo } = await account.records.write([deleteRecord('touches', 'touch-1')])
    await account.sync.synchronize()
    server.isReachable = false

    await undo()

    expect(await account.database.select().from(touches)).toMatchObject([
      { note: 'Talked about pricing', deletedAt: null },
    ])
  })
})
