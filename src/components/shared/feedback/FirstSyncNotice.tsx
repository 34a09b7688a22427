import CloudDownload from 'lucide-react-native/icons/cloud-download'

import { Notice } from '@/components/shared/feedback/Notice'
import { ProgressBar } from '@/components/shared/feedback/ProgressBar'
import { useAnnouncement } from '@/hooks/shared/useAnnouncement'
import type { FirstSyncProgress } from '@/stores/syncStatusStore'

const TITLE = 'Syncing your contacts and notes'
/** The total is counted at the start, and the search indexes are built after the last record. */
const MAX_FRACTION = 0.99

export function FirstSyncNotice({ progress }: { progress: FirstSyncProgress }) {
  const { storedCount, totalCount } = progress
  useAnnouncement(TITLE)
  return (
    <Notice
      icon={CloudDownload}
      color="primary"
      text={`${TITLE}…`}
      footer={
        totalCount !== null && (
          <ProgressBar label={TITLE} progress={Math.min(storedCount / totalCount, MAX_FRACTION)} />
        )
      }
    />
  )
}
