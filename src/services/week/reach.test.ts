import { buildContact, buildTouch, TEST_TIME } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import type { RecordLists } from '@test/fakes/fakeServer'
import { buildNamedContacts, buildWeekContext, createWeekDatabase } from '@test/setUpWeek'

import { deleteRecord } from '@/services/sync/changes'

import { buildReachedPeopleQuery, computeAverageReach, readWeeklyReach } from './reach'

/** The count of each week that has one, by its start date. */
async function readCounts(records: RecordLists, context = buildWeekContext()) {
  const weeks = await readWeeklyReach(await createWeekDatabase(records), context)
  return Object.fromEntries(
    weeks.filter((week) => week.personCount > 0).map((week) => [week.startDate, week.personCount]),
  )
}

it('counts a person once in each week with a touch', async () => {
  const times = ['2027-01-05T09:00:00.000Z', '2027-01-11T09:00:00.000Z', TEST_TIME]

  const counts = await readCounts({ touches: times.map((at) => buildTouch({ at })) })

  expect(counts).toEqual({ '2027-01-04': 1, '2027-01-11': 1 })
})

it('counts each attendee of a meeting from the calendar', async () => {
  const contacts = buildNamedContacts('Ann', 'Ben', 'Cy', 'Dee', 'Eve')
  const touches = contacts.map(({ id }) =>
    buildTouch({ contactId: id, at: TEST_TIME, source: 'calendar', meetingId: 'meeting-1' }),
  )

  expect(await readCounts({ contacts, touches })).toEqual({ '2027-01-11': 5 })
})

it('counts an imported touch in the week of its date, not of its import', async () => {
  const touch = buildTouch({ at: '2026-12-02T12:00:00.000Z', createdAt: TEST_TIME, source: 'mail' })

  expect(await readCounts({ touches: [touch] })).toEqual({ '2026-11-30': 1 })
})

it('leaves out an archived contact', async () => {
  const contacts = [buildContact({ id: 'contact-1', isArchived: true })]

  expect(await readCounts({ contacts, touches: [buildTouch({ at: TEST_TIME })] })).toEqual({})
})

it('leaves out a contact who was deleted offline', async () => {
  const contacts = [buildContact({ id: 'contact-1' })]
  const records = { contacts, touches: [buildTouch({ at: TEST_TIME })] }
  const { account } = await createTestDevice({ records, isOffline: true })
  await account.records.write([deleteRecord('contacts', 'contact-1')])

  const weeks = await readWeeklyReach(account.database, buildWeekContext())

  expect(weeks.at(-1)?.personCount).toBe(0)
})

it.each([
  ['UTC', '2027-01-10T23:59:59.999Z', '2027-01-04'],
  ['UTC', '2027-01-11T00:00:00.000Z', '2027-01-11'],
  ['Pacific/Auckland', '2027-01-10T10:59:59.999Z', '2027-01-04'],
  ['Pacific/Auckland', '2027-01-10T11:00:00.000Z', '2027-01-11'],
  ['America/Los_Angeles', '2027-01-11T07:59:59.999Z', '2027-01-04'],
  ['America/Los_Angeles', '2027-01-11T08:00:00.000Z', '2027-01-11'],
  // The week of 26 October has 169 hours there, as daylight saving ends on 1 November.
  ['America/Los_Angeles', '2026-10-26T06:59:59.999Z', null],
  ['America/Los_Angeles', '2026-10-26T07:00:00.000Z', '2026-10-26'],
  ['America/Los_Angeles', '2026-11-02T07:30:00.000Z', '2026-10-26'],
])('in %s, a touch at %s is in the week of %s', async (timezone, at, expectedDate) => {
  const counts = await readCounts({ touches: [buildTouch({ at })] }, buildWeekContext({ timezone }))

  expect(counts).toEqual(expectedDate ? { [expectedDate]: 1 } : {})
})

it("lists a week's people with their latest touch of that week", async () => {
  const database = await createWeekDatabase({
    contacts: buildNamedContacts('Ann', 'Ben'),
    touches: [
      buildTouch({ contactId: 'Ann', at: '2027-01-08T09:00:00.000Z', channel: 'email' }),
      buildTouch({ contactId: 'Ann', at: '2027-01-04T09:00:00.000Z', channel: 'call' }),
      buildTouch({ contactId: 'Ann', at: TEST_TIME, channel: 'sms' }),
      buildTouch({ contactId: 'Ben', at: '2027-01-06T09:00:00.000Z', channel: 'meeting' }),
    ],
  })

  expect(await buildReachedPeopleQuery('2027-01-04', 'UTC').read(database)).toMatchObject([
    { person: { name: 'Ann' }, channel: 'email', touchCount: 2 },
    { person: { name: 'Ben' }, channel: 'meeting', touchCount: 1 },
  ])
})

it.each([
  [[0, 0, 6, 0, 3, 1], 3],
  [[0, 0, 0, 0, 6, 9], null],
  [[0, 0, 0, 0, 0, 0], null],
])('averages the finished weeks of %j as %s', (counts, expectedAverage) => {
  const weeks = counts.map((personCount) => ({ startDate: '', personCount }))

  expect(computeAverageReach(weeks)).toBe(expectedAverage)
})
