import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildUnreadSignalCountQuery } from '@/services/signals/signals'

export function useUnreadSignalCount(): number {
  const { data } = useLocalQuery(buildUnreadSignalCountQuery())
  return data ?? 0
}
