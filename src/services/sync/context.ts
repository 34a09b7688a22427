import type { Database } from '@/services/database/createDatabase'
import type { PlanLimit } from '@/types/billing'
import type { WarmlistApi } from '@/types/generated'

import type { Clock } from './clock'
import type { Batch } from './queueChanges'

/** What the parts of the sync mechanism share for one account. */
export type SyncContext = {
  api: WarmlistApi
  database: Database
  clock: Clock
  createId: () => string
  reportPlanLimit: (limit: PlanLimit | undefined) => void
}

export function startBatch({ clock, createId }: SyncContext, batchId = createId()): Batch {
  return { batchId, now: clock.now().toISOString(), createId }
}
