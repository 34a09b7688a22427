import { buildFollowUp } from '@test/builders'

import { listWeeklyReminders } from './listWeeklyReminders'

const TUESDAY_MORNING = {
  shortlistHour: 8,
  userTimezone: 'UTC',
  deviceTimezone: 'UTC',
  now: new Date('2027-01-12T07:00Z'),
}

function buildEntries(...dueDates: (string | null)[]) {
  return dueDates.map((dueDate) => ({ followUp: buildFollowUp({ dueDate }), contactName: 'Maya' }))
}

it('counts what is due by the day of each reminder', () => {
  const entries = buildEntries('2027-01-13', '2027-01-14', null)

  const reminders = listWeeklyReminders(TUESDAY_MORNING, entries)

  expect(reminders.slice(0, 3).map(({ body }) => body)).toEqual([
    "See who's worth a hello today.",
    "1 follow-up due by 13 Jan, as of 12 Jan. See who's worth a hello today.",
    "2 follow-ups due by 14 Jan, as of 12 Jan. See who's worth a hello today.",
  ])
})

it("starts tomorrow once today's hour has passed", () => {
  const reminders = listWeeklyReminders({ ...TUESDAY_MORNING, shortlistHour: 6 }, [])

  expect(reminders.map(({ weekday }) => weekday)).toEqual([4, 5, 6, 7, 1, 2, 3])
})

it("counts by the user's date on a device whose date is earlier", () => {
  const options = { ...TUESDAY_MORNING, deviceTimezone: 'Pacific/Honolulu' }

  expect(listWeeklyReminders(options, buildEntries('2027-01-12'))[0]).toEqual({
    weekday: 2,
    hour: 22,
    minute: 0,
    body: "1 follow-up due, as of 12 Jan. See who's worth a hello today.",
  })
})
