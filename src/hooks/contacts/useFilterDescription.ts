import type { ContactFilter } from '@/services/contacts/listContacts'
import { joinPresent } from '@/utils/text'

import { useFilterOptions } from './useFilterOptions'

const LIST_FIELDS = ['tiers', 'tagIds', 'locationKeys', 'sources'] as const

/** '"founder" · Top or Warm · Boston'. */
export function useFilterDescription(filter: ContactFilter): string {
  const options = useFilterOptions(filter)
  const searchText = filter.searchText.trim()
  const listTexts = LIST_FIELDS.map((field) => {
    const values: string[] = filter[field]
    const chosenOptions = options[field].filter(({ value }) => values.includes(value))
    return chosenOptions.map(({ label }) => label).join(' or ')
  })
  return joinPresent(
    [searchText && `"${searchText}"`, ...listTexts, filter.isArchived ? 'Archived' : null],
    ' · ',
  )
}
