/** Finds amounts of money in running text, where a bare number is not one. */
import type { Money } from '@/utils/money'

import { parseAmount, SUFFIX_EXPONENTS } from './parseAmount'

const SIGN = '(?:(?:US|CA|NZ|[ACR])?\\$|[€£¥₹]|\\b(?:USD|EUR|GBP|CHF|CAD|AUD) ?)'
const UNIT = '(?:[$€£]|(?:USD|EUR|GBP|CHF|CAD|AUD|dollars|euros?|pounds|francs|rupees|kr)\\b)'
const NUMBER = "\\d{1,12}(?:[.,']\\d{1,3}| \\d{3}\\b){0,4}"
const SUFFIX = ` ?(?:${Object.keys(SUFFIX_EXPONENTS).join('|')})\\b`
const AMOUNT = [
  `${SIGN}${NUMBER}(?:${SUFFIX})?(?: ?${UNIT})?`,
  `\\b${NUMBER}(?:${SUFFIX}(?: ?${UNIT})?| ?${UNIT})`,
  '\\b\\d{1,3}(?:[.,]\\d{3})+(?:[.,]\\d{2})?\\b',
].join('|')

/** An amount with the start of its range, as in "50-60k". */
const AMOUNT_PATTERN = new RegExp(`(\\d ?(?:-|–|to|or) ?)?(${AMOUNT})`, 'gi')
const WORDED_AMOUNT_PATTERN = new RegExp(`(?:\\b(?:for|at|worth) )?(?:${AMOUNT})`, 'gi')
/** What may follow a total. "5k a month" is a rate, and "10k run" is no money. */
const TOTAL_END_PATTERN =
  /^\s*(?:$|[,):+]|[-–—] |(?:for|and|but|over|in|with|plus|today|total|thanks?|deal|contract|project)\b)/i
const RACE_PATTERN = /\b(?:ran|runs?|running|walk\w*|swam|cycled|training)\b/i

/** Returns each distinct total, and null for an amount that may be something else. */
export function findAmounts(sentences: string[], defaultCurrency: string): (Money | null)[] {
  const amounts = sentences.flatMap((sentence) =>
    [...sentence.matchAll(AMOUNT_PATTERN)].map((match) => {
      const [matchedText, rangeStart, amountText = ''] = match
      const isTotal =
        TOTAL_END_PATTERN.test(sentence.slice(match.index + matchedText.length)) &&
        !RACE_PATTERN.test(sentence.slice(0, match.index))
      return isTotal && !rangeStart ? parseAmount(amountText, defaultCurrency) : null
    }),
  )
  return [...new Map(amounts.map((money) => [JSON.stringify(money), money])).values()]
}

/** "Signed for 60k today" gives "Signed today". */
export function removeAmounts(text: string): string {
  return text.replace(WORDED_AMOUNT_PATTERN, '').replace(/\s+/g, ' ').trim()
}
