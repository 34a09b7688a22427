import { buildContact, buildFollowUp, buildMeeting } from '@test/builders'
import type { RecordLists } from '@test/fakes/fakeServer'
import { buildWeekContext, createWeekDatabase } from '@test/setUpWeek'

import type { WeekContext } from '@/types/week'

import { omitEndedMeetings, readWeekAhead } from './weekAhead'

async function readEntries(records: RecordLists, context: Partial<WeekContext> = {}) {
  return readWeekAhead(await createWeekDatabase(records), buildWeekContext(context))
}

it.each([
  ['--01-12', '2027-01-12', ['2027-01-12']],
  ['1985-01-18', '2027-01-12', ['2027-01-18']],
  ['--01-19', '2027-01-12', []],
  ['--01-11', '2027-01-12', []],
  ['1990-01-02', '2026-12-29', ['2027-01-02']],
  ['1992-02-29', '2027-02-25', ['2027-02-28']],
  ['--02-29', '2028-02-25', ['2028-02-29']],
  ['--02-29', '2028-02-22', []],
])('the birthday %s, seen on %s, falls on %j', async (birthday, today, expectedDates) => {
  const entries = await readEntries({ contacts: [buildContact({ birthday })] }, { today })

  expect(entries.map(({ date }) => date)).toEqual(expectedDates)
})

it('leaves out the birthday of an archived contact', async () => {
  const contacts = [buildContact({ birthday: '--01-13', isArchived: true })]

  expect(await readEntries({ contacts })).toEqual([])
})

it.each([
  ['UTC', '2027-01-18T23:30:00.000Z', ['2027-01-18']],
  ['Europe/Berlin', '2027-01-18T23:30:00.000Z', []],
  ['America/New_York', '2027-01-19T02:00:00.000Z', ['2027-01-18']],
  ['Asia/Tokyo', '2027-01-11T23:00:00.000Z', ['2027-01-12']],
])('in %s, a meeting at %s falls on %j', async (timezone, startsAt, expectedDates) => {
  const meetings = [buildMeeting({ startsAt, endsAt: startsAt })]

  const entries = await readEntries({ meetings }, { timezone })

  expect(entries.map(({ date }) => date)).toEqual(expectedDates)
})

it('lists the open follow-ups of the next 7 days', async () => {
  const followUps = [
    ...['2027-01-11', '2027-01-12', '2027-01-18', '2027-01-19', null].map((dueDate) =>
      buildFollowUp({ dueDate }),
    ),
    buildFollowUp({ dueDate: '2027-01-13', done: true }),
  ]

  const entries = await readEntries({ followUps })

  expect(entries.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-18'])
})

it('orders by date, and a day by birthdays, meetings and follow-ups', async () => {
  const entries = await readEntries({
    contacts: [buildContact({ id: 'contact-1', birthday: '--01-13' })],
    meetings: [buildMeeting({ startsAt: '2027-01-13T09:00:00.000Z' })],
    followUps: [buildFollowUp({ dueDate: '2027-01-13' }), buildFollowUp({ dueDate: '2027-01-12' })],
  })

  expect(entries.map(({ kind }) => kind)).toEqual(['followUp', 'birthday', 'meeting', 'followUp'])
})

it('omits a meeting once it has ended', async () => {
  const startsAt = '2027-01-12T09:00:00.000Z'
  const entries = await readEntries({
    meetings: [
      buildMeeting({ id: 'ended', startsAt, endsAt: '2027-01-12T09:30:00.000Z' }),
      buildMeeting({ id: 'running', startsAt, endsAt: '2027-01-12T10:00:00.000Z' }),
    ],
  })

  const remainingEntries = omitEndedMeetings(entries, new Date('2027-01-12T09:45:00Z'))

  expect(remainingEntries.map(({ id }) => id)).toEqual(['running'])
})
