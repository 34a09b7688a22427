import { parseAmount } from './parseAmount'

it.each([
  ['60000', '60000'],
  ['60k', '60000'],
  [' 60 K ', '60000'],
  ['60 grand', '60000'],
  ['1,5k', '1500'],
  ['1.1k', '1100'],
  ['1,200k', '1200000'],
  ['1.250m', '1250000'],
  ['2 million', '2000000'],
  ['1,200', '1200'],
  ['1.200', '1200'],
  ['1.200,50', '1200.5'],
  ['1,200.50', '1200.5'],
  ['1\u202f200,50', '1200.5'],
  ["1'200.50", '1200.5'],
  ['1.200.000', '1200000'],
  ['12,50,000', '1250000'],
  ['1200,-', '1200'],
  ['12,5', '12.5'],
  ['.5', '0.5'],
  ['999,999,999,999.99', '999999999999.99'],
])('reads "%s" as %s', (text, expectedAmount) => {
  expect(parseAmount(text, 'USD')).toEqual({ amount: expectedAmount, currency: 'USD' })
})

it.each([
  ['€900', 'USD', 'EUR'],
  ['900 €', 'USD', 'EUR'],
  ['900eur', 'USD', 'EUR'],
  ['CHF 900', 'USD', 'CHF'],
  ['900 MXN', 'USD', 'MXN'],
  ['900 kr', 'NOK', 'NOK'],
  ['$900', 'GBP', 'USD'],
  ['$900', 'CAD', 'CAD'],
  ['$900 AUD', 'CAD', 'AUD'],
])('reads the currency of "%s" with the default %s as %s', (text, currency, expectedCurrency) => {
  expect(parseAmount(text, currency)).toEqual({ amount: '900', currency: expectedCurrency })
})

it('reads three decimals in a currency that has them', () => {
  expect(parseAmount('1.250', 'KWD')?.amount).toBe('1.25')
})

it.each([
  '',
  'lots',
  '0',
  '-5',
  '0.125',
  '1234.567',
  '1,2,3',
  '1.200.50',
  '10 20',
  '50-60k',
  '60 apples',
  '60 constructor',
  '1e5',
  '1000000000000',
])('refuses "%s"', (text) => {
  expect(parseAmount(text, 'USD')).toBeNull()
})
