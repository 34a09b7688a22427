import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { useAccount } from '@/hooks/session/useAccount'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { mergePairs } from '@/services/duplicates/merges'
import type { BulkMergeResult } from '@/types/generated'
import { formatCount, formatNumber } from '@/utils/text'

import { OfflineMergeNotice } from './OfflineMergeNotice'

function formatResult({ mergedCount, refusedCount }: BulkMergeResult): string {
  const mergedText = `${formatCount(mergedCount, 'pair')} merged`
  if (refusedCount === 0) return mergedText
  return `${mergedText}. ${formatNumber(refusedCount)} held too much to fit in one contact.`
}

export function BulkMergeButton({ pairIds }: { pairIds: string[] }) {
  const account = useAccount()
  const confirm = useConfirm()
  const { showSnackbar, showError } = useSnackbar()
  const isOffline = useSyncStatus((status) => status.isOffline)
  const [processedCount, setProcessedCount] = useState(0)
  const merge = useMutation({
    mutationFn: (ids: string[]) => mergePairs(account, ids, setProcessedCount),
    onSuccess: (result) => showSnackbar(formatResult(result)),
    onError: showError,
    onSettled: () => setProcessedCount(0),
  })

  async function confirmMerge() {
    const isConfirmed = await confirm({
      title: `Merge ${formatCount(pairIds.length, 'pair')}?`,
      message:
        "Each pair becomes one contact, with every email, phone, note and touch of both. You can't undo a merge.",
      confirmLabel: 'Yes, merge',
    })
    if (isConfirmed) merge.mutate(pairIds)
  }

  function getLabel(): string {
    if (!merge.isPending) {
      return pairIds.length > 0 ? `Merge ${formatNumber(pairIds.length)}` : 'Tick pairs to merge'
    }
    if (processedCount === 0) return 'Merging…'
    return `Merged ${formatNumber(processedCount)} of ${formatNumber(merge.variables.length)}…`
  }

  return (
    <>
      {isOffline && <OfflineMergeNotice />}
      <Button
        label={getLabel()}
        hasArrow
        isLoading={merge.isPending}
        isDisabled={!merge.isPending && (isOffline || pairIds.length === 0)}
        onPress={() => void confirmMerge()}
      />
    </>
  )
}
