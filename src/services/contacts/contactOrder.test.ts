import { buildContact } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import { sql } from 'drizzle-orm'

import { contacts } from '@/services/database/tables'
import type { Contact } from '@/types/contacts'

import { buildOrderTerms, SORT_LABELS, type SortKey, toggleOrder } from './contactOrder'
import { type ContactCriteria, DEFAULT_CRITERIA, listContacts } from './listContacts'

async function listNames(
  fields: Partial<Contact>[],
  criteria: Partial<ContactCriteria>,
  { limit = 50, offset = 0 } = {},
) {
  const { account } = await createTestDevice({ records: { contacts: fields.map(buildContact) } })
  const fullCriteria = { ...DEFAULT_CRITERIA, ...criteria }
  return (await listContacts(account.database, fullCriteria, limit, offset)).map(({ name }) => name)
}

describe.each(['company', 'title', 'location'] as const)('sorting by %s', (sortKey) => {
  const people = [
    { name: 'Al', [sortKey]: null },
    { name: 'Bo', [sortKey]: 'Zunft' },
    { name: 'Cy', [sortKey]: 'bau' },
    { name: 'Di', [sortKey]: 'Ärzte' },
    { name: 'Ed', [sortKey]: '-' },
    { name: 'Flo', [sortKey]: 'BAU' },
  ]

  it('ignores case and accents, and puts empty values last', async () => {
    expect(await listNames(people, { sortKey })).toEqual(['Di', 'Cy', 'Flo', 'Bo', 'Al', 'Ed'])
  })

  it('keeps empty values last and ties by name when descending', async () => {
    const names = await listNames(people, { sortKey, isDescending: true })
    expect(names).toEqual(['Bo', 'Cy', 'Flo', 'Di', 'Al', 'Ed'])
  })
})

it('sorts the numbers in a company by value', async () => {
  const people = [
    { name: 'Al', company: 'Studio 10' },
    { name: 'Bo', company: 'Studio 9' },
  ]
  expect(await listNames(people, { sortKey: 'company' })).toEqual(['Bo', 'Al'])
})

it('sorts tiers from the closest', async () => {
  const people = [
    { name: 'Al', tier: 'other' },
    { name: 'Bo', tier: 'warm' },
    { name: 'Cy', tier: 'top' },
  ] as const
  expect(await listNames([...people], { sortKey: 'tier' })).toEqual(['Cy', 'Bo', 'Al'])
})

it.each([
  { isDescending: false, expected: ['Cy', 'Bo', 'Al'] },
  { isDescending: true, expected: ['Bo', 'Cy', 'Al'] },
])(
  'puts untouched contacts last, descending: $isDescending',
  async ({ isDescending, expected }) => {
    const people = [
      { name: 'Al', lastTouchAt: null },
      { name: 'Bo', lastTouchAt: '2027-01-05T10:00:00.000Z' },
      { name: 'Cy', lastTouchAt: '2026-03-01T10:00:00.000Z' },
    ]
    expect(await listNames(people, { sortKey: 'lastTouch', isDescending })).toEqual(expected)
  },
)

it('puts deferred cadences last when the latest due date comes first', async () => {
  const people = [
    { name: 'Al', nextDueAt: '2028-01-01', isCadenceDeferred: true },
    { name: 'Bo', nextDueAt: '2027-01-01' },
    { name: 'Cy', nextDueAt: '2027-02-01' },
  ]
  const names = await listNames(people, { sortKey: 'dueDate', isDescending: true })
  expect(names).toEqual(['Cy', 'Bo', 'Al'])
})

it.each([
  { offset: 0, expected: ['Yan Ford', 'Zed Ford'] },
  { offset: 1, expected: ['Zed Ford', 'Al'] },
  { offset: 2, expected: ['Al', 'Bo'] },
  { offset: 3, expected: ['Bo', 'Cy'] },
])('continues a search at offset $offset, names first', async ({ offset, expected }) => {
  const people = [
    ...['Al', 'Bo', 'Cy'].map((name) => ({ name, company: 'Ford' })),
    { name: 'Yan Ford' },
    { name: 'Zed Ford' },
  ]
  expect(await listNames(people, { searchText: 'ford' }, { limit: 2, offset })).toEqual(expected)
})

describe.each(Object.keys(SORT_LABELS) as SortKey[])('the query plan for %s', (sortKey) => {
  it.each([false, true])('reads only an index, descending: %s', async (isDescending) => {
    const { database } = (await createTestDevice()).account
    const orderBy = sql.join(buildOrderTerms({ sortKey, isDescending }), sql`, `)
    const plan = await database.values(
      sql`EXPLAIN QUERY PLAN SELECT rowid FROM ${contacts} WHERE isArchived = 0 ORDER BY ${orderBy}`,
    )
    expect(plan.join()).toContain('USING COVERING INDEX')
    expect(plan.join()).not.toContain('TEMP B-TREE FOR ORDER BY')
  })
})

it('starts the last touch with the most recent', () => {
  expect(toggleOrder(DEFAULT_CRITERIA, 'lastTouch')).toEqual({
    sortKey: 'lastTouch',
    isDescending: true,
  })
})
