import { z } from 'zod'

import { MAX_CADENCE_DAYS, MAX_LENGTHS, MIN_CADENCE_DAYS } from '@/constants/fieldLimits'
import type { Contact } from '@/types/contacts'
import { parseEmail, parseProfileUrl } from '@/utils/contacts/addresses'
import { formatBirthday, parseBirthday } from '@/utils/contacts/birthdays'
import { TIERS } from '@/utils/contacts/cadence'
import { formatPhoneNumber, normalizePhoneNumber } from '@/utils/contacts/phoneNumbers'

/** The server's limit for a normalized URL, which its API schema does not state. */
const MAX_URL_LENGTH = 500

function parseCadenceDays(text: string): number | null {
  const dayCount = /^\d+$/.test(text) ? Number(text) : 0
  return dayCount >= MIN_CADENCE_DAYS && dayCount <= MAX_CADENCE_DAYS ? dayCount : null
}

function createTextSchema(maxLength = MAX_LENGTHS.contactText) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`)
}

/** Blank text gives null. Other text that `parseValue` refuses gives `message`. */
function createOptionalSchema<Value>(
  parseValue: (text: string) => Value | null,
  message: string,
  maxLength?: number,
) {
  return createTextSchema(maxLength).transform((text, context) => {
    if (text === '') return null
    const value = parseValue(text)
    if (value === null) context.addIssue({ code: 'custom', message })
    return value
  })
}

export function createContactFormSchema(phoneRegion: string) {
  return z.object({
    name: createTextSchema(MAX_LENGTHS.contactName).min(1, 'Enter a name'),
    company: createTextSchema().transform((text) => text || null),
    title: createTextSchema().transform((text) => text || null),
    email: createOptionalSchema(parseEmail, 'Enter an email like maya@example.com'),
    phone: createOptionalSchema(
      (text) => normalizePhoneNumber(text, phoneRegion),
      'Enter the full number. For another country, start with + and its code.',
    ),
    profileUrl: createOptionalSchema(
      parseProfileUrl,
      'Enter a link like linkedin.com/in/maya',
      MAX_URL_LENGTH,
    ),
    birthday: createOptionalSchema(parseBirthday, 'Enter a date like 3 March or 3 March 1985'),
    tier: z.enum(TIERS),
    cadenceDays: createOptionalSchema(
      parseCadenceDays,
      `Choose between ${MIN_CADENCE_DAYS} and ${MAX_CADENCE_DAYS} days`,
    ),
    tagIds: z.array(z.string()),
  })
}

export type ContactFormValues = z.input<ReturnType<typeof createContactFormSchema>>
export type ContactFormOutput = z.output<ReturnType<typeof createContactFormSchema>>

export function buildContactFormValues(
  contact: Contact | null,
  tagIds: string[],
  phoneRegion: string,
): ContactFormValues {
  return {
    name: contact?.name ?? '',
    company: contact?.company ?? '',
    title: contact?.title ?? '',
    email: contact?.email ?? '',
    phone: contact?.phone ? formatPhoneNumber(contact.phone, phoneRegion) : '',
    profileUrl: contact?.profileUrl ?? '',
    birthday: contact?.birthday ? formatBirthday(contact.birthday) : '',
    tier: contact?.tier ?? 'warm',
    cadenceDays: contact?.cadenceDays?.toString() ?? '',
    tagIds,
  }
}
