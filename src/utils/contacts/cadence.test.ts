import { computeNextDueDate, countDaysOverdue, formatTierWithCadence } from './cadence'

const contact = {
  tier: 'top',
  cadenceDays: null,
  createdAt: '2026-12-01T09:00:00.000Z',
  lastTouchAt: '2027-01-12T15:00:00.000Z',
} as const

describe('computeNextDueDate', () => {
  it.each([
    ['top', '2027-01-19'],
    ['warm', '2027-02-11'],
    ['other', '2027-04-12'],
  ] as const)('adds the cadence of the %s tier to the last touch', (tier, expectedDate) => {
    expect(computeNextDueDate({ ...contact, tier }, 'UTC')).toBe(expectedDate)
  })

  it('prefers cadenceDays to the tier', () => {
    expect(computeNextDueDate({ ...contact, cadenceDays: 14 }, 'UTC')).toBe('2027-01-26')
  })

  it('counts from the creation of a contact without touches', () => {
    expect(computeNextDueDate({ ...contact, lastTouchAt: null }, 'UTC')).toBe('2026-12-08')
  })

  it.each([
    ['behind UTC', 'America/Los_Angeles', '2027-01-12T03:00:00.000Z', '2027-01-18'],
    ['ahead of UTC', 'Pacific/Kiritimati', '2027-01-12T11:00:00.000Z', '2027-01-20'],
    ['with a half-hour offset', 'Asia/Kolkata', '2027-01-12T18:30:00.000Z', '2027-01-20'],
    ['whose clocks go forward', 'America/New_York', '2027-03-11T04:30:00.000Z', '2027-03-17'],
    ['whose clocks go back', 'America/New_York', '2027-11-03T04:30:00.000Z', '2027-11-10'],
    ['that skips midnight', 'America/Santiago', '2027-08-29T15:00:00.000Z', '2027-09-05'],
  ])('counts calendar days in a time zone %s', (_, timezone, lastTouchAt, expectedDate) => {
    expect(computeNextDueDate({ ...contact, lastTouchAt }, timezone)).toBe(expectedDate)
  })
})

describe('countDaysOverdue', () => {
  it('is 0 before the due date', () => {
    expect(
      countDaysOverdue({ nextDueAt: '2027-01-20', isCadenceDeferred: false }, '2027-01-12'),
    ).toBe(0)
  })

  it('is 0 for a deferred contact', () => {
    expect(
      countDaysOverdue({ nextDueAt: '2026-01-01', isCadenceDeferred: true }, '2027-01-12'),
    ).toBe(0)
  })
})

describe('formatTierWithCadence', () => {
  it('names a standard cadence', () => {
    expect(formatTierWithCadence({ tier: 'top', cadenceDays: null })).toBe('Top · weekly')
  })

  it('gives the days of a custom cadence', () => {
    expect(formatTierWithCadence({ tier: 'warm', cadenceDays: 14 })).toBe('Warm · every 14 days')
  })
})
