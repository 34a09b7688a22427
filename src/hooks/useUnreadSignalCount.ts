import { countUnreadSignals, SIGNAL_TABLES } from '@/services/signals/signals'

import { useLocalQuery } from './useLocalQuery'

export function useUnreadSignalCount(): number {
  const { data } = useLocalQuery({
    queryKey: ['unreadSignalCount'],
    tables: SIGNAL_TABLES,
    read: countUnreadSignals,
  })
  return data ?? 0
}
