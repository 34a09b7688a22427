import type { UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildSourceConnectionsQuery } from '@/services/sources/sourceConnections'
import type { SourceConnection } from '@/types/sources'

export function useSourceConnections(): UseQueryResult<SourceConnection[]> {
  return useLocalQuery(buildSourceConnectionsQuery())
}
