import { formatAmount, formatTotals, sumByCurrency } from './money'

it.each([
  ['60000', 'USD', '$60,000'],
  ['1200.5', 'EUR', '€1,200.50'],
  ['1.125', 'KWD', 'KWD\u00a01.125'],
  ['999999999999.99', 'GBP', '£999,999,999,999.99'],
])('formats %s %s as %s', (amount, currency, expectedText) => {
  expect(formatAmount(amount, currency)).toBe(expectedText)
})

it('adds decimals exactly', () => {
  const values = ['0.1', '0.2'].map((amount) => ({ amount, currency: 'USD' }))

  expect(sumByCurrency(values)).toEqual([{ amount: '0.3', currency: 'USD' }])
})

it('keeps currencies apart, and skips values without an amount', () => {
  const values = [
    { amount: '100', currency: 'USD' },
    { amount: '40', currency: 'EUR' },
    { amount: null, currency: null },
    { amount: '900', currency: 'USD' },
  ]

  expect(formatTotals(values)).toBe('$1,000 and €40')
})
