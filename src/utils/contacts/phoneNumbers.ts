import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js'

function parseNumber(text: string, region: string): PhoneNumber | undefined {
  const defaultCountry = isSupportedCountry(region) ? region : undefined
  return parsePhoneNumberFromString(text, { defaultCountry })
}

/** Returns the number in E.164, or null. As on the server, only its length is checked. */
export function normalizePhoneNumber(text: string, region: string): string | null {
  const phoneNumber = parseNumber(text, region)
  return phoneNumber?.isPossible() ? phoneNumber.number : null
}

/** The national form for a number of `region`, and the international form for any other. */
export function formatPhoneNumber(text: string, region: string): string {
  const phoneNumber = parseNumber(text, region)
  if (!phoneNumber) return text
  return phoneNumber.format(phoneNumber.country === region ? 'NATIONAL' : 'INTERNATIONAL')
}
