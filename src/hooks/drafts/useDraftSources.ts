import type { UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import {
  buildDraftSourcesQuery,
  type DraftSourceIds,
  type DraftSources,
} from '@/services/drafts/readDraftSources'

/** What the editor starts from. `data` is null if the contact is not on this device. */
export function useDraftSources(ids: DraftSourceIds): UseQueryResult<DraftSources | null> {
  return useLocalQuery(buildDraftSourcesQuery(ids), {
    // The editor takes `unsentDraft` once, so a cached one would lose the latest edits.
    gcTime: 0,
  })
}
