import { useMutation } from '@tanstack/react-query'

import { Button } from '@/components/shared/buttons/Button'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { dismissSignals, listSignalIds, type SignalFilters } from '@/services/signals/signals'
import { formatCount, formatNumber } from '@/utils/text'

type SignalSelectionBarProps = {
  selectedIds: ReadonlySet<string>
  filters: SignalFilters
  /** Null leaves selection mode. */
  onChange: (ids: ReadonlySet<string> | null) => void
}

export function SignalSelectionBar({ selectedIds, filters, onChange }: SignalSelectionBarProps) {
  const account = useAccount()
  const { showUndo, showError } = useSnackbar()
  const dismissal = useMutation({
    mutationFn: (signalIds: string[]) => dismissSignals(account, signalIds),
    onError: showError,
    onSuccess({ undo }, signalIds) {
      showUndo(`${formatCount(signalIds.length, 'signal')} dismissed`, undo)
      onChange(null)
    },
  })

  function selectAll() {
    listSignalIds(account.database, filters).then((ids) => onChange(new Set(ids)), showError)
  }

  return (
    <>
      <StackHeader
        title={`${formatNumber(selectedIds.size)} selected`}
        isDismissible
        onBack={() => onChange(null)}
        actions={<Button label="Select all" variant="text" onPress={selectAll} />}
      />
      <Button
        label={
          selectedIds.size > 0 ? `Dismiss ${formatCount(selectedIds.size, 'signal')}` : 'Dismiss'
        }
        size="large"
        isDisabled={selectedIds.size === 0}
        isLoading={dismissal.isPending}
        onPress={() => dismissal.mutate([...selectedIds])}
      />
    </>
  )
}
