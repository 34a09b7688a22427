import { eq } from 'drizzle-orm'

import {
  CONTACT_FIELD_NAMES,
  CONTACT_FIELDS,
  type ContactFieldName,
  formatFieldValue,
  listFieldValues,
} from '@/services/contacts/contactFields'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { touches } from '@/services/database/tables'
import { readRecord } from '@/services/sync/recordRows'
import type { Contact } from '@/types/contacts'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatCount } from '@/utils/text'

export type ComparedContact = Contact & { touchCount: number }
export type ComparedContacts = [ComparedContact, ComparedContact]

export type ComparisonRow = {
  label: string
  /** One for each contact. `text` is empty if the contact has no value. */
  cells: { text: string; isDropped: boolean }[]
}

async function readComparedContact(database: Queries, id: string): Promise<ComparedContact | null> {
  const contact = await readRecord(database, 'contacts', id)
  const touchCount = await database.$count(touches, eq(touches.contactId, id))
  return contact && { ...contact, touchCount }
}

/** As in the server's bulk merge: what the user typed, then the network's job, which stays current. */
function getTargetRank({ sources }: Contact): number {
  if (sources.length === 0) return 0
  return sources.includes('network') ? 1 : 2
}

/** Returns null if either contact is gone. The suggested merge target comes first. */
export async function readComparison(
  database: Queries,
  contactIds: readonly [string, string],
): Promise<ComparedContacts | null> {
  const first = await readComparedContact(database, contactIds[0])
  const second = await readComparedContact(database, contactIds[1])
  if (!first || !second) return null
  const difference =
    getTargetRank(first) - getTargetRank(second) || second.touchCount - first.touchCount
  return difference > 0 ? [second, first] : [first, second]
}

export function buildComparisonQuery(
  contactIds: readonly [string, string],
): LocalQuery<ComparedContacts | null> {
  return {
    queryKey: ['contactComparison', contactIds],
    tables: ['contacts', 'touches'],
    read: (database) => readComparison(database, contactIds),
  }
}

/** A merge keeps every email and phone, and joins paragraphs. Of any other field it keeps one. */
function isDroppedValue(name: ContactFieldName, contact: Contact, target: Contact): boolean {
  const { alternatesName, type } = CONTACT_FIELDS[name]
  if (alternatesName || type === 'paragraph') return false
  return Boolean(contact[name] && target[name] && contact[name] !== target[name])
}

/** Lists what either contact has, apart from the name. */
export function listComparisonRows(
  contacts: ComparedContacts,
  target: Contact,
  phoneRegion: string,
): ComparisonRow[] {
  const fieldRows = CONTACT_FIELD_NAMES.filter((name) => name !== 'name').map((name) => ({
    label: CONTACT_FIELDS[name].label,
    cells: contacts.map((contact) => ({
      text: listFieldValues(contact, name)
        .map((value) => formatFieldValue(name, value, phoneRegion))
        .join('\n'),
      isDropped: isDroppedValue(name, contact, target),
    })),
  }))
  const buildRow = (label: string, getText: (contact: ComparedContact) => string) => ({
    label,
    cells: contacts.map((contact) => ({ text: getText(contact), isDropped: false })),
  })
  return [
    ...fieldRows,
    buildRow('Tier', ({ tier }) => TIER_LABELS[tier]),
    buildRow('History', ({ touchCount }) =>
      touchCount > 0 ? formatCount(touchCount, 'touch', 'touches') : '',
    ),
  ].filter(({ cells }) => cells.some(({ text }) => text))
}
