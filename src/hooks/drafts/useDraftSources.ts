import type { UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import {
  buildDraftSourcesQuery,
  type DraftParams,
  type DraftSources,
} from '@/services/drafts/readDraftSources'

/** What the editor starts from. `data` is null if the contact is not on this device. */
export function useDraftSources(params: DraftParams): UseQueryResult<DraftSources | null> {
  return useLocalQuery(buildDraftSourcesQuery(useAccount(), params), {
    // The editor takes `start` once, so a cached one would lose the latest edits.
    gcTime: 0,
  })
}
