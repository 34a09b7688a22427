import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildOpenPairCountQuery } from '@/services/duplicates/duplicatePairs'

/** The number of pairs that wait for a decision in the duplicate review. */
export function useDuplicatePairCount(): number {
  const { data } = useLocalQuery(buildOpenPairCountQuery())
  return data ?? 0
}
