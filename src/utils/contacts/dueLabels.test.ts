import { buildContact } from '@test/builders'

import { formatDueLabel, formatShortDueLabel, isContactDue } from './dueLabels'

const TODAY = '2027-01-12'
const deferredContact = buildContact({ nextDueAt: '2026-06-01', isCadenceDeferred: true })

it.each([
  ['2026-11-12', 'Not contacted yet'],
  ['2026-11-13', '60 days overdue'],
  ['2027-01-09', '3 days overdue'],
  ['2027-01-11', '1 day overdue'],
  ['2027-01-12', 'Due today'],
  ['2027-01-16', 'Due in 4 days'],
])('labels the due date %s as "%s"', (nextDueAt, expectedLabel) => {
  expect(formatDueLabel(buildContact({ nextDueAt }), TODAY)).toBe(expectedLabel)
})

it.each([
  ['2027-01-08', '4 days overdue'],
  ['2027-01-12', 'Today'],
  ['2027-01-21', 'in 9 days'],
  ['2027-03-02', '2 Mar'],
])('labels the due date %s as "%s" in a list', (nextDueAt, expectedLabel) => {
  expect(formatShortDueLabel(buildContact({ nextDueAt }), TODAY)).toBe(expectedLabel)
})

it('never labels a deferred contact overdue', () => {
  expect(formatDueLabel(deferredContact, TODAY)).toBe('No rush')
})

it('never counts a deferred contact as due', () => {
  expect(isContactDue(deferredContact, TODAY)).toBe(false)
})

it("names the month of the last touch, in the user's time zone, after 60 days overdue", () => {
  const contact = buildContact({
    tier: 'top',
    lastTouchAt: '2025-03-01T02:00:00.000Z',
    nextDueAt: '2025-03-07',
  })

  expect(formatDueLabel(contact, TODAY)).toBe('Last in touch Feb 2025')
})
