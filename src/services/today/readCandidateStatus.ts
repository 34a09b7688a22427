import { eq } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, sourceConnections } from '@/services/database/tables'

/** The server tops up a list that has fewer items than this. */
const MIN_SHORTLIST_SIZE = 5

/** What the shortlist can be built from. `contactCount` stops at the minimum size of a list. */
export type CandidateStatus = { contactCount: number; isImporting: boolean }

async function readCandidateStatus(database: Queries): Promise<CandidateStatus> {
  const rows = await database.select({ id: contacts.id }).from(contacts).limit(MIN_SHORTLIST_SIZE)
  const importCount = await database.$count(
    sourceConnections,
    eq(sourceConnections.status, 'importing'),
  )
  return { contactCount: rows.length, isImporting: importCount > 0 }
}

export function buildCandidateStatusQuery(): LocalQuery<CandidateStatus> {
  return {
    queryKey: ['candidateStatus'],
    tables: ['contacts', 'sourceConnections'],
    read: readCandidateStatus,
  }
}
