import { buildContact } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'

import { buildCompanyKey, listColleagues } from './colleagues'

it.each([
  ['Acme', 'ACME, Inc.'],
  ['Müller GmbH & Co. KG', 'Muller'],
  ['The Home Depot', 'Home Depot'],
  ['J.P. Morgan', 'JPMorgan'],
  ['Northwind | We deliver', 'Northwind (UK)'],
])('gives "%s" and "%s" one key', (first, second) => {
  expect(buildCompanyKey(first)).toBe(buildCompanyKey(second))
})

it('keeps companies with a common first word apart', () => {
  expect(buildCompanyKey('Delta Dental')).not.toBe(buildCompanyKey('Delta Air Lines'))
})

it.each([
  null,
  '-',
  'N/A',
  'Self-employed',
  'Freelance / Self Employed',
  'Stealth Startup',
  'Retired',
])('gives %s no key', (company) => {
  expect(buildCompanyKey(company)).toBeNull()
})

it('lists the closest colleagues up to the limit, and counts all', async () => {
  const contact = buildContact({ company: 'Acme' })
  const contacts = [
    contact,
    buildContact({ name: 'Ann', company: 'Acme', tier: 'other' }),
    buildContact({ name: 'Zed', company: 'Acme Ltd', tier: 'top' }),
    buildContact({ name: 'Ben', company: 'Copperleaf', tier: 'top' }),
  ]
  const { account } = await createTestDevice({ records: { contacts } })
  expect(await listColleagues(account.database, contact, 1)).toMatchObject({
    contacts: [{ name: 'Zed' }],
    totalCount: 2,
  })
})
