import { useLocalQuery } from '@/hooks/useLocalQuery'
import { countOpenPairs } from '@/services/duplicates/duplicatePairs'

/** The number of pairs that wait for a decision in the duplicate review. */
export function useDuplicatePairCount(): number {
  const { data } = useLocalQuery({
    queryKey: ['duplicatePairCount'],
    tables: ['duplicatePairs'],
    read: countOpenPairs,
  })
  return data ?? 0
}
