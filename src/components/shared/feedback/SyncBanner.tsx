import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'

import { Button } from '@/components/shared/buttons/Button'
import { FirstSyncNotice } from '@/components/shared/feedback/FirstSyncNotice'
import { Notice } from '@/components/shared/feedback/Notice'
import { UnsentChangesNotice } from '@/components/shared/feedback/UnsentChangesNotice'
import { useAccount } from '@/hooks/session/useAccount'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { formatCount } from '@/utils/text'

/** Says that the app is offline, that sync fails or is under way, or that changes need a decision. */
export function SyncBanner() {
  const { sync } = useAccount()
  const isOffline = useSyncStatus((status) => status.isOffline)
  const pendingCount = useSyncStatus((status) => (status.isOffline ? status.pendingCount : 0))
  const progress = useSyncStatus((status) => status.firstSyncProgress)
  // Before the first page, each screen shows the error in place of its content.
  const hasSyncError = useSyncStatus(
    (status) => (status.hasCompletedFirstSync || progress !== null) && status.error !== null,
  )

  if (isOffline) {
    const changes = pendingCount > 0 ? formatCount(pendingCount, 'change') : 'Changes'
    const detail = progress
      ? "The rest of your contacts and notes will load when you're back online."
      : `${changes} will sync later.`
    return <Notice icon={CloudOff} color="tierWarm" text={`You're offline. ${detail}`} />
  }
  if (hasSyncError) {
    return (
      <Notice
        icon={CircleAlert}
        color="error"
        text={
          progress
            ? "Can't load the rest of your contacts and notes."
            : "Can't sync, so this may be out of date."
        }
        action={<Button label="Sync now" variant="text" onPress={sync.requestSync} />}
      />
    )
  }
  return progress ? <FirstSyncNotice progress={progress} /> : <UnsentChangesNotice />
}
