import { SwitchRow } from '@/components/shared/fields/SwitchRow'
import { useSetDeferredCadence } from '@/hooks/imports/useImportActions'
import type { ImportSummary } from '@/types/generated'
import { formatCount } from '@/utils/text'

export function StartCadenceRow({ summary }: { summary: ImportSummary }) {
  const { mutate, isPending, variables } = useSetDeferredCadence(summary.id)
  const isDeferred = isPending ? variables : summary.isCadenceDeferred
  const contactCountText = formatCount(summary.deferredContactCount, 'person', 'people')
  return (
    <SwitchRow
      title="Start their cadence now"
      subtitle={
        isDeferred
          ? `Off: we suggest ${contactCountText} only when Today has room, and nobody is overdue.`
          : `On: ${contactCountText} can fall due together, ahead of your clients.`
      }
      value={!isDeferred}
      isDisabled={isPending}
      onChange={(isStarted) => mutate(!isStarted)}
    />
  )
}
