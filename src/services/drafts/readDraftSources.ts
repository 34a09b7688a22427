import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { readRecord } from '@/services/sync/recordRows'
import type { DraftContext, EditableDraft } from '@/types/drafts'

import { readUnsentDraft } from './drafts'

export type DraftSourceIds = { contactId: string; signalId?: string; followUpId?: string }

export type DraftSources = DraftContext & { unsentDraft: EditableDraft | null }

async function readDraftSources(
  database: Queries,
  { contactId, signalId, followUpId }: DraftSourceIds,
): Promise<DraftSources | null> {
  const contact = await readRecord(database, 'contacts', contactId)
  if (!contact) return null
  const signal = signalId ? await readRecord(database, 'signals', signalId) : null
  const followUp = followUpId ? await readRecord(database, 'followUps', followUpId) : null
  const context = { contact, signal, followUp }
  return { ...context, unsentDraft: await readUnsentDraft(database, context) }
}

/** Omits `drafts` from its tables, because the editor's own saves must not reload it. */
export function buildDraftSourcesQuery(ids: DraftSourceIds): LocalQuery<DraftSources | null> {
  return {
    queryKey: ['draftSources', ids],
    tables: ['contacts', 'signals', 'followUps'],
    read: (database) => readDraftSources(database, ids),
  }
}
