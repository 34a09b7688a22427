/** Presents the fields of an edit or an unsaved input in the user's words. */
import { TAG_COLORS } from '@/constants/tagColors'
import { TOUCH_CHANNELS } from '@/constants/touchChannels'
import type { ErrorBody } from '@/services/api/ApiError'
import { CONTACT_FIELDS, type ContactField } from '@/services/contacts/contactFields'
import type { Tier, TouchChannel } from '@/types/contacts'
import type { AnyFields } from '@/types/records'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatShortDate, toCalendarDate } from '@/utils/time/dates'

export type DateContext = { today: string; timezone: string }

type FieldDefinition = {
  label: string
  /** Set for a field that the user types. A `list` has one item on each line. */
  input?: 'line' | 'paragraph' | 'list'
  parser?: ContactField['parser']
  format?: (value: string, dates: DateContext) => string | undefined
}

const formatDate = (date: string, { today }: DateContext): string => formatShortDate(date, today)

const formatInstant = (instant: string, dates: DateContext): string =>
  formatDate(toCalendarDate(instant, dates.timezone), dates)

const contactFields = Object.entries(CONTACT_FIELDS).map(
  ([field, { label, type, parser }]): [string, FieldDefinition] => [
    field,
    { label, input: type === 'paragraph' ? 'paragraph' : 'line', parser },
  ],
)

const FIELDS: Record<string, FieldDefinition> = {
  ...Object.fromEntries(contactFields),
  alternateEmails: { label: 'Other emails', input: 'list', parser: CONTACT_FIELDS.email.parser },
  alternatePhones: { label: 'Other phones', input: 'list', parser: CONTACT_FIELDS.phone.parser },
  displayName: { label: 'Name', input: 'line' },
  note: { label: 'Note', input: 'paragraph' },
  transcript: { label: 'Note', input: 'paragraph' },
  text: { label: 'Text', input: 'paragraph' },
  subject: { label: 'Subject', input: 'line' },
  body: { label: 'Message', input: 'paragraph' },
  voiceSample: { label: 'Tone sample', input: 'paragraph' },
  channel: { label: 'How', format: (channel) => TOUCH_CHANNELS[channel as TouchChannel]?.label },
  at: { label: 'When', format: formatInstant },
  date: { label: 'When', format: formatDate },
  dueDate: { label: 'Due', format: formatDate },
  wonOn: { label: 'When', format: formatDate },
  amount: { label: 'Amount' },
  currency: { label: 'Currency' },
  referredByContactId: { label: 'Referred by', format: () => 'Another contact' },
  pausedUntil: { label: 'Paused until', format: formatDate },
  snoozedUntil: { label: 'Snoozed until', format: formatDate },
  owner: { label: 'Who does it', format: (owner) => (owner === 'user' ? 'You' : 'They do') },
  done: { label: 'Done' },
  completedAt: { label: 'Done on', format: formatInstant },
  isArchived: { label: 'Archived' },
  isTierConfirmed: { label: 'Kept in quick sort' },
  tier: { label: 'Tier', format: (tier) => TIER_LABELS[tier as Tier] },
  cadenceDays: { label: 'Days between touches' },
  color: { label: 'Colour', format: (hex) => TAG_COLORS.find((color) => color.hex === hex)?.name },
  state: { label: 'Marked' },
  shortlistSize: { label: 'Shortlist size' },
  shortlistHour: { label: 'Shortlist hour' },
  timezone: { label: 'Time zone' },
  phoneRegion: { label: 'Phone region' },
}

export type FieldValue = Pick<FieldDefinition, 'label' | 'input' | 'parser'> & {
  field: string
  /** Empty for a cleared field. */
  text: string
}

function formatValue(value: unknown, definition: FieldDefinition, dates: DateContext): string {
  if (value === null || value === '') return ''
  if (typeof value === 'boolean') return value ? 'Yes' : 'No'
  // A record's list holds strings, and a form's list holds objects with a `text`.
  if (Array.isArray(value)) return value.map((item) => item.text ?? item).join('\n')
  return definition.format?.(String(value), dates) ?? String(value)
}

/** Omits the fields that mean nothing to the user, such as ids. */
export function listFieldValues(fields: AnyFields, dates: DateContext): FieldValue[] {
  return Object.entries(FIELDS)
    .filter(([field]) => fields[field] !== undefined)
    .map(([field, definition]) => ({
      field,
      label: definition.label,
      input: definition.input,
      parser: definition.parser,
      text: formatValue(fields[field], definition, dates),
    }))
}

/** The server names an item of a list by its path, such as `alternateEmails.0`. */
export function listRefusedFields(error: ErrorBody | null): string[] {
  return Object.keys(error?.details?.fields ?? {}).map((path) => path.replace(/\..*/, ''))
}
