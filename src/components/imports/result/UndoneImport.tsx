import Undo2 from 'lucide-react-native/icons/undo-2'
import { ActivityIndicator } from 'react-native'

import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { useTheme } from '@/hooks/shared/useTheme'
import { describeUndoResult } from '@/services/sources/importLabels'
import type { ImportSummary } from '@/types/generated'

/** An import whose undo is running or done. */
export function UndoneImport({ summary }: { summary: ImportSummary }) {
  const { colors } = useTheme()
  if (summary.undoStatus === 'done') {
    return (
      <EmptyState
        icon={Undo2}
        color="success"
        title="Import undone"
        message={describeUndoResult(summary)}
      />
    )
  }
  return (
    <EmptyState
      icon={Undo2}
      title="Undoing the import…"
      message="It carries on if you leave this screen."
    >
      <ActivityIndicator accessible accessibilityLabel="Undoing" color={colors.accentText} />
    </EmptyState>
  )
}
