import Undo2 from 'lucide-react-native/icons/undo-2'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { useUndoImport } from '@/hooks/imports/useImportActions'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { ImportSummary } from '@/types/generated'
import { formatShortDate, toCalendarDate } from '@/utils/time/dates'

export function UndoImportRow({ summary }: { summary: ImportSummary }) {
  const today = useToday()
  const timezone = useTimezone()
  const { confirmUndo, isPending } = useUndoImport(summary)
  const { undoableUntil } = summary
  return (
    <ListRow
      title={isPending ? 'Undoing…' : 'Undo this import'}
      subtitle={
        undoableUntil &&
        `Possible until ${formatShortDate(toCalendarDate(undoableUntil, timezone), today)}`
      }
      leading={<IconTile icon={Undo2} color="error" />}
      isDisabled={isPending}
      onPress={() => void confirmUndo()}
    />
  )
}
