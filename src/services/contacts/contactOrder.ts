import { desc, type SQL, sql } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import { contacts } from '@/services/database/tables'

export const SORT_LABELS = {
  name: 'Name',
  company: 'Company',
  title: 'Title',
  location: 'Location',
  tier: 'Tier',
  lastTouch: 'Last touch',
  dueDate: 'Next due',
}

export type SortKey = keyof typeof SORT_LABELS
export type ContactOrder = { sortKey: SortKey; isDescending: boolean }

/** Each leads an index that continues with `sortName` and `id`. */
const NULLABLE_SORT_COLUMNS = {
  company: contacts.sortCompany,
  title: contacts.sortTitle,
  location: contacts.sortLocation,
  tier: contacts.sortTier,
  lastTouch: contacts.lastTouchAt,
}

/** In both directions, empty values and deferred cadences come last, and ties are sorted by name. */
export function buildOrderTerms({ sortKey, isDescending }: ContactOrder): (SQL | SQLiteColumn)[] {
  const applyDirection = (column: SQLiteColumn) => (isDescending ? desc(column) : column)
  const nameColumns = [contacts.sortName, contacts.id]
  if (sortKey === 'name') return nameColumns.map(applyDirection)
  if (sortKey === 'dueDate') {
    return [contacts.isCadenceDeferred, applyDirection(contacts.nextDueAt), ...nameColumns]
  }
  return [sql`${applyDirection(NULLABLE_SORT_COLUMNS[sortKey])} NULLS LAST`, ...nameColumns]
}

/** Reverses the current order, or starts another. Last touch starts with the most recent. */
export function toggleOrder(order: ContactOrder, sortKey: SortKey): ContactOrder {
  const isDescending = sortKey === order.sortKey ? !order.isDescending : sortKey === 'lastTouch'
  return { sortKey, isDescending }
}
