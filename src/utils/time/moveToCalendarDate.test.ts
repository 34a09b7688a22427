import { moveToCalendarDate } from './moveToCalendarDate'

it('keeps the time of day', () => {
  const instant = moveToCalendarDate('2027-01-12T15:00:00.000Z', '2027-01-05', 'Europe/Berlin')
  expect(instant.toISOString()).toBe('2027-01-05T15:00:00.000Z')
})

it('stays on the date when 00:30 moves back over the start of daylight saving', () => {
  const instant = moveToCalendarDate('2027-03-16T04:30:00.000Z', '2027-03-12', 'America/New_York')
  expect(instant.toISOString()).toBe('2027-03-12T07:30:00.000Z')
})

it('stays on the date when 23:30 moves back over the end of daylight saving', () => {
  const instant = moveToCalendarDate('2027-11-10T04:30:00.000Z', '2027-11-05', 'America/New_York')
  expect(instant.toISOString()).toBe('2027-11-06T01:30:00.000Z')
})
