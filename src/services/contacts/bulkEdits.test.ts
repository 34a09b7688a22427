import { buildContact, buildContactTag, buildTag } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'

import { readRecord } from '@/services/sync/recordRows'
import type { Tier } from '@/types/contacts'

import {
  addTagToContacts,
  removeTagFromContacts,
  setContactsArchived,
  setContactTier,
} from './bulkEdits'
import { countContacts, DEFAULT_CRITERIA } from './listContacts'

const taggedRecords = {
  contacts: [buildContact({ id: 'contact-1' }), buildContact({ id: 'contact-2' })],
  tags: [buildTag({ id: 'tag-1' })],
  contactTags: [buildContactTag()],
}

it('predicts the due date of the new tier and ends a deferred cadence', async () => {
  const contacts = [buildContact({ id: 'contact-1', tier: 'other', isCadenceDeferred: true })]
  const { account } = await createTestDevice({ records: { contacts }, isOffline: true })
  await setContactTier(account, ['contact-1'], 'top')
  expect(await readRecord(account.database, 'contacts', 'contact-1')).toMatchObject({
    tier: 'top',
    nextDueAt: '2026-12-08',
    isCadenceDeferred: false,
  })
})

it('queues no edit for a contact that has the tier', async () => {
  const { account, server } = await createTestDevice({ records: taggedRecords })
  await setContactTier(account, ['contact-1'], 'warm')
  await account.sync.synchronize()
  expect(server.receivedEdits).toEqual([])
})

it('changes and restores more contacts than one batch holds', async () => {
  const contacts = Array.from({ length: 1001 }, () => buildContact())
  const { account } = await createTestDevice({ records: { contacts }, isOffline: true })
  const countTop = () => countContacts(account.database, { ...DEFAULT_CRITERIA, tiers: ['top'] })

  const { undo } = await setContactTier(
    account,
    contacts.map(({ id }) => id),
    'top',
  )
  expect(await countTop()).toBe(1001)
  await undo()
  expect(await countTop()).toBe(0)
})

it('reloads the screens once for more contacts than one batch holds', async () => {
  const contacts = Array.from({ length: 1001 }, () => buildContact())
  const { account } = await createTestDevice({ records: { contacts } })
  account.sync.stop()
  const listener = jest.fn()
  account.database.subscribe(listener)

  await setContactsArchived(
    account,
    contacts.map(({ id }) => id),
    true,
  )

  expect(listener.mock.calls).toEqual([[new Set(['edits', 'contacts'])]])
})

it('adds a tag only to the contacts that lack it', async () => {
  const { account, server } = await createTestDevice({ records: taggedRecords })
  await addTagToContacts(account, ['contact-1', 'contact-2'], 'tag-1')
  await account.sync.synchronize()
  expect(server.receivedEdits).toMatchObject([
    { record: { contactId: 'contact-2', tagId: 'tag-1' } },
  ])
})

it('removes a tag from the given contacts', async () => {
  const { account, server } = await createTestDevice({ records: taggedRecords })
  await removeTagFromContacts(account, ['contact-1', 'contact-2'], 'tag-1')
  await account.sync.synchronize()
  expect(server.getRecords('contactTags')).toEqual([])
})

describe('a deferred contact', () => {
  async function createDevice(tier: Tier) {
    const contacts = [buildContact({ id: 'contact-1', tier, isCadenceDeferred: true })]
    return createTestDevice({ records: { contacts } })
  }

  it('is deferred again on the server after undo of a tier change', async () => {
    const { account, server } = await createDevice('other')
    const { undo } = await setContactTier(account, ['contact-1'], 'top')
    await account.sync.synchronize()

    await undo()
    await account.sync.synchronize()

    expect(server.receivedEdits.at(-1)?.record).toMatchObject({
      tier: 'other',
      isCadenceDeferred: true,
    })
  })

  it.each([
    ['warm', false],
    ['other', true],
  ] as const)('picked again as %s has isCadenceDeferred %s', async (tier, isCadenceDeferred) => {
    const { account, server } = await createDevice(tier)

    await setContactTier(account, ['contact-1'], tier)
    await account.sync.synchronize()

    expect(server.getRecords('contacts')).toMatchObject([{ isCadenceDeferred }])
  })
})
