import type { UseQueryResult } from '@tanstack/react-query'

import { readUnsentDraft } from '@/services/drafts/drafts'
import { readRecord } from '@/services/sync/recordRows'

import type { DraftEditorOptions } from './useDraftEditor'
import { useLocalQuery } from './useLocalQuery'

/** What the editor starts from. `data` is null if the contact is not on this device. */
export function useDraftSources(
  contactId: string,
  signalId: string | undefined,
): UseQueryResult<DraftEditorOptions | null> {
  return useLocalQuery({
    queryKey: ['draftSources', contactId, signalId],
    tables: ['contacts', 'signals'],
    // The editor takes `unsentDraft` once, so a cached one would lose the latest edits.
    gcTime: 0,
    async read(database) {
      const contact = await readRecord(database, 'contacts', contactId)
      if (!contact) return null
      const signal = signalId ? await readRecord(database, 'signals', signalId) : null
      return { contact, signal, unsentDraft: await readUnsentDraft(database, contact, signal) }
    },
  })
}
