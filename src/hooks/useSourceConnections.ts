import type { UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/useLocalQuery'
import { sourceConnections } from '@/services/database/tables'
import type { SourceConnection } from '@/types/sources'

export function useSourceConnections(): UseQueryResult<SourceConnection[]> {
  return useLocalQuery({
    queryKey: ['sourceConnections'],
    tables: ['sourceConnections'],
    read: (database) => database.select().from(sourceConnections),
  })
}
