import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js'

const SCIENTIFIC_NOTATION = /\d[eE][+-]?\d/
const INTERNATIONAL_DIGITS = /^[1-9](?:[ -]?\d){10,14}$/

function parseNumber(text: string, region: string): PhoneNumber | undefined {
  const defaultCountry = isSupportedCountry(region) ? region : undefined
  return parsePhoneNumberFromString(text, { defaultCountry })
}

/** Returns the number in E.164, or null. As on the server, only its length is checked. */
export function normalizePhoneNumber(text: string, region: string): string | null {
  if (SCIENTIFIC_NOTATION.test(text)) return null
  const phoneNumber = parseNumber(text, region)
  // Spreadsheets drop the plus sign of an international number.
  if (INTERNATIONAL_DIGITS.test(text) && !phoneNumber?.isValid()) {
    const internationalNumber = parseNumber(`+${text}`, region)
    if (internationalNumber?.isValid()) return internationalNumber.number
  }
  return phoneNumber?.isPossible() ? phoneNumber.number : null
}

/** The national form for a number of `region`, and the international form for any other. */
export function formatPhoneNumber(text: string, region: string): string {
  const phoneNumber = parseNumber(text, region)
  if (!phoneNumber) return text
  return phoneNumber.format(phoneNumber.country === region ? 'NATIONAL' : 'INTERNATIONAL')
}
