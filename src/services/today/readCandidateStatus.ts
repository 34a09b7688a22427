import { eq } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, sourceConnections } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'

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

/** Pulls before it answers no, because an import reaches the device after it ends on the server. */
export async function hasContactsOrImport({ database, sync }: Account): Promise<boolean> {
  async function checkDevice(): Promise<boolean> {
    const { contactCount, isImporting } = await readCandidateStatus(database)
    return isImporting || contactCount > 0
  }

  if (await checkDevice()) return true
  // Offline, the device's records decide.
  await sync.synchronize().catch(() => undefined)
  return checkDevice()
}
