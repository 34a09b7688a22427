import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'

import {
  CONTACT_LIST_TABLES,
  type ContactCriteria,
  type ContactSummary,
  DEFAULT_CRITERIA,
  listContacts,
} from '@/services/contacts/listContacts'

import { useLocalQuery } from './useLocalQuery'

/** The first `limit` matching contacts. The previous result stays until the next one is read. */
export function useContactSearch(
  partialCriteria: Partial<ContactCriteria>,
  limit: number,
): UseQueryResult<ContactSummary[]> {
  const criteria = { ...DEFAULT_CRITERIA, ...partialCriteria }
  return useLocalQuery({
    queryKey: ['contactSearch', criteria, limit],
    tables: CONTACT_LIST_TABLES,
    read: (database) => listContacts(database, criteria, limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}
