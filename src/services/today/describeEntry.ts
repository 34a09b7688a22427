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

function formatStatus({ item, contact, followUp }: ShortlistEntry, today: string): string {
  if (isContactDue(contact, today)) return formatDueLabel(contact, today)
  if (followUp) return 'Follow-up due'
  if (item.reason === 'signal') return 'Has news'
  if (contact.isCadenceDeferred) return 'Worth a hello'
  const isUntouchedPick = contact.lastTouchAt === null && contact.tier !== 'other'
  return isUntouchedPick ? NEVER_TOUCHED_LABEL : formatDueLabel(contact, today)
}

/** Null if the card's pill or signal already gives the cause. */
function formatCause({ item, contact, followUp }: ShortlistEntry, today: string): string | null {
  if (followUp) return `Follow-up: ${followUp.text}`
  if (item.reason === 'signal' || contact.isCadenceDeferred) return null
  if (contact.lastTouchAt === null && contact.tier !== 'other') return 'One of your key people'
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
