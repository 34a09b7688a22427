import { useEffect, useRef, useState } from 'react'

import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import {
  type BriefcaseItem,
  downloadBriefcaseFile,
  getOutgoingFile,
} from '@/services/briefcase/briefcaseFiles'
import type { ShareOutcome } from '@/services/device/files/fileService'

export type BriefcaseTransfers = {
  /** From 0 to 1 for each file id that is downloading. */
  downloadProgress: Record<string, number | undefined>
  /** Resolves to false if the download was cancelled or was already running. */
  downloadItem: (item: BriefcaseItem) => Promise<boolean>
  cancelDownload: (item: BriefcaseItem) => void
  /** Downloads the file unless it is cached, then opens the share sheet. */
  shareItem: (item: BriefcaseItem) => Promise<ShareOutcome>
}

/** Unmounting cancels the downloads, so that no share sheet opens over another screen. */
export function useBriefcaseTransfers(): BriefcaseTransfers {
  const account = useAccount()
  const { files } = useServices()
  const [downloadProgress, setDownloadProgress] = useState<BriefcaseTransfers['downloadProgress']>(
    {},
  )
  const [controllers] = useState(() => new Map<string, AbortController>())
  const isShareSheetOpen = useRef(false)

  useEffect(() => () => controllers.forEach((controller) => controller.abort()), [controllers])

  async function downloadItem({ id }: BriefcaseItem): Promise<boolean> {
    if (controllers.has(id)) return false
    const controller = new AbortController()
    const onProgress = (progress: number | undefined) =>
      setDownloadProgress((current) => ({ ...current, [id]: progress }))
    controllers.set(id, controller)
    onProgress(0)
    try {
      await downloadBriefcaseFile(account, id, { signal: controller.signal, onProgress })
      return !controller.signal.aborted
    } catch (error) {
      if (controller.signal.aborted) return false
      throw error
    } finally {
      controllers.delete(id)
      onProgress(undefined)
    }
  }

  async function shareItem(item: BriefcaseItem): Promise<ShareOutcome> {
    const isCached = (await account.blobs.has(item.id)) || (await downloadItem(item))
    if (!isCached || isShareSheetOpen.current) return 'cancelled'
    isShareSheetOpen.current = true
    try {
      return await files.shareFile(await getOutgoingFile(account, item))
    } finally {
      isShareSheetOpen.current = false
    }
  }

  return {
    downloadProgress,
    downloadItem,
    cancelDownload: ({ id }) => controllers.get(id)?.abort(),
    shareItem,
  }
}
