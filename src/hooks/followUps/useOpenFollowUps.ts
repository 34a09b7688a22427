import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useToday } from '@/hooks/shared/useToday'
import { countDueFollowUps } from '@/services/followUps/dueGroups'
import { buildOpenFollowUpsQuery, type OpenFollowUp } from '@/services/followUps/readOpenFollowUps'

export function useOpenFollowUps(contactIds?: string[]): UseQueryResult<OpenFollowUp[]> {
  return useLocalQuery(buildOpenFollowUpsQuery(contactIds), { placeholderData: keepPreviousData })
}

export function useDueFollowUpCount(): number {
  return countDueFollowUps(useOpenFollowUps().data ?? [], useToday())
}
