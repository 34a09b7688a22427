import { z } from 'zod'

import { MAX_LENGTHS } from '@/constants/fieldLimits'
import type { LocalQuery } from '@/services/database/localQuery'
import { savedFilters } from '@/services/database/tables'
import { createTextSchema } from '@/services/forms/createTextSchema'
import { sortByName } from '@/services/search/searchText'
import type { Account } from '@/services/session/openAccount'
import { pickChangedFields, updateChangedFields } from '@/services/sync/changedFields'
import { createRecord, deleteRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { SavedFilter } from '@/types/contacts'

import type { ContactFilter } from './listContacts'

export const MAX_SAVED_FILTER_COUNT = 50

/** The fields that a saved filter stores. Equal filters give equal values. */
export function pickFilterFields(filter: ContactFilter) {
  return {
    // Search ignores the text past this length too.
    searchText: filter.searchText.slice(0, MAX_LENGTHS.searchText).trim(),
    tiers: [...filter.tiers].sort(),
    tagIds: [...filter.tagIds].sort(),
    locationKeys: [...filter.locationKeys].sort(),
    sources: [...filter.sources].sort(),
    isArchived: filter.isArchived === true,
  }
}

export function areFiltersEqual(first: ContactFilter, second: ContactFilter): boolean {
  const changedFields = pickChangedFields(pickFilterFields(first), pickFilterFields(second))
  return Object.keys(changedFields).length === 0
}

export function createSavedFilterFormSchema(otherFilters: readonly SavedFilter[]) {
  const usedNames = new Set(otherFilters.map(({ name }) => name.toLowerCase()))
  return z.object({
    name: createTextSchema(MAX_LENGTHS.savedFilterName)
      .min(1, 'Enter a name')
      .refine(
        (name) => !usedNames.has(name.toLowerCase()),
        'You already have a filter with this name',
      ),
  })
}

export function buildSavedFiltersQuery(): LocalQuery<SavedFilter[]> {
  return {
    queryKey: ['savedFilters'],
    tables: ['savedFilters'],
    read: async (database) => sortByName(await database.select().from(savedFilters)),
  }
}

/** Returns the id of the new record. */
export async function createSavedFilter(
  account: Account,
  name: string,
  filter: ContactFilter,
): Promise<string> {
  const id = account.createId()
  const fields = { name, ...pickFilterFields(filter) }
  await account.records.write([createRecord('savedFilters', id, fields)])
  return id
}

export function updateSavedFilter(
  account: Account,
  savedFilter: SavedFilter,
  fields: Partial<ReturnType<typeof pickFilterFields> & Pick<SavedFilter, 'name'>>,
): Promise<WriteResult> {
  return account.records.write(updateChangedFields('savedFilters', savedFilter, fields))
}

export async function deleteSavedFilter(account: Account, savedFilterId: string): Promise<void> {
  await account.records.write([deleteRecord('savedFilters', savedFilterId)])
}
