import { eq } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, sourceConnections } from '@/services/database/tables'

/** What the shortlist can be built from. */
export type CandidateStatus = { contactCount: number; isImporting: boolean }

async function readCandidateStatus(database: Queries): Promise<CandidateStatus> {
  const contactCount = await database.$count(contacts)
  const importCount = await database.$count(
    sourceConnections,
    eq(sourceConnections.status, 'importing'),
  )
  return { contactCount, isImporting: importCount > 0 }
}

export function buildCandidateStatusQuery(): LocalQuery<CandidateStatus> {
  return {
    queryKey: ['candidateStatus'],
    tables: ['contacts', 'sourceConnections'],
    read: readCandidateStatus,
  }
}
