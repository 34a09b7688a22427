import { buildContact, TEST_TIME } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'

import { edits } from '@/services/database/syncTables'
import { createRecord } from '@/services/sync/changes'
import type { ContactFields } from '@/types/generated'

/** Creates a contact on a server that has no `company` field, and returns the remaining edits. */
async function createContactOnOlderServer(fields: Partial<ContactFields>) {
  const { account, server } = await createTestDevice()
  const { company: _company, ...record } = buildContact({ id: 'a' })
  server.on('POST /sync', ({ body }) => ({
    results: [{ editId: body.edits[0].editId, status: 'applied', record, error: null }],
    serverTime: TEST_TIME,
  }))
  await account.records.write([createRecord('contacts', 'a', fields)])
  await account.sync.synchronize()
  return account.database.select().from(edits)
}

it('keeps only the ignored fields, as a rejected update', async () => {
  const [edit] = await createContactOnOlderServer({ name: 'Ada', company: 'Acme' })

  expect(edit).toMatchObject({
    action: 'update',
    status: 'rejected',
    error: { code: 'field_not_supported' },
  })
  expect(edit?.fields).toEqual({ company: 'Acme' })
})

it('keeps nothing when the ignored field has its default value', async () => {
  expect(await createContactOnOlderServer({ name: 'Ada', company: null })).toEqual([])
})
