import { sql } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { edits, uploads } from '@/services/database/syncTables'
import type { SyncStatus } from '@/stores/syncStatusStore'

export async function countUnsentChanges(
  queries: Queries,
): Promise<Pick<SyncStatus, 'pendingCount' | 'failedCount'>> {
  const [counts] = await queries.values<[number, number]>(sql`
    SELECT count(*) FILTER (WHERE status = 'pending'),
           count(*) FILTER (WHERE status IN ('rejected', 'superseded'))
    FROM (SELECT status FROM ${edits} WHERE status IN ('pending', 'rejected', 'superseded')
          UNION ALL SELECT status FROM ${uploads})`)
  return { pendingCount: counts?.[0] ?? 0, failedCount: counts?.[1] ?? 0 }
}
