import type { ReactNode } from 'react'

import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { UnsentChangesNotice } from '@/components/shared/feedback/UnsentChangesNotice'
import { useAccount } from '@/hooks/session/useAccount'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'

export type RecordQuery = { isPending: boolean; error: Error | null; refetch: () => unknown }

type MissingRecordStateProps = {
  query: RecordQuery
  skeleton?: ReactNode
  /** Shown once it is certain that the account has no such record. */
  children: ReactNode
}

/** Says why `query` has no record: it is loading, it failed, or the record does not exist. */
export function MissingRecordState({ query, skeleton, children }: MissingRecordStateProps) {
  const { sync } = useAccount()
  const { hasCompletedFirstSync, error: syncError } = useSyncStatus()

  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />
  if (!hasCompletedFirstSync && syncError) {
    return <ErrorState error={syncError} onRetry={sync.requestSync} />
  }
  if (query.isPending || !hasCompletedFirstSync) return skeleton ?? <SkeletonRows rowCount={4} />
  return (
    <>
      <UnsentChangesNotice />
      {children}
    </>
  )
}
