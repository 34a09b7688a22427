import type { UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildTagsQuery, type TagWithCount } from '@/services/contacts/tags'

export function useTags(): UseQueryResult<TagWithCount[]> {
  return useLocalQuery(buildTagsQuery())
}
