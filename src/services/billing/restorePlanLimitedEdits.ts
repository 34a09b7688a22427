import { PLAN_LIMIT_ERROR_CODE } from '@/services/api/planLimit'
import type { Account } from '@/services/session/openAccount'
import { listUnsentChanges, restoreFailedEdits } from '@/services/sync/unsentChanges'

/** Queues again the edits that a free limit rejected, such as the contact that led to an upgrade. */
export async function restorePlanLimitedEdits(account: Account): Promise<void> {
  const { failedEdits } = await listUnsentChanges(account.database)
  const failures = failedEdits.filter(({ edit }) => edit.error?.code === PLAN_LIMIT_ERROR_CODE)
  if (failures.length > 0) await restoreFailedEdits(account, failures)
}
