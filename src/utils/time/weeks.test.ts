import { findStartOfDay, getWeekStartDate } from './weeks'

it.each([
  ['GB', '2027-01-10', '2027-01-04'],
  ['GB', '2027-01-11', '2027-01-11'],
  ['US', '2027-01-09', '2027-01-03'],
  ['US', '2027-01-10', '2027-01-10'],
  ['EG', '2027-01-12', '2027-01-09'],
  ['MV', '2027-01-12', '2027-01-08'],
  ['DE', '2027-01-01', '2026-12-28'],
])('in %s, the week of %s starts on %s', (region, date, expectedDate) => {
  expect(getWeekStartDate(date, region)).toBe(expectedDate)
})

it.each([
  ['UTC', '2027-01-11', '2027-01-11T00:00:00.000Z'],
  ['Pacific/Kiritimati', '2027-01-11', '2027-01-10T10:00:00.000Z'],
  ['Pacific/Pago_Pago', '2027-01-11', '2027-01-11T11:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-11', '2027-01-10T18:15:00.000Z'],
  ['America/New_York', '2026-11-01', '2026-11-01T04:00:00.000Z'],
  ['America/New_York', '2026-11-02', '2026-11-02T05:00:00.000Z'],
  // Midnight does not exist: the clock goes from 23:59 to 01:00.
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00:00.000Z'],
  // Midnight occurs twice.
  ['America/Havana', '2024-11-03', '2024-11-03T04:00:00.000Z'],
])('in %s, %s starts at %s', (timezone, date, expectedInstant) => {
  expect(findStartOfDay(date, timezone)).toBe(expectedInstant)
})
