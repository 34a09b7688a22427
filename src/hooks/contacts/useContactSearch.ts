import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import {
  ALL_CONTACTS_CRITERIA,
  buildContactListQuery,
  type ContactCriteria,
  type ContactSummary,
} from '@/services/contacts/listContacts'

/** The first `limit` matching contacts. The previous result stays until the next one is read. */
export function useContactSearch(
  partialCriteria: Partial<ContactCriteria>,
  limit: number,
): UseQueryResult<ContactSummary[]> {
  const criteria = { ...ALL_CONTACTS_CRITERIA, ...partialCriteria }
  return useLocalQuery(buildContactListQuery(criteria, limit), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}
