import { buildContact, buildTag } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'

import {
  type ContactCriteria,
  DEFAULT_CRITERIA,
  listContacts,
} from '@/services/contacts/listContacts'
import { listTags } from '@/services/contacts/tags'
import type { Contact } from '@/types/contacts'

import { listLocations } from './locations'

async function listNames(
  contacts: Partial<Contact>[],
  criteria: Partial<ContactCriteria> = {},
  phoneRegion = 'US',
) {
  const { account } = await createTestDevice({
    user: { phoneRegion },
    records: { contacts: contacts.map((fields) => buildContact(fields)) },
  })
  const rows = await listContacts(account.database, { ...DEFAULT_CRITERIA, ...criteria }, 50)
  return rows.map(({ name }) => name)
}

const otherContact = { name: 'Zed Other', phone: '+14155550134' }

describe('text', () => {
  it.each<[string, Partial<Contact>]>([
    ['obrien', { name: "Sean O'Brien" }],
    ['obrien', { name: 'Sean O’Brien' }],
    ['obrien', { name: 'Sean O´Brien' }],
    ["o'brien", { name: 'Sean OBrien' }],
    ['o brien', { name: "Sean O'Brien" }],
    ['annemarie', { name: 'Anne-Marie Roy' }],
    ['anne marie', { name: 'Anne-Marie Roy' }],
    ['anne-marie', { name: 'Anne Marie Roy' }],
    ['mueller', { name: 'Zoë Müller' }],
    ['jp morgan', { company: 'J.P. Morgan' }],
    ['att', { company: 'AT&T' }],
    ['bob', { name: 'Robert King', nickname: 'Bob' }],
    ['boston', { location: 'Boston, MA' }],
    ['sailing', { about: 'Met at a fair.\nLoves Sailing.' }],
    ['may.c@home', { alternateEmails: ['may.c@home.org'] }],
  ])('"%s" finds %j', async (searchText, fields) => {
    const names = await listNames([fields, otherContact], { searchText })
    expect(names).toEqual([fields.name ?? 'Maya Chen'])
  })

  it('ranks a nickname with the names', async () => {
    const contacts = [
      { name: 'Ann Lee', company: 'Bobcat' },
      { name: 'Robert King', nickname: 'Bob' },
    ]
    expect(await listNames(contacts, { searchText: 'bob' })).toEqual(['Robert King', 'Ann Lee'])
  })
})

describe('phone numbers', () => {
  it.each([
    ['+49 (0)172 555', 'US'],
    ['+49 (0)172 5550123', 'DE'],
    ['(+49) 172 555', 'US'],
    ['+49 0172 5550123', 'US'],
    ['0049 172 555', 'DE'],
    ['011 49 172 555', 'US'],
    ['0172/555 01', 'DE'],
    ['0172 555', 'US'],
    ['\u202a+49\u00a0172\u2011555\u202c', 'US'],
    ['tel:+491725550123', 'US'],
    ['0123', 'US'],
  ])('"%s" finds +491725550123 in region %s', async (searchText, phoneRegion) => {
    const contacts = [{ alternatePhones: ['+491725550123'] }, otherContact]
    expect(await listNames(contacts, { searchText }, phoneRegion)).toEqual(['Maya Chen'])
  })

  it('reads a national prefix other than 0', async () => {
    const contacts = [{ phone: '+36301234567' }, otherContact]
    expect(await listNames(contacts, { searchText: '06 30 123 4567' }, 'HU')).toEqual(['Maya Chen'])
  })
})

describe('order', () => {
  it('ignores punctuation and emoji in names', async () => {
    const expectedNames = ['🚀 Ana Ruiz', '"Bo" Lind', 'Oakley Fox', "O'Brien Sean", 'Øystein Dahl']
    const contacts = [...expectedNames].reverse().map((name) => ({ name }))
    expect(await listNames(contacts)).toEqual(expectedNames)
  })

  it('sorts tags regardless of accents and case, and numbers by value', async () => {
    const expectedNames = ['Ärzte', 'Bau', '⭐ clients', 'Q2', 'Q10', 'Zunft']
    const tags = [...expectedNames].reverse().map((name) => buildTag({ name }))
    const { account } = await createTestDevice({ records: { tags } })
    expect((await listTags(account.database)).map(({ name }) => name)).toEqual(expectedNames)
  })
})

describe('locations', () => {
  const contacts = [
    { name: 'Ann', location: 'Boston, MA' },
    { name: 'Ben', location: 'Boston, MA' },
    { name: 'Cleo', location: 'Greater BOSTON Area' },
    { name: 'Dan', location: 'New Boston, NH' },
    { name: 'Eve' },
  ]

  it('gives the location as the reason for a match only if the name does not match', async () => {
    const records = {
      contacts: ['Bo Lind', 'Cleo'].map((name) => buildContact({ name, location: 'Boston' })),
    }
    const { account } = await createTestDevice({ records })

    const rows = await listContacts(account.database, { ...DEFAULT_CRITERIA, searchText: 'bo' }, 50)

    expect(rows).toMatchObject([
      { name: 'Bo Lind', isLocationMatch: false },
      { name: 'Cleo', isLocationMatch: true },
    ])
  })

  it('lists each part once, with the most contacts first', async () => {
    const records = { contacts: contacts.map((fields) => buildContact(fields)) }
    const { account } = await createTestDevice({ records })
    expect(await listLocations(account.database)).toEqual([
      { key: 'boston', name: 'Boston', contactCount: 3 },
      { key: 'ma', name: 'MA', contactCount: 2 },
      { key: 'new boston', name: 'New Boston', contactCount: 1 },
      { key: 'nh', name: 'NH', contactCount: 1 },
    ])
  })

  it('offers each region of a city that occurs with several', async () => {
    const locations = ['Portland, OR', 'Portland, OR, USA', 'Portland, ME', 'Salem, OR']
    const records = { contacts: locations.map((location) => buildContact({ location })) }
    const { account } = await createTestDevice({ records })

    const options = await listLocations(account.database)

    expect(options.filter(({ name }) => /Portland|Salem/.test(name))).toEqual([
      { key: 'portland', name: 'Portland', contactCount: 3 },
      { key: 'portland|or', name: 'Portland, OR', contactCount: 2 },
      { key: 'portland|me', name: 'Portland, ME', contactCount: 1 },
      { key: 'salem', name: 'Salem', contactCount: 1 },
    ])
  })

  it('filters by a city with its region', async () => {
    const portlandContacts = [
      { name: 'Ann', location: 'Portland, OR, USA' },
      { name: 'Ben', location: 'Portland, ME' },
    ]
    expect(await listNames(portlandContacts, { locationKeys: ['portland|or'] })).toEqual(['Ann'])
  })

  it('filters by a whole part', async () => {
    expect(await listNames(contacts, { locationKeys: ['boston'] })).toEqual(['Ann', 'Ben', 'Cleo'])
  })
})
