import type { PlatformOSType } from 'react-native'

import type { Contact } from '@/types/contacts'
import type { DraftText } from '@/types/drafts'
import { parseProfileUrl } from '@/utils/contacts/addresses'

/** A length limit can cut an emoji in half, and `encodeURIComponent` throws on the lone half. */
function encodeText(text: string): string {
  return encodeURIComponent(text.replace(/[\uD800-\uDFFF]/gu, ''))
}

/** Follows RFC 6068: spaces are `%20`, never `+`, and line breaks are CRLF. */
export function buildMailUrl(emails: readonly string[], text?: DraftText): string {
  const recipients = emails.map((email) => encodeText(email).replace('%40', '@')).join(',')
  if (!text) return `mailto:${recipients}`
  const subject = encodeText(text.subject.replace(/\s+/g, ' ').trim())
  const body = encodeText(text.body.replace(/\r?\n/g, '\r\n'))
  return `mailto:${recipients}?subject=${subject}&body=${body}`
}

/**
 * `phones` are in E.164. Messages on iOS departs from RFC 5724: it expects `&` before the body, and
 * takes several recipients only as `addresses`.
 */
export function buildSmsUrl(
  phones: readonly string[],
  body: string,
  platform: PlatformOSType,
): string {
  const recipients = phones.join(',')
  if (platform !== 'ios') return `sms:${recipients}?body=${encodeText(body)}`
  const prefix = phones.length > 1 ? 'sms://open?addresses=' : 'sms:'
  return `${prefix}${recipients}&body=${encodeText(body)}`
}

/** Without `phone`, WhatsApp asks which chat the text is for. */
export function buildWhatsAppUrl(phone: string | null, body: string): string {
  return `https://wa.me/${phone?.replace(/\D/g, '') ?? ''}?text=${encodeText(body)}`
}

/** The contact's profile, or else a search for their name. */
export function buildLinkedInUrl({
  name,
  profileUrl,
}: Pick<Contact, 'name' | 'profileUrl'>): string {
  return (
    parseProfileUrl(profileUrl ?? '') ??
    `https://www.linkedin.com/search/results/people/?keywords=${encodeText(name)}`
  )
}
