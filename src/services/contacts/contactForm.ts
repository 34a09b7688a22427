import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'

import {
  getContactFieldMaxLength,
  MAX_CADENCE_DAYS,
  MIN_CADENCE_DAYS,
} from '@/constants/fieldLimits'
import { createTextSchema } from '@/services/forms/createTextSchema'
import type { Contact } from '@/types/contacts'
import { TIERS } from '@/utils/contacts/cadence'

import {
  CONTACT_FIELD_NAMES,
  CONTACT_FIELDS,
  type ContactFieldName,
  formatFieldValue,
  listFieldValues,
} from './contactFields'

function mapFields<Value>(getValue: (name: ContactFieldName) => Value) {
  const entries = CONTACT_FIELD_NAMES.map((name) => [name, getValue(name)])
  return Object.fromEntries(entries) as Record<ContactFieldName, Value>
}

/**
 * Blank text gives null. A value that `contact` already has is kept as it is stored, even if the
 * parser would change or refuse it: an imported value must not block the edit of another field.
 */
function createFieldSchema(name: ContactFieldName, phoneRegion: string, contact: Contact | null) {
  const { parser } = CONTACT_FIELDS[name]
  const storedValues = contact ? listFieldValues(contact, name) : []
  return createTextSchema(getContactFieldMaxLength(name)).transform((text, context) => {
    if (text === '') return null
    const storedValue = storedValues.find(
      (value) => formatFieldValue(name, value, phoneRegion).trim() === text,
    )
    if (storedValue || !parser) return storedValue ?? text
    const value = parser.parse(text, phoneRegion)
    if (value === null) context.addIssue({ code: 'custom', message: parser.message })
    return value
  })
}

const cadenceDaysSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') return null
    const dayCount = /^\d+$/.test(text) ? Number(text) : 0
    if (dayCount < MIN_CADENCE_DAYS || dayCount > MAX_CADENCE_DAYS) {
      const message = `Choose between ${MIN_CADENCE_DAYS} and ${MAX_CADENCE_DAYS} days`
      context.addIssue({ code: 'custom', message })
    }
    return dayCount
  })

/** Drops blanks and repeats, so the first alternate takes the place of a cleared main value. */
function compactValues(mainValue: string | null, alternates: { text: string | null }[]): string[] {
  const values = [mainValue, ...alternates.map(({ text }) => text)]
  return [...new Set(values)].filter((value) => value !== null)
}

export function createContactFormSchema(phoneRegion: string, contact: Contact | null = null) {
  const fieldSchemas = mapFields((name) => createFieldSchema(name, phoneRegion, contact))
  return z
    .object({
      ...fieldSchemas,
      name: createTextSchema(getContactFieldMaxLength('name')).min(1, 'Enter a name'),
      alternateEmails: z.array(z.object({ text: fieldSchemas.email })),
      alternatePhones: z.array(z.object({ text: fieldSchemas.phone })),
      tier: z.enum(TIERS),
      cadenceDays: cadenceDaysSchema,
      tagIds: z.array(z.string()),
    })
    .transform((values) => {
      const [email = null, ...alternateEmails] = compactValues(values.email, values.alternateEmails)
      const [phone = null, ...alternatePhones] = compactValues(values.phone, values.alternatePhones)
      return { ...values, email, alternateEmails, phone, alternatePhones }
    })
}

export type ContactFormValues = z.input<ReturnType<typeof createContactFormSchema>>
export type ContactFormOutput = z.output<ReturnType<typeof createContactFormSchema>>
export type ContactFormState = UseFormReturn<ContactFormValues, unknown, ContactFormOutput>

export function buildContactFormValues(
  contact: Contact | null,
  tagIds: string[],
  phoneRegion: string,
): ContactFormValues {
  const texts = mapFields((name) =>
    (contact ? listFieldValues(contact, name) : []).map((value) =>
      formatFieldValue(name, value, phoneRegion),
    ),
  )
  return {
    ...mapFields((name) => texts[name][0] ?? ''),
    alternateEmails: texts.email.slice(1).map((text) => ({ text })),
    alternatePhones: texts.phone.slice(1).map((text) => ({ text })),
    tier: contact?.tier ?? 'warm',
    cadenceDays: contact?.cadenceDays?.toString() ?? '',
    tagIds,
  }
}
