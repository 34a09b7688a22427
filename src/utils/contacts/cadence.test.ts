import { countDaysOverdue, formatTierWithCadence } from './cadence'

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
