import type { PlatformOSType } from 'react-native'

import type { DraftText } from '@/types/drafts'

/** Follows RFC 6068: spaces are `%20`, never `+`, and line breaks are CRLF. */
export function buildMailUrl(email: string | null, text?: DraftText): string {
  const recipient = encodeURIComponent(email ?? '').replace('%40', '@')
  if (!text) return `mailto:${recipient}`
  const subject = encodeURIComponent(text.subject.replace(/\s+/g, ' ').trim())
  const body = encodeURIComponent(text.body.replace(/\r?\n/g, '\r\n'))
  return `mailto:${recipient}?subject=${subject}&body=${body}`
}

/** `phone` is in E.164. Messages on iOS expects `&` before the body, where RFC 5724 has `?`. */
export function buildSmsUrl(phone: string | null, body: string, platform: PlatformOSType): string {
  const separator = platform === 'ios' ? '&' : '?'
  return `sms:${phone ?? ''}${separator}body=${encodeURIComponent(body)}`
}
