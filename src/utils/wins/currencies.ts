import countryToCurrency from 'country-to-currency'

const CURRENCIES_BY_REGION: Partial<Record<string, string>> = countryToCurrency

/** ISO 4217 codes, in alphabetical order. */
export const CURRENCY_CODES: readonly string[] = [
  ...new Set(Object.values(countryToCurrency)),
].sort()

const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP']
const CROWNS = ['SEK', 'NOK', 'DKK', 'ISK']

/** The currencies that each sign or word can mean, the likeliest first. */
const CURRENCIES_BY_SIGN: Partial<Record<string, string[]>> = {
  $: DOLLARS,
  dollars: DOLLARS,
  us$: ['USD'],
  ca$: ['CAD'],
  c$: ['CAD'],
  a$: ['AUD'],
  nz$: ['NZD'],
  r$: ['BRL'],
  '€': ['EUR'],
  euro: ['EUR'],
  euros: ['EUR'],
  '£': ['GBP'],
  pounds: ['GBP'],
  '¥': ['JPY', 'CNY'],
  '₹': ['INR'],
  rupees: ['INR', 'PKR', 'LKR', 'NPR'],
  francs: ['CHF'],
  kr: CROWNS,
  zł: ['PLN'],
}

export const CURRENCY_SIGNS = Object.keys(CURRENCIES_BY_SIGN)

export function getRegionCurrency(region: string): string {
  return CURRENCIES_BY_REGION[region] ?? 'USD'
}

/** Reads a code, sign or word. A sign that `defaultCurrency` shares means that currency. */
export function resolveCurrency(text: string, defaultCurrency: string): string | undefined {
  const code = text.toUpperCase()
  if (CURRENCY_CODES.includes(code)) return code
  const sign = text.toLowerCase()
  const candidates = CURRENCY_SIGNS.includes(sign) ? CURRENCIES_BY_SIGN[sign] : undefined
  return candidates?.includes(defaultCurrency) ? defaultCurrency : candidates?.[0]
}

export function countFractionDigits(currency: string): number {
  return ['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'].includes(currency) ? 3 : 2
}
