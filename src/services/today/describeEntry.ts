import type { ShortlistEntry } from '@/services/today/readShortlist'
import type { Contact } from '@/types/contacts'
import { formatCadence } from '@/utils/contacts/cadence'
import {
  formatDueLabel,
  isContactDue,
  isLongOverdue,
  NEVER_TOUCHED_LABEL,
} from '@/utils/contacts/dueLabels'
import { formatLastTouch, listEvidenceLabels } from '@/utils/contacts/evidenceLabels'
import { joinPresent } from '@/utils/text'
import { formatMonth } from '@/utils/time/dates'

export type EntryDescription = {
  /** The short text of the card's pill. */
  status: string
  /** Why the contact is on the list, and the evidence of the relationship. */
  explanation: string
}

/** False once the signal that listed the contact is dismissed. */
function hasNews({ item, signal }: ShortlistEntry): boolean {
  return item.reason === 'signal' && signal !== null
}

function isUntouchedKeyPerson(contact: Contact): boolean {
  return contact.lastTouchAt === null && contact.tier !== 'other'
}

/** True if the entry only fills the list, ahead of its contact's due date. */
export function isListedEarly(entry: ShortlistEntry, today: string): boolean {
  const { contact, followUp } = entry
  if (isContactDue(contact, today) || followUp || hasNews(entry)) return false
  return !contact.isCadenceDeferred && !isUntouchedKeyPerson(contact)
}

function formatStatus(entry: ShortlistEntry, today: string): string {
  const { contact, followUp } = entry
  if (isContactDue(contact, today) || isListedEarly(entry, today)) {
    return formatDueLabel(contact, today)
  }
  if (followUp) return 'Follow-up due'
  if (hasNews(entry)) return 'Has news'
  return contact.isCadenceDeferred ? 'Worth a hello' : NEVER_TOUCHED_LABEL
}

/** Null if the card's pill or signal already gives the cause. */
function formatCause(entry: ShortlistEntry, today: string): string | null {
  const { contact, followUp } = entry
  if (followUp) return `Follow-up: ${followUp.text}`
  if (hasNews(entry) || contact.isCadenceDeferred) return null
  if (isUntouchedKeyPerson(contact)) return 'One of your key people'
  return isContactDue(contact, today) ? `Check in ${formatCadence(contact)}` : 'Next in line'
}

function formatHistory(contact: Contact, today: string, timezone: string): string | null {
  if (contact.lastTouchAt === null) {
    return contact.connectedOn && `Connected ${formatMonth(contact.connectedOn)}`
  }
  return isLongOverdue(contact, today)
    ? null
    : formatLastTouch(contact.lastTouchAt, today, timezone)
}

/** Says why this contact is listed today. */
export function describeEntry(
  entry: ShortlistEntry,
  today: string,
  timezone: string,
): EntryDescription {
  const { contact } = entry
  const [strongestEvidence] = listEvidenceLabels(contact)
  const parts = [
    formatCause(entry, today),
    strongestEvidence,
    formatHistory(contact, today, timezone),
  ]
  return {
    status: formatStatus(entry, today),
    explanation: joinPresent(parts, ' · ') || 'From the people you imported',
  }
}
