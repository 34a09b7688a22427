import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Info from 'lucide-react-native/icons/info'
import { useState } from 'react'

import { OptionSheet } from '@/components/imports/OptionSheet'
import { Button } from '@/components/shared/buttons/Button'
import { Chip } from '@/components/shared/buttons/Chip'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { Notice } from '@/components/shared/feedback/Notice'
import { FIELD_LABELS } from '@/constants/importFields'
import { hasIdentifyingColumn, hasNameColumn } from '@/services/sources/columnMapping'
import type { ColumnPreview, ContactField } from '@/types/generated'
import { formatCount } from '@/utils/text'

// A table can have 2,000 columns, and the list is not virtualised.
const COLUMN_PAGE_SIZE = 50

const FIELD_OPTIONS = [null, ...(Object.keys(FIELD_LABELS) as ContactField[])].map((field) => ({
  value: field,
  label: getFieldLabel(field),
}))

function getFieldLabel(field: ContactField | null): string {
  return field ? FIELD_LABELS[field] : 'Leave out'
}

function getColumnName({ header, index }: ColumnPreview): string {
  return header || `Column ${index + 1}`
}

function formatSamples(column: ColumnPreview): string {
  return column.sampleValues.join(' · ') || 'Empty'
}

function formatShowLabel(hiddenCount: number): string {
  const pageText = hiddenCount > COLUMN_PAGE_SIZE ? `${COLUMN_PAGE_SIZE} of ` : ''
  return `Show ${pageText}${formatCount(hiddenCount, 'column')} left out`
}

type ColumnMappingListProps = {
  columns: ColumnPreview[]
  onAssign: (columnIndex: number, field: ContactField | null) => void
}

export function ColumnMappingList({ columns, onAssign }: ColumnMappingListProps) {
  // Exports have up to hundreds of columns, so those that were not recognised start collapsed.
  const [suggestedIndexes] = useState(() =>
    columns.filter(({ field }) => field).map(({ index }) => index),
  )
  const [isNameUnrecognized] = useState(!hasNameColumn(columns))
  const [shownOtherCount, setShownOtherCount] = useState(isNameUnrecognized ? COLUMN_PAGE_SIZE : 0)
  const [editedColumn, setEditedColumn] = useState<ColumnPreview>()
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  const filledColumns = columns.filter((column) => column.sampleValues.length > 0)
  const suggestedColumns = filledColumns.filter(({ index }) => suggestedIndexes.includes(index))
  const otherColumns = filledColumns.filter(({ index }) => !suggestedIndexes.includes(index))
  const shownOtherColumns = otherColumns.slice(0, shownOtherCount)
  const hiddenCount = otherColumns.length - shownOtherColumns.length
  const visibleColumns = isNameUnrecognized
    ? [...shownOtherColumns, ...suggestedColumns]
    : [...suggestedColumns, ...shownOtherColumns]

  function openSheet(column: ColumnPreview) {
    setEditedColumn(column)
    setIsSheetVisible(true)
  }

  return (
    <Section label="Columns">
      {hasIdentifyingColumn(columns) && !hasNameColumn(columns) && (
        <Notice
          icon={Info}
          color="tierWarm"
          text="Which column has the names? Without one, people are listed by company, email or phone."
        />
      )}
      <RowGroup>
        {visibleColumns.map((column) => (
          <ListRow
            key={column.index}
            title={getColumnName(column)}
            subtitle={formatSamples(column)}
            numberOfLines={1}
            actions={
              <Chip
                label={getFieldLabel(column.field)}
                accessibilityLabel={`${getColumnName(column)}: ${getFieldLabel(column.field)}`}
                icon={column.field ? Check : undefined}
                iconColor="success"
                trailingIcon={ChevronDown}
                onPress={() => openSheet(column)}
              />
            }
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Button
          label={formatShowLabel(hiddenCount)}
          variant="text"
          onPress={() => setShownOtherCount(shownOtherCount + COLUMN_PAGE_SIZE)}
        />
      )}
      {editedColumn && (
        <OptionSheet
          isVisible={isSheetVisible}
          title={getColumnName(editedColumn)}
          subtitle={formatSamples(editedColumn)}
          options={FIELD_OPTIONS}
          selectedValue={editedColumn.field}
          onSelect={(field) => onAssign(editedColumn.index, field)}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Section>
  )
}
