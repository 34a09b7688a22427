import { isOneOf } from '@/services/database/bulk'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts } from '@/services/database/tables'

import { type ContactCriteria, listContactIds, SEARCHED_TABLES } from './listContacts'

export type SelectionStatus = {
  /** The selected ids whose contacts are no longer on the device. */
  missingIds: string[]
  /** The number of selected contacts that do not match the criteria. */
  hiddenCount: number
  isAllArchived: boolean
}

export function buildSelectionStatusQuery(
  contactIds: string[],
  criteria: ContactCriteria,
): LocalQuery<SelectionStatus> {
  return {
    queryKey: ['selectionStatus', contactIds, criteria],
    tables: SEARCHED_TABLES,
    async read(database) {
      const isSelected = isOneOf(contacts.id, contactIds)
      const rows = await database
        .select({ id: contacts.id, isArchived: contacts.isArchived })
        .from(contacts)
        .where(isSelected)
      const storedIds = new Set(rows.map(({ id }) => id))
      const shownIds = new Set(await listContactIds(database, criteria, isSelected))
      return {
        missingIds: contactIds.filter((id) => !storedIds.has(id)),
        hiddenCount: rows.filter(({ id }) => !shownIds.has(id)).length,
        isAllArchived: rows.length > 0 && rows.every(({ isArchived }) => isArchived),
      }
    },
  }
}
