import type { ContactFilter } from '@/services/contacts/listContacts'
import { formatCount } from '@/utils/text'

/** "1,284 people", "3 matches" or "12 archived". */
export function formatResultCount(count: number, filter: ContactFilter): string {
  if (filter.searchText.trim()) return formatCount(count, 'match', 'matches')
  if (filter.isArchived) return formatCount(count, 'archived', 'archived')
  return formatCount(count, 'person', 'people')
}
