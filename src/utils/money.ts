/** An amount is a decimal string such as "1200.5", so that no arithmetic rounds it. */
export type Money = { amount: string; currency: string }

const MAX_FRACTION_DIGITS = 3

/** Writes `digits` with its last `fractionLength` digits as the fraction, in the shortest form. */
export function toDecimal(digits: string, fractionLength: number): string {
  const padded = digits.padStart(fractionLength + 1, '0')
  const pointIndex = padded.length - fractionLength
  const whole = padded.slice(0, pointIndex).replace(/^0+(?=\d)/, '')
  const fraction = padded.slice(pointIndex).replace(/0+$/, '')
  return fraction ? `${whole}.${fraction}` : whole
}

function toThousandths(amount: string): bigint {
  const [whole, fraction = ''] = amount.split('.')
  return BigInt(whole + fraction.padEnd(MAX_FRACTION_DIGITS, '0'))
}

function getFractionOptions(amount: string): Intl.NumberFormatOptions {
  const fractionLength = amount.split('.')[1]?.length
  const digitCount = fractionLength ? Math.max(fractionLength, 2) : 0
  return { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount }
}

/** "60,000" or "1,200.50". */
export function formatPlainAmount(amount: string): string {
  return Number(amount).toLocaleString('en-US', getFractionOptions(amount))
}

// `toLocaleString` builds a formatter on each call, which a list pays for each amount.
const currencyFormatsByKey = new Map<string, Intl.NumberFormat>()

/** "$60,000", "€1,200.50" or "CHF 900". */
export function formatAmount(amount: string, currency: string): string {
  const options = { style: 'currency', currency, ...getFractionOptions(amount) } as const
  const key = `${currency}:${options.maximumFractionDigits}`
  const currencyFormat = currencyFormatsByKey.get(key) ?? new Intl.NumberFormat('en-US', options)
  currencyFormatsByKey.set(key, currencyFormat)
  return currencyFormat.format(Number(amount))
}

type OptionalMoney = { amount: string | null; currency: string | null }

/** Returns one total for each currency, in the order in which the currencies first occur. */
export function sumByCurrency(values: readonly OptionalMoney[]): Money[] {
  const totals = new Map<string, bigint>()
  for (const { amount, currency } of values) {
    if (amount === null || currency === null) continue
    totals.set(currency, (totals.get(currency) ?? BigInt(0)) + toThousandths(amount))
  }
  return [...totals].map(([currency, total]) => ({
    currency,
    amount: toDecimal(total.toString(), MAX_FRACTION_DIGITS),
  }))
}

/** "$72,000 and €4,000", or an empty string if no value has an amount. */
export function formatTotals(values: readonly OptionalMoney[]): string {
  return sumByCurrency(values)
    .map(({ amount, currency }) => formatAmount(amount, currency))
    .join(' and ')
}
