import { buildFollowUp, buildTouch, buildVoiceNote, buildWin, TEST_TIME } from '@test/builders'
import type { RecordLists } from '@test/fakes/fakeServer'
import { buildNamedContacts, buildWeekContext, createWeekDatabase } from '@test/setUpWeek'

import { readRecentActivity } from './recentActivity'

async function readActivity(records: RecordLists, { limit = 10, timezone = 'UTC' } = {}) {
  const database = await createWeekDatabase(records)
  return readRecentActivity(database, buildWeekContext({ timezone }), limit)
}

it('merges touches, notes, completed follow-ups and wins, latest first', async () => {
  const activity = await readActivity({
    touches: [buildTouch({ at: '2027-01-11T08:00:00.000Z' })],
    voiceNotes: [buildVoiceNote({ recordedAt: '2027-01-11T09:00:00.000Z' })],
    followUps: [buildFollowUp({ done: true, completedAt: TEST_TIME }), buildFollowUp()],
    wins: [buildWin({ wonOn: '2027-01-04', createdAt: TEST_TIME })],
  })

  expect(activity.map(({ kind }) => kind)).toEqual(['followUp', 'note', 'touch', 'win'])
})

it('counts a meeting with several people as one entry of the limit', async () => {
  const contacts = buildNamedContacts('Cy', 'Ann', 'Ben')
  const touches = [
    ...contacts.map(({ id }) => buildTouch({ contactId: id, at: TEST_TIME, channel: 'meeting' })),
    buildTouch({ contactId: 'Ann', at: '2027-01-11T09:00:00.000Z' }),
    buildTouch({ contactId: 'Ben', at: '2027-01-10T09:00:00.000Z' }),
  ]

  const activity = await readActivity({ contacts, touches }, { limit: 2 })

  expect(activity.map(({ people }) => people.map(({ name }) => name))).toEqual([
    ['Ann', 'Ben', 'Cy'],
    ['Ann'],
  ])
})

it("does not give one person's note to the others of an entry", async () => {
  const contacts = buildNamedContacts('Ann', 'Ben')
  const touches = [
    buildTouch({ contactId: 'Ann', at: TEST_TIME, note: 'Wants a quote' }),
    buildTouch({ contactId: 'Ben', at: TEST_TIME, note: 'Moving to Leeds' }),
  ]

  expect(await readActivity({ contacts, touches })).toMatchObject([{ text: null }])
})

it('shows a note that was typed into a touch once', async () => {
  const activity = await readActivity({
    touches: [buildTouch({ note: 'Wants a quote' })],
    voiceNotes: [buildVoiceNote({ transcript: 'Wants a quote', isTouchNote: true })],
  })

  expect(activity).toMatchObject([{ kind: 'touch', text: 'Wants a quote' }])
})

it("dates an entry in the user's time zone", async () => {
  const touches = [buildTouch({ at: '2027-01-11T03:00:00.000Z' })]

  const activity = await readActivity({ touches }, { timezone: 'America/Chicago' })

  expect(activity).toMatchObject([{ date: '2027-01-10' }])
})
