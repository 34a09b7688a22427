import { buildContact, buildSignal, TEST_DATE } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import type { RecordLists } from '@test/fakes/fakeServer'

import { readReturnSummary } from './readReturnSummary'

const TOP = buildContact({ id: 'contact-1', tier: 'top', nextDueAt: '2027-02-01' })

async function readSummary(records: RecordLists) {
  const { account } = await createTestDevice({ records })
  const period = { since: '2027-01-05', today: TEST_DATE, timezone: 'Pacific/Auckland' }
  return readReturnSummary(account.database, period)
}

it.each([
  ['2027-01-04T10:59:00.000Z', 0],
  ['2027-01-04T11:00:00.000Z', 1],
])("counts a signal of %s from the user's midnight", async (detectedAt, expectedCount) => {
  const summary = await readSummary({ contacts: [TOP], signals: [buildSignal({ detectedAt })] })

  expect(summary.topContacts).toHaveLength(expectedCount)
})

it('omits news that the user has been in touch about', async () => {
  const contacts = [{ ...TOP, lastTouchAt: '2027-01-12T16:00:00.000Z' }]

  expect((await readSummary({ contacts, signals: [buildSignal()] })).topContacts).toEqual([])
})

it.each([{ isArchived: true }, { isCadenceDeferred: true }, { snoozedUntil: '2027-01-13' }])(
  'omits an overdue top contact with %j',
  async (fields) => {
    const contacts = [{ ...TOP, nextDueAt: '2027-01-06', ...fields }]

    expect((await readSummary({ contacts })).topContacts).toEqual([])
  },
)

it('counts only the other contacts who came due during the pause', async () => {
  const dates = ['2027-01-04', '2027-01-05', '2027-01-12', '2027-01-13']
  const contacts = dates.map((nextDueAt) => buildContact({ nextDueAt }))

  expect((await readSummary({ contacts })).otherDueCount).toBe(2)
})
