import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { readRecord } from '@/services/sync/recordRows'
import type { Contact } from '@/types/contacts'
import type { EditableDraft } from '@/types/drafts'
import type { Signal } from '@/types/signals'

import { readUnsentDraft } from './drafts'

export type DraftSources = {
  contact: Contact
  signal: Signal | null
  unsentDraft: EditableDraft | null
}

async function readDraftSources(
  database: Queries,
  contactId: string,
  signalId: string | undefined,
): Promise<DraftSources | null> {
  const contact = await readRecord(database, 'contacts', contactId)
  if (!contact) return null
  const signal = signalId ? await readRecord(database, 'signals', signalId) : null
  return { contact, signal, unsentDraft: await readUnsentDraft(database, contact, signal) }
}

/** Omits `drafts` from its tables, because the editor's own saves must not reload it. */
export function buildDraftSourcesQuery(
  contactId: string,
  signalId: string | undefined,
): LocalQuery<DraftSources | null> {
  return {
    queryKey: ['draftSources', contactId, signalId],
    tables: ['contacts', 'signals'],
    read: (database) => readDraftSources(database, contactId, signalId),
  }
}
