import { SyncBanner } from '@/components/shared/feedback/SyncBanner'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'

/** For a screen without the sync banner: says that its lists hold only part of the account. */
export function InterruptedSyncNotice() {
  const { isDesktop } = useBreakpoint()
  const isInterrupted = useSyncStatus(
    (status) => status.firstSyncProgress !== null && status.error !== null,
  )
  // The desktop's sidebar always has the banner.
  return isInterrupted && !isDesktop ? <SyncBanner /> : null
}
