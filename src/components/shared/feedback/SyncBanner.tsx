import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { UnsentChangesNotice } from '@/components/shared/feedback/UnsentChangesNotice'
import { useAccount } from '@/hooks/session/useAccount'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { formatCount } from '@/utils/text'

/** Says that the app is offline, that sync fails, or that changes need the user's decision. */
export function SyncBanner() {
  const { sync } = useAccount()
  const isOffline = useSyncStatus((status) => status.isOffline)
  const pendingCount = useSyncStatus((status) => (status.isOffline ? status.pendingCount : 0))
  // Before the first sync, each screen shows the error in place of its content.
  const hasSyncError = useSyncStatus(
    (status) => status.hasCompletedFirstSync && status.error !== null,
  )

  if (isOffline) {
    const detail =
      pendingCount > 0
        ? `${formatCount(pendingCount, 'change')} will sync later.`
        : 'Changes will sync later.'
    return <Notice icon={CloudOff} color="tierWarm" text={`You're offline. ${detail}`} />
  }
  if (hasSyncError) {
    return (
      <Notice
        icon={CircleAlert}
        color="error"
        text="Can't sync, so this may be out of date."
        action={<Button label="Sync now" variant="text" onPress={sync.requestSync} />}
      />
    )
  }
  return <UnsentChangesNotice />
}
