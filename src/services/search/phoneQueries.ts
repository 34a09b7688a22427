import { AsYouType, isSupportedCountry } from 'libphonenumber-js'

const PHONE_NUMBER = /^(?:tel:)?\(?\+?[\d\s()./\u2010-\u2015-]{4,}$/i
/** Phones add direction marks to a copied number. */
const FORMAT_CHARACTERS = /\p{Cf}/gu

function cleanQuery(query: string): string {
  return query.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim()
}

export function isPhoneQuery(query: string): boolean {
  return PHONE_NUMBER.test(cleanQuery(query))
}

/**
 * Returns the digit sequences that a whole or partial number can stand for in E.164, which has no
 * punctuation, no national prefix ("0172", "+49 (0)172") and no exit code ("011 49").
 */
export function listPhoneQueryDigits(query: string, phoneRegion: string): string[] {
  const number = cleanQuery(query).replace(/\(0\)|[^\d+]/g, '')
  const parser = new AsYouType(isSupportedCountry(phoneRegion) ? phoneRegion : undefined)
  parser.input(number)
  const parsedNumber = parser.getNumber()
  const candidates = [number.replace(/^\+?0*/, ''), parsedNumber?.number]
  return [...new Set(candidates)].filter((digits): digits is string => Boolean(digits))
}
