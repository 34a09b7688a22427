import type { UseQueryResult } from '@tanstack/react-query'

import { listTags, type TagWithCount } from '@/services/contacts/tags'

import { useLocalQuery } from './useLocalQuery'

export function useTags(): UseQueryResult<TagWithCount[]> {
  return useLocalQuery({ queryKey: ['tags'], tables: ['tags', 'contactTags'], read: listTags })
}
