import { eq } from 'drizzle-orm'

import { useLocalQuery } from '@/hooks/useLocalQuery'
import { duplicatePairs } from '@/services/database/tables'

/** The number of pairs that wait for a decision in the duplicate review. */
export function useDuplicatePairCount(): number {
  const { data } = useLocalQuery({
    queryKey: ['duplicatePairCount'],
    tables: ['duplicatePairs'],
    read: (database) => database.$count(duplicatePairs, eq(duplicatePairs.isDismissed, false)),
  })
  return data ?? 0
}
