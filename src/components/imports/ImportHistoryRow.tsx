import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { SOURCES } from '@/constants/sources'
import { useUndoImport } from '@/hooks/imports/useImportActions'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { formatImportOutcome } from '@/services/sources/importLabels'
import type { ImportSummary } from '@/types/generated'

export function ImportHistoryRow({ summary }: { summary: ImportSummary }) {
  const navigation = useNavigation()
  const { isCompact } = useBreakpoint()
  const { confirmUndo, isPending } = useUndoImport(summary)
  const { label, icon, color } = SOURCES[summary.kind]
  const canUndo = summary.undoStatus === 'available'
  return (
    <ListRow
      title={label}
      subtitle={formatImportOutcome(summary)}
      subtitleColor={summary.status === 'failed' ? 'error' : undefined}
      leading={!isCompact && <IconTile icon={icon} color={color} />}
      hasChevron={!canUndo}
      onPress={() => navigation.navigate('ImportResult', { importId: summary.id })}
      actions={
        canUndo && (
          <Button
            label="Undo"
            accessibilityLabel={`Undo ${summary.label ?? label}`}
            variant="secondary"
            isLoading={isPending}
            onPress={() => void confirmUndo()}
          />
        )
      }
    >
      {summary.label ? (
        <AppText variant="caption" numberOfLines={2}>
          {summary.label}
        </AppText>
      ) : null}
    </ListRow>
  )
}
