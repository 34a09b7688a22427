import { buildContact, buildWin, TEST_DATE } from '@test/builders'
import { buildNamedContacts, createWeekDatabase } from '@test/setUpWeek'

import { listCurrencyTotals, rankWorkSources, readRecentWins } from './wonWork'

const CONTACTS = [
  ...buildNamedContacts('Ann', 'Marcus'),
  buildContact({ id: 'Ben', name: 'Ben', referredByContactId: 'Marcus' }),
  buildContact({ id: 'Cy', name: 'Cy', referredByContactId: 'Marcus' }),
  buildContact({ id: 'Dee', name: 'Dee', referredByContactId: 'absent-contact' }),
]

async function readWins(...fields: Parameters<typeof buildWin>[0][]) {
  const defaults = { contactId: 'Ann', wonOn: '2027-01-05', amount: null, currency: null }
  const wins = fields.map((overrides) => buildWin({ ...defaults, ...overrides }))
  return readRecentWins(await createWeekDatabase({ contacts: CONTACTS, wins }), TEST_DATE)
}

it('reads the 12 months that end today, latest first', async () => {
  const dates = ['2026-01-12', '2026-01-13', '2027-01-12', '2027-01-13']

  const wins = await readWins(...dates.map((wonOn) => ({ wonOn })))

  expect(wins.map(({ wonOn }) => wonOn)).toEqual(['2027-01-12', '2026-01-13'])
})

it('never adds up different currencies', async () => {
  const wins = await readWins(
    { amount: '900000', currency: 'JPY', wonOn: '2027-01-10' },
    { amount: '0.1', currency: 'USD' },
    { amount: '0.2', currency: 'USD' },
    { amount: null, currency: 'USD' },
  )

  expect(listCurrencyTotals(wins)).toMatchObject([
    { currency: 'USD', amount: '0.3', wins: { length: 2 } },
    { currency: 'JPY', amount: '900000', wins: { length: 1 } },
  ])
})

it('credits a referrer with their own wins and those of the people they referred', async () => {
  const wins = await readWins({ contactId: 'Ben' }, { contactId: 'Cy' }, { contactId: 'Marcus' })

  expect(rankWorkSources(wins)[0]).toMatchObject({
    person: { name: 'Marcus' },
    wins: { length: 3 },
    referredCount: 2,
  })
})

it('breaks a tie by the total in the most used currency alone', async () => {
  const wins = await readWins(
    { contactId: 'Dee', amount: '900000', currency: 'JPY' },
    { contactId: 'Ann', amount: '100', currency: 'USD' },
    { contactId: 'Marcus', amount: '2000', currency: 'USD' },
  )

  expect(rankWorkSources(wins).map(({ person }) => person.name)).toEqual(['Marcus', 'Ann', 'Dee'])
})

it('keeps a win whose referrer is not on the device', async () => {
  expect(await readWins({ contactId: 'Dee' })).toMatchObject([{ referrer: null }])
})
