import Share from 'lucide-react-native/icons/share'
import X from 'lucide-react-native/icons/x'

import { FileStatus } from '@/components/briefcase/FileStatus'
import { formatTypeAndSize, getFileType } from '@/components/briefcase/fileTypes'
import { Button } from '@/components/shared/buttons/Button'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import type { BriefcaseTransfers } from '@/hooks/briefcase/useBriefcaseTransfers'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import type { BriefcaseItem } from '@/services/briefcase/briefcaseFiles'

type FileRowProps = {
  item: BriefcaseItem
  transfers: BriefcaseTransfers
  onShare: () => void
  /** Called for a press on the rest of the row. */
  onPress?: () => void
}

export function FileRow({ item, transfers, onShare, onPress }: FileRowProps) {
  const { icon, color } = getFileType(item)
  return (
    <ListRow
      title={item.name}
      subtitle={formatTypeAndSize(item)}
      numberOfLines={2}
      leading={<IconTile icon={icon} color={color} />}
      onPress={onPress}
      actions={<ShareButton item={item} transfers={transfers} onShare={onShare} />}
    >
      <FileStatus item={item} downloadProgress={transfers.downloadProgress[item.id]} />
    </ListRow>
  )
}

function ShareButton({ item, transfers, onShare }: Omit<FileRowProps, 'onPress'>) {
  const { isCompact } = useBreakpoint()
  const isOffline = useSyncStatus((status) => status.isOffline)
  const label = `Share ${item.name}`
  const isDisabled = isOffline && !item.isCached

  if (transfers.downloadProgress[item.id] !== undefined) {
    const cancelLabel = `Cancel downloading ${item.name}`
    return (
      <IconButton icon={X} label={cancelLabel} onPress={() => transfers.cancelDownload(item)} />
    )
  }
  if (isCompact) {
    return <IconButton icon={Share} label={label} isDisabled={isDisabled} onPress={onShare} />
  }
  return (
    <Button
      label="Share"
      accessibilityLabel={label}
      icon={Share}
      variant="secondary"
      isDisabled={isDisabled}
      onPress={onShare}
    />
  )
}
