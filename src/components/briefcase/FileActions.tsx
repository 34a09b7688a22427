import CloudDownload from 'lucide-react-native/icons/cloud-download'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'

import { formatTypeAndSize } from '@/components/briefcase/fileTypes'
import { RenameFileSheet } from '@/components/briefcase/RenameFileSheet'
import { ActionSheet, type MenuAction } from '@/components/shared/overlays/ActionSheet'
import type { BriefcaseTransfers } from '@/hooks/briefcase/useBriefcaseTransfers'
import { useAccount } from '@/hooks/session/useAccount'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import {
  type BriefcaseItem,
  deleteBriefcaseFile,
  removeBriefcaseDownload,
} from '@/services/briefcase/briefcaseFiles'

type FileActionsProps = {
  item: BriefcaseItem
  transfers: BriefcaseTransfers
  isVisible: boolean
  onClose: () => void
}

export function FileActions({ item, transfers, isVisible, onClose }: FileActionsProps) {
  const account = useAccount()
  const confirm = useConfirm()
  const { showError, showSnackbar } = useSnackbar()
  const [isRenaming, setIsRenaming] = useState(false)

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this file?',
      message: `${item.name} will be removed from your briefcase on every device.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteBriefcaseFile(account, item.id)
    showSnackbar('File deleted')
  }

  function getStorageActions(): MenuAction[] {
    // Until it is uploaded, the copy on this device is the only one.
    if (item.uploadStatus === 'pending') return []
    if (item.uploadStatus === 'rejected') {
      const onPress = () => account.uploads.retry(item.id).catch(showError)
      return [{ label: 'Retry upload', icon: CloudUpload, onPress }]
    }
    if (item.isCached) {
      const onPress = () => removeBriefcaseDownload(account, item.id).catch(showError)
      const description = 'Frees space. It stays in your briefcase.'
      return [{ label: 'Remove from this device', description, icon: CloudOff, onPress }]
    }
    const onPress = () => transfers.downloadItem(item).catch(showError)
    const description = 'Ready to share without a connection.'
    return [{ label: 'Keep offline', description, icon: CloudDownload, onPress }]
  }

  const actions: MenuAction[] = [
    { label: 'Rename', icon: Pencil, onPress: () => setIsRenaming(true) },
    ...getStorageActions(),
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => confirmDeletion().catch(showError),
    },
  ]

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={item.name}
        subtitle={formatTypeAndSize(item)}
        actions={actions}
        onClose={onClose}
      />
      <RenameFileSheet item={item} isVisible={isRenaming} onClose={() => setIsRenaming(false)} />
    </>
  )
}
