import {
  addCalendarDays,
  countDaysBetween,
  formatHour,
  formatLongDate,
  formatRelativeDate,
  getMinuteOfDay,
  toCalendarDate,
} from './dates'

it.each([
  ['2027-01-12T23:30:00Z', 'UTC', '2027-01-12'],
  ['2027-01-12T23:30:00Z', 'Pacific/Auckland', '2027-01-13'],
  ['2027-01-01T03:00:00Z', 'America/Los_Angeles', '2026-12-31'],
  ['2027-06-30T23:30:00Z', 'Europe/London', '2027-07-01'],
])('dates %s in %s as %s', (instant, timezone, expectedDate) => {
  expect(toCalendarDate(instant, timezone)).toBe(expectedDate)
})

it('counts the minutes after midnight from 0', () => {
  expect(getMinuteOfDay(new Date('2027-01-12T00:05:00Z'), 'UTC')).toBe(5)
})

it('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01')
})

it('counts days backwards as negative', () => {
  expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2)
})

it.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-03-02', '2 Mar'],
  ['2026-12-18', '18 Dec 2026'],
])('formats %s as "%s" on 12 January 2027', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-12')).toBe(expectedText)
})

it('formats a long date with its weekday', () => {
  expect(formatLongDate('2027-01-15', '2027-01-12')).toBe('Friday 15 January')
})

it.each([
  [0, '12 am'],
  [8, '8 am'],
  [12, '12 pm'],
  [23, '11 pm'],
])('formats hour %i as "%s"', (hour, expectedText) => {
  expect(formatHour(hour)).toBe(expectedText)
})

it("uses the device's time zone in place of one that the device lacks", () => {
  expect(toCalendarDate(new Date(2027, 0, 12, 23, 30), 'Mars/Olympus_Mons')).toBe('2027-01-12')
})
