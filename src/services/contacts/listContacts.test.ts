import {
  buildContact,
  buildContactTag,
  buildExtraction,
  buildFollowUp,
  buildTouch,
  buildVoiceNote,
} from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import type { RecordLists } from '@test/fakes/fakeServer'

import { deleteRecord, updateRecord } from '@/services/sync/changes'

import {
  type ContactCriteria,
  countContacts,
  DEFAULT_CRITERIA,
  listContactIds,
  listContacts,
} from './listContacts'

const records = {
  contacts: [
    buildContact({
      id: 'zoe',
      name: 'Zoë Müller',
      company: 'Northwind',
      title: 'Director',
      email: 'zm@post.example',
      phone: '+442079460958',
      tier: 'top',
      nextDueAt: '2027-01-02',
      sources: ['network', 'mail'],
    }),
    buildContact({
      id: 'emile',
      name: 'Émile Roy',
      company: 'Mull & Co [UK]',
      phone: '+14155550134',
      nextDueAt: '2027-02-01',
      sources: ['network'],
    }),
    buildContact({
      id: 'ben',
      name: 'ben Carter',
      tier: 'other',
      nextDueAt: '2026-01-01',
      isCadenceDeferred: true,
    }),
  ],
  contactTags: [
    buildContactTag({ contactId: 'zoe', tagId: 'client' }),
    buildContactTag({ contactId: 'ben', tagId: 'client' }),
  ],
  touches: [
    buildTouch({ id: 'touch-1', contactId: 'ben', note: 'Café chat about pricing in 東京' }),
  ],
  followUps: [buildFollowUp({ contactId: 'emile', text: 'Send the proposal' })],
  voiceNotes: [buildVoiceNote({ contactId: 'zoe', transcript: 'she keeps bees' })],
  extractions: [buildExtraction({ contactId: 'zoe', text: 'Marathon training', accepted: true })],
} satisfies RecordLists

async function listIds(criteria: Partial<ContactCriteria>, limit = 50) {
  const { account } = await createTestDevice({ records })
  const rows = await listContacts(account.database, { ...DEFAULT_CRITERIA, ...criteria }, limit)
  return rows.map(({ id }) => id)
}

describe('sorting', () => {
  it('orders names regardless of case and accents', async () => {
    expect(await listIds({})).toEqual(['ben', 'emile', 'zoe'])
  })

  it('orders by due date with deferred contacts last', async () => {
    expect(await listIds({ sortKey: 'dueDate' })).toEqual(['zoe', 'emile', 'ben'])
  })

  it('puts matching names before other matches', async () => {
    expect(await listIds({ searchText: 'mull' })).toEqual(['zoe', 'emile'])
  })

  it('stops at the limit', async () => {
    expect(await listIds({ searchText: 'mull' }, 1)).toEqual(['zoe'])
  })
})

describe('search', () => {
  it.each([
    ['a name without its accents', 'ZOE MULLER', 'zoe'],
    ['words from two fields', 'director, northwind', 'zoe'],
    ['an email', 'zm@post', 'zoe'],
    ['a phone number with punctuation', '(415) 555-01', 'emile'],
    ['a phone number with a national prefix', '020 7946', 'zoe'],
    ['words of a touch note', 'pricing cafe', 'ben'],
    ['a short word outside ASCII in a note', '東京', 'ben'],
    ['a follow-up', 'proposal', 'emile'],
    ['a transcript', 'bees', 'zoe'],
    ['an accepted extraction', 'marathon', 'zoe'],
    ['words from two notes', 'marathon bees', 'zoe'],
    ['a bracket', '[uk', 'emile'],
  ])('finds %s', async (_, searchText, expectedId) => {
    expect(await listIds({ searchText })).toEqual([expectedId])
  })

  it.each(['*', '?', '%', "' OR 1=1 --"])('takes %s as literal text', async (searchText) => {
    expect(await listIds({ searchText })).toEqual([])
  })

  it('no longer finds a note that was cleared', async () => {
    const { account } = await createTestDevice({ records })
    await account.records.write([updateRecord('touches', 'touch-1', { note: null })])
    const criteria = { ...DEFAULT_CRITERIA, searchText: 'pricing' }
    expect(await listContactIds(account.database, criteria)).toEqual([])
  })

  it('no longer finds a note that was deleted', async () => {
    const { account } = await createTestDevice({ records })
    await account.records.write([deleteRecord('touches', 'touch-1')])
    const criteria = { ...DEFAULT_CRITERIA, searchText: 'pricing' }
    expect(await listContactIds(account.database, criteria)).toEqual([])
  })

  it('flags a contact that matches only in a note', async () => {
    const { account } = await createTestDevice({ records })
    const criteria = { ...DEFAULT_CRITERIA, searchText: 'pricing' }
    expect(await listContacts(account.database, criteria, 50)).toMatchObject([
      { isNoteMatch: true },
    ])
  })
})

describe('filters', () => {
  it('accepts any of the chosen tiers', async () => {
    expect(await listIds({ tiers: ['top', 'other'] })).toEqual(['ben', 'zoe'])
  })

  it('requires a match in every filter', async () => {
    expect(await listIds({ tagIds: ['client'], sources: ['network'] })).toEqual(['zoe'])
  })

  it('selects contacts without a source as manual', async () => {
    expect(await listIds({ sources: ['manual'] })).toEqual(['ben'])
  })

  it('applies to search results', async () => {
    expect(await listIds({ searchText: 'mull', tiers: ['warm'] })).toEqual(['emile'])
  })

  it('applies to the count', async () => {
    const { account } = await createTestDevice({ records })
    expect(await countContacts(account.database, { ...DEFAULT_CRITERIA, tagIds: ['client'] })).toBe(
      2,
    )
  })

  it('applies to the ids for Select all', async () => {
    const { account } = await createTestDevice({ records })
    const criteria = { ...DEFAULT_CRITERIA, searchText: 'mull', tagIds: ['client'] }
    expect(await listContactIds(account.database, criteria)).toEqual(['zoe'])
  })
})
