import { type Money, toDecimal } from '@/utils/money'

import { countFractionDigits, resolveCurrency } from './currencies'

export const MAX_WHOLE_DIGIT_COUNT = 12

/** The power of ten by which each suffix multiplies. */
export const SUFFIX_EXPONENTS: Record<string, number> = {
  thousand: 3,
  grand: 3,
  k: 3,
  million: 6,
  mio: 6,
  mil: 6,
  m: 6,
  billion: 9,
  bn: 9,
}

const AMOUNT_PATTERN = new RegExp(
  String.raw`^([^\d\s.,]*) ?([.,]?\d(?:[\d.,'’ ]*\d)?)(?:[.,]-)? ?` +
    String.raw`(?:(${Object.keys(SUFFIX_EXPONENTS).join('|')})\b)? ?([^\d\s]*)$`,
  'i',
)
/** Groups of three digits, or of two as in India, with one separator throughout. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}$/

type NumberParts = { whole: string; fraction: string }

/** `prefersFraction` decides "1.200", which is otherwise one thousand two hundred. */
function splitNumber(text: string, prefersFraction: boolean): NumberParts | null {
  const isFraction = prefersFraction && /^\d+\.\d+$/.test(text)
  const hasFraction = isFraction || !GROUPED_PATTERN.test(text)
  const [, whole = text, separator, fraction = ''] =
    (hasFraction && /^(.*)([.,])(\d+)$/.exec(text)) || []
  if (separator && whole.includes(separator)) return null
  if (!/^\d*$/.test(whole) && !GROUPED_PATTERN.test(whole)) return null
  return { whole: whole.replace(/\D/g, ''), fraction }
}

/**
 * Reads an amount as people type it: "60k", "1.200,50", "€1,200.50" or "2 million USD". Returns
 * null unless it is positive, within the limit, and has no more decimals than its currency.
 */
export function parseAmount(text: string, defaultCurrency: string): Money | null {
  const match = AMOUNT_PATTERN.exec(text.trim().replace(/\s+/g, ' '))
  if (!match) return null
  const [, leadingSign, numberText = '', suffix = '', trailingSign] = match
  const currency = [leadingSign, trailingSign].reduce<string | undefined>(
    (earlier, sign) => (earlier && sign ? resolveCurrency(sign, earlier) : earlier),
    defaultCurrency,
  )
  if (!currency) return null

  const exponent = SUFFIX_EXPONENTS[suffix.toLowerCase()] ?? 0
  const maxFractionLength = countFractionDigits(currency)
  const parts = splitNumber(numberText, exponent > 0 || maxFractionLength === 3)
  if (!parts) return null

  const digits = parts.whole + parts.fraction + '0'.repeat(exponent)
  const amount = toDecimal(digits, parts.fraction.length)
  const [whole = '', fraction = ''] = amount.split('.')
  const isValid =
    amount !== '0' && whole.length <= MAX_WHOLE_DIGIT_COUNT && fraction.length <= maxFractionLength
  return isValid ? { amount, currency } : null
}
