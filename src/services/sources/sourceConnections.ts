import type { LocalQuery } from '@/services/database/localQuery'
import { sourceConnections } from '@/services/database/tables'
import type { SourceConnection } from '@/types/sources'

export function buildSourceConnectionsQuery(): LocalQuery<SourceConnection[]> {
  return {
    queryKey: ['sourceConnections'],
    tables: ['sourceConnections'],
    read: (database) => database.select().from(sourceConnections),
  }
}
