import { buildContact, buildFollowUp, TEST_TIME } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import { buildWeekContext, createWeekDatabase } from '@test/setUpWeek'

import { setFollowUpDone } from '@/services/contacts/followUps'
import type { Queries } from '@/services/database/createDatabase'
import type { FollowUp } from '@/types/contacts'

import { readFollowUpOutcomes } from './followUpOutcomes'

/** The outcome of the only follow-up, or null if it has none. */
async function readOutcome(database: Queries, timezone = 'UTC') {
  const outcomes = await readFollowUpOutcomes(database, buildWeekContext({ timezone }))
  return Object.entries(outcomes).find(([, followUps]) => followUps.length > 0)?.[0] ?? null
}

const buildCompleted = (dueDate: string | null, completedAt: string) =>
  buildFollowUp({ dueDate, done: true, completedAt })

it.each<[string, FollowUp, string | null]>([
  ['done on its date', buildCompleted('2027-01-08', '2027-01-08T23:59:00.000Z'), 'kept'],
  ['done before a future date', buildCompleted('2027-02-01', TEST_TIME), 'kept'],
  ['done without a date', buildCompleted(null, TEST_TIME), 'kept'],
  ['done a day after its date', buildCompleted('2027-01-11', TEST_TIME), 'late'],
  ['done 29 days ago', buildCompleted(null, '2026-12-14T00:00:00.000Z'), 'kept'],
  ['done 30 days ago', buildCompleted('2026-12-01', '2026-12-13T23:59:00.000Z'), null],
  ['open and due yesterday', buildFollowUp({ dueDate: '2027-01-11' }), 'overdue'],
  ['open and due months ago', buildFollowUp({ dueDate: '2026-06-01' }), 'overdue'],
  ['open and due today', buildFollowUp({ dueDate: '2027-01-12' }), null],
  ['open without a date', buildFollowUp({ dueDate: null }), null],
  ['overdue from the contact', buildFollowUp({ dueDate: '2027-01-01', owner: 'contact' }), null],
])('judges a follow-up that is %s', async (_, followUp, expectedOutcome) => {
  const database = await createWeekDatabase({ followUps: [followUp] })

  expect(await readOutcome(database)).toBe(expectedOutcome)
})

it.each([
  ['America/Los_Angeles', '2027-01-09T07:00:00.000Z', 'kept'],
  ['Asia/Tokyo', '2027-01-08T15:00:00.000Z', 'late'],
])('in %s, a follow-up due on 8 January and done at %s is %s', async (timezone, at, expected) => {
  const database = await createWeekDatabase({ followUps: [buildCompleted('2027-01-08', at)] })

  expect(await readOutcome(database, timezone)).toBe(expected)
})

async function createOfflineAccount(followUp: FollowUp) {
  const records = { contacts: [buildContact({ id: 'contact-1' })], followUps: [followUp] }
  return (await createTestDevice({ records, isOffline: true })).account
}

it('counts a follow-up that is completed offline', async () => {
  const followUp = buildFollowUp({ dueDate: '2027-01-12' })
  const account = await createOfflineAccount(followUp)

  await setFollowUpDone(account, followUp.id, true)

  expect(await readOutcome(account.database)).toBe('kept')
})

it('keeps the completion time when reopening is undone', async () => {
  const followUp = buildCompleted('2027-01-08', '2027-01-08T09:00:00.000Z')
  const account = await createOfflineAccount(followUp)
  const { undo } = await setFollowUpDone(account, followUp.id, false)

  await undo()

  expect(await readOutcome(account.database)).toBe('kept')
})
