import { computeReminderTime } from './computeReminderTime'

it.each([
  ['Europe/London', 'Europe/London', '2027-01-12', { hour: 8, minute: 0 }],
  ['Europe/London', 'Asia/Kolkata', '2027-01-12', { hour: 13, minute: 30 }],
  ['Asia/Tokyo', 'America/New_York', '2027-01-12', { hour: 18, minute: 0 }],
  // New York starts daylight saving time two weeks before London.
  ['Europe/London', 'America/New_York', '2027-03-20', { hour: 4, minute: 0 }],
])(
  'converts 8:00 in %s to a device in %s on %s',
  (userTimezone, deviceTimezone, date, expected) => {
    const now = new Date(`${date}T16:00:00Z`)

    expect(computeReminderTime({ shortlistHour: 8, userTimezone, deviceTimezone, now })).toEqual(
      expected,
    )
  },
)
