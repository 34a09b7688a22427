import { buildContact, buildSignal, buildTouch, TEST_TIME } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'

import { updateRecord } from '@/services/sync/changes'
import { readRecord } from '@/services/sync/recordRows'
import type { AnyFields } from '@/types/records'

async function pullPage(changes: Record<string, AnyFields[]>) {
  const { account, server } = await createTestDevice()
  const envelope = { cursor: '1:9', hasMore: false, isReset: false, serverTime: TEST_TIME }
  server.on('GET /sync', () => ({ ...envelope, changes }))
  await account.sync.synchronize()
  return account.database
}

function omitField(record: AnyFields, field: string) {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== field))
}

const contact = buildContact({ id: 'a', name: 'Ada' })

describe('an older server', () => {
  it('may omit collections', async () => {
    const database = await pullPage({ contacts: [contact] })

    expect(await readRecord(database, 'contacts', 'a')).toMatchObject({ name: 'Ada' })
  })

  it.each([
    ['company', null],
    ['alternateEmails', []],
    ['isCadenceDeferred', false],
    ['tier', 'other'],
  ])('may omit %s, which becomes %j', async (field, expectedValue) => {
    const database = await pullPage({ contacts: [omitField(contact, field)] })

    expect(await readRecord(database, 'contacts', 'a')).toMatchObject({ [field]: expectedValue })
  })

  it('may not omit a field that has no default', async () => {
    await expect(pullPage({ contacts: [omitField(contact, 'name')] })).rejects.toMatchObject({
      name: 'ZodError',
    })
  })
})

describe('a newer server', () => {
  it('may add collections and fields', async () => {
    const database = await pullPage({
      contacts: [{ ...contact, newField: 1 }],
      newCollection: [{ id: 'b' }],
    })

    expect(await readRecord(database, 'contacts', 'a')).toMatchObject({ name: 'Ada' })
  })

  it("may add an enum value, which becomes the column's default", async () => {
    const database = await pullPage({
      touches: [{ ...buildTouch({ id: 'a', note: 'Lunch' }), channel: 'new' }],
    })

    expect(await readRecord(database, 'touches', 'a')).toMatchObject({
      channel: 'other',
      note: 'Lunch',
    })
  })

  it('may add an enum value to a list, which keeps its known values', async () => {
    const database = await pullPage({ contacts: [{ ...contact, sources: ['new', 'mail'] }] })

    expect(await readRecord(database, 'contacts', 'a')).toMatchObject({ sources: ['mail'] })
  })

  it('may add an enum value without a default, which hides only that record', async () => {
    const signals = [{ ...buildSignal({ id: 'a' }), kind: 'new' }, buildSignal({ id: 'b' })]

    const database = await pullPage({ signals })

    expect(await readRecord(database, 'signals', 'a')).toBeNull()
    expect(await readRecord(database, 'signals', 'b')).toMatchObject({ id: 'b' })
  })

  it('keeps its enum value when this release edits another field', async () => {
    const touches = [buildTouch({ id: 'a', channel: 'new' as never })]
    const { account, server } = await createTestDevice({ records: { touches } })

    await account.records.write([updateRecord('touches', 'a', { note: 'Lunch' })])
    await account.sync.synchronize()

    expect(server.getRecords('touches')).toMatchObject([{ channel: 'new', note: 'Lunch' }])
    expect(await readRecord(account.database, 'touches', 'a')).toMatchObject({ channel: 'other' })
  })
})
