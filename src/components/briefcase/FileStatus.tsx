import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { ProgressBar } from '@/components/shared/feedback/ProgressBar'
import { type ColorName, spacing } from '@/constants/theme'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import type { BriefcaseItem } from '@/services/briefcase/briefcaseFiles'
import { getErrorMessage } from '@/utils/getErrorMessage'

type Status = { text: string; icon: LucideIcon; color: ColorName }

function getStatus(item: BriefcaseItem, isOffline: boolean): Status | null {
  if (item.uploadStatus === 'rejected') {
    const text = `Not uploaded. ${getErrorMessage(item.uploadError)}`
    return { text, icon: CircleAlert, color: 'error' }
  }
  if (item.uploadStatus === 'pending') {
    const text = isOffline ? 'Uploads when online' : 'Waiting to upload'
    return { text, icon: CloudUpload, color: 'tierWarm' }
  }
  if (item.isCached) return { text: 'Kept offline', icon: CircleCheck, color: 'success' }
  if (isOffline) return { text: 'Available when online', icon: CloudOff, color: 'textSecondary' }
  return null
}

type FileStatusProps = { item: BriefcaseItem; downloadProgress: number | undefined }

/** Where a file's content is: in transfer, on this device, or only on the server. */
export function FileStatus({ item, downloadProgress }: FileStatusProps) {
  const isOffline = useSyncStatus((status) => status.isOffline)
  const uploadProgress = useSyncStatus(({ activeUpload }) =>
    activeUpload?.id === item.id ? activeUpload.progress : undefined,
  )

  const progress = uploadProgress ?? downloadProgress
  if (progress !== undefined) {
    const activity = uploadProgress === undefined ? 'Downloading' : 'Uploading'
    return (
      <View style={styles.progress}>
        <AppText variant="caption">{`${activity} ${Math.round(progress * 100)}%`}</AppText>
        <ProgressBar label={`${activity} ${item.name}`} progress={progress} />
      </View>
    )
  }

  const status = getStatus(item, isOffline)
  if (!status) return null
  return (
    <View style={styles.status}>
      <View style={styles.icon}>
        <Icon icon={status.icon} size={13} color={status.color} />
      </View>
      <AppText variant="caption" color={status.color} style={styles.text}>
        {status.text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, marginTop: 2 },
  status: { flexDirection: 'row', gap: spacing.xs, marginTop: 2 },
  icon: { paddingTop: 1.5 },
  text: { flex: 1 },
})
