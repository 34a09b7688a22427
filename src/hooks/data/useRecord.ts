import type { UseQueryResult } from '@tanstack/react-query'

import { buildRecordQuery } from '@/services/sync/recordRows'
import type { CollectionName, RecordOf } from '@/types/records'

import { useLocalQuery } from './useLocalQuery'

/** Reads one record. `data` is null if it is deleted or not synced yet, or if there is no id. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): UseQueryResult<RecordOf<Name> | null> {
  return useLocalQuery(buildRecordQuery(collection, id))
}
