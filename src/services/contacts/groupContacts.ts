import { countDaysBetween } from '@/utils/time/dates'

import { SORT_LABELS, type SortKey } from './contactOrder'
import type { ContactSummary } from './listContacts'

export type ContactListItem =
  | { kind: 'heading'; key: string; label: string }
  | { kind: 'contact'; key: string; contact: ContactSummary; isFirst: boolean; isLast: boolean }

type Grouping = { sortKey: SortKey; isSearch: boolean }

const DAYS_PER_WEEK = 7

/** Scripts without letter case have too many characters for a heading each. */
function getInitialLabel({ sortName }: ContactSummary): string {
  const [initial = ''] = sortName
  return initial.toUpperCase() === initial ? '#' : initial.toUpperCase()
}

function getDueLabel({ isCadenceDeferred, nextDueAt }: ContactSummary, today: string): string {
  if (isCadenceDeferred) return 'A few at a time'
  if (nextDueAt < today) return 'Overdue'
  if (nextDueAt === today) return 'Due today'
  return countDaysBetween(today, nextDueAt) <= DAYS_PER_WEEK ? 'Next 7 days' : 'Later'
}

function getGroupLabel(contact: ContactSummary, grouping: Grouping, today: string): string {
  if (grouping.sortKey === 'dueDate' && contact.isArchived) return 'Archived'
  if (grouping.sortKey === 'dueDate') return getDueLabel(contact, today)
  if (grouping.sortKey !== 'name') return `By ${SORT_LABELS[grouping.sortKey].toLowerCase()}`
  return grouping.isSearch ? 'Matches' : getInitialLabel(contact)
}

/** Inserts a heading before each run of contacts with the same initial or due period. */
export function groupContacts(
  contacts: readonly ContactSummary[],
  grouping: Grouping,
  today: string,
): ContactListItem[] {
  const labels = contacts.map((contact) => getGroupLabel(contact, grouping, today))
  return contacts.flatMap((contact, index): ContactListItem[] => {
    const label = labels[index] ?? ''
    const isFirst = label !== labels[index - 1]
    const isLast = label !== labels[index + 1]
    const row = { kind: 'contact', key: contact.id, contact, isFirst, isLast } as const
    return isFirst ? [{ kind: 'heading', key: `heading-${contact.id}`, label }, row] : [row]
  })
}
