import { listReturnReminders } from './listReturnReminders'

it.each(['2027-03-01T05:10:30Z', '2027-03-01T17:00:00Z', '2027-03-02T04:50:00Z'])(
  "keeps the user's hour across a daylight-saving change, when scheduled at %s",
  (now) => {
    const options = {
      now: new Date(now),
      shortlistHour: 8,
      userTimezone: 'America/New_York',
      deviceTimezone: 'Asia/Tokyo',
    }

    const reminders = listReturnReminders(options, '2027-03-13')

    expect(reminders.slice(0, 3).map(({ at }) => at)).toEqual([
      '2027-03-13T13:00:00.000Z',
      '2027-03-14T12:00:00.000Z',
      '2027-03-15T12:00:00.000Z',
    ])
  },
)
