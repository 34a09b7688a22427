import { buildContact, buildTouch, TEST_TIME } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'

import { createRecord, deleteRecord, updateRecord } from './changes'
import {
  canRestore,
  discardFailedEdits,
  listUnsentChanges,
  restoreFailedEdits,
} from './unsentChanges'

async function createDeviceWithRejectedContact() {
  const { account, server } = await createTestDevice()
  server.getRejectionCode = ({ collection }) =>
    collection === 'contacts' ? 'plan_limit_reached' : 'parent_not_found'
  await account.records.write([
    createRecord('contacts', 'contact-1', { name: 'Ada' }),
    createRecord('touches', 'touch-1', { contactId: 'contact-1', at: TEST_TIME, channel: 'call' }),
    updateRecord('touches', 'touch-1', { note: 'Wants a quote' }),
  ])
  await account.sync.synchronize()
  server.getRejectionCode = () => undefined
  const { failedEdits } = await listUnsentChanges(account.database)
  return { account, server, failedEdits }
}

it('groups the edits that depend on a rejected creation', async () => {
  const { failedEdits } = await createDeviceWithRejectedContact()

  expect(failedEdits).toMatchObject([
    {
      edit: { recordId: 'contact-1' },
      dependentEdits: [{ action: 'create' }, { action: 'update' }],
    },
  ])
})

it('restores a rejected creation with its dependent edits', async () => {
  const { account, server, failedEdits } = await createDeviceWithRejectedContact()

  await restoreFailedEdits(account, failedEdits)
  await account.sync.synchronize()

  expect(server.getRecords('contacts')).toMatchObject([{ name: 'Ada' }])
  expect(server.getRecords('touches')).toMatchObject([{ note: 'Wants a quote' }])
})

it('queues nothing more when Restore is pressed twice', async () => {
  const { account, server, failedEdits } = await createDeviceWithRejectedContact()
  server.isReachable = false

  await restoreFailedEdits(account, failedEdits)
  await restoreFailedEdits(account, failedEdits)

  expect((await listUnsentChanges(account.database)).pendingEdits).toHaveLength(3)
})

it('discards a rejected creation with its dependent edits', async () => {
  const { account, failedEdits } = await createDeviceWithRejectedContact()

  await discardFailedEdits(account, failedEdits)

  expect((await listUnsentChanges(account.database)).failedEdits).toEqual([])
})

it('makes a restored edit win over the one that superseded it', async () => {
  const contact = buildContact({ id: 'contact-1' })
  const { account, server } = await createTestDevice({
    records: { contacts: [contact] },
    isOffline: true,
  })
  await account.records.write([updateRecord('contacts', 'contact-1', { name: 'Mine' })])
  server.putRecords({ contacts: [{ ...contact, updatedAt: '2027-01-12T16:00:00.000Z' }] })
  server.isReachable = true
  await account.sync.synchronize()

  await restoreFailedEdits(account, (await listUnsentChanges(account.database)).failedEdits)
  await account.sync.synchronize()

  expect(server.getRecords('contacts')).toMatchObject([{ name: 'Mine' }])
})

it('undeletes a record to restore an edit of it', async () => {
  const touch = buildTouch({ id: 'touch-1' })
  const { account, server } = await createTestDevice({
    records: { touches: [touch] },
    isOffline: true,
  })
  await account.records.write([updateRecord('touches', 'touch-1', { note: 'Mine' })])
  server.putRecords({ touches: [{ ...touch, deletedAt: TEST_TIME }] })
  server.getRejectionCode = ({ record }) => ('deletedAt' in record ? undefined : 'record_deleted')
  server.isReachable = true
  await account.sync.synchronize()

  await restoreFailedEdits(account, (await listUnsentChanges(account.database)).failedEdits)
  await account.sync.synchronize()

  expect(server.getRecords('touches')).toMatchObject([{ note: 'Mine' }])
})

it('cannot restore an edit of a deleted contact', async () => {
  const { account, server } = await createTestDevice()
  server.getRejectionCode = () => 'record_deleted'
  await account.records.write([updateRecord('contacts', 'contact-1', { name: 'Mine' })])
  await account.sync.synchronize()

  const { failedEdits } = await listUnsentChanges(account.database)

  expect(failedEdits.map(({ edit }) => canRestore(edit))).toEqual([false])
})

it('cannot restore an update of a record that the server does not have', async () => {
  const { account, server } = await createTestDevice({
    records: { contacts: [buildContact({ id: 'contact-1' })] },
  })
  server.getRejectionCode = () => 'not_found'
  await account.records.write([updateRecord('contacts', 'contact-1', { company: 'Acme' })])
  await account.sync.synchronize()

  const { failedEdits } = await listUnsentChanges(account.database)

  expect(failedEdits.map(({ edit }) => canRestore(edit))).toEqual([false])
})

it('keeps a failed edit of a touch whose deletion is undone', async () => {
  const { account, server } = await createTestDevice({
    records: { touches: [buildTouch({ id: 'a' })] },
  })
  server.getRejectionCode = ({ record }) => ('note' in record ? 'validation_failed' : undefined)
  await account.records.write([updateRecord('touches', 'a', { note: 'Typed' })])
  await account.sync.synchronize()

  const { undo } = await account.records.write([deleteRecord('touches', 'a')])
  await undo()

  const { failedEdits } = await listUnsentChanges(account.database)
  expect(failedEdits).toMatchObject([{ fields: { note: 'Typed' } }])
})
