import FileText from 'lucide-react-native/icons/file-text'
import Info from 'lucide-react-native/icons/info'
import { useState } from 'react'

import { ColumnMappingList } from '@/components/imports/ColumnMappingList'
import { ImportButton } from '@/components/imports/ImportButton'
import { WizardStep } from '@/components/imports/WizardStep'
import { IconTile } from '@/components/shared/IconTile'
import { ListRow } from '@/components/shared/ListRow'
import { Notice } from '@/components/shared/Notice'
import { RowGroup } from '@/components/shared/RowGroup'
import { ScreenTitle } from '@/components/shared/ScreenTitle'
import { Section } from '@/components/shared/Section'
import { SegmentedControl } from '@/components/shared/SegmentedControl'
import { DefaultTierSection } from '@/components/sources/DefaultTierSection'
import type { FileGuide } from '@/constants/fileGuides'
import { SOURCES } from '@/constants/sources'
import type { StartImportMutation } from '@/hooks/useStartImport'
import { useUser } from '@/hooks/useUser'
import {
  assignField,
  findAmbiguousDateColumn,
  hasIdentifyingColumn,
  toColumnMapping,
} from '@/services/sources/columnMapping'
import type { FilePreview } from '@/services/sources/previewFile'
import type { DateOrder } from '@/types/generated'
import { formatCount } from '@/utils/text'

const DATE_ORDER_OPTIONS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
] as const

type FileReviewStepProps = {
  guide: FileGuide
  preview: FilePreview
  startImport: StartImportMutation
}

export function FileReviewStep({ guide, preview, startImport }: FileReviewStepProps) {
  const regionalDateOrder = useUser()?.phoneRegion === 'US' ? 'monthFirst' : 'dayFirst'
  const [chosenDateOrder, setChosenDateOrder] = useState<DateOrder>()
  const [columns, setColumns] = useState(preview.columns)

  const isMappable = guide.kind === 'crm_csv'
  const isMappingIncomplete = isMappable && !hasIdentifyingColumn(columns)
  const ambiguousColumn = findAmbiguousDateColumn(columns)
  const dateOrder = chosenDateOrder ?? regionalDateOrder
  const content = {
    ...preview.content,
    // Without a mapping the server applies its own suggestion, which also ranks the columns.
    columnMapping: columns === preview.columns ? undefined : toColumnMapping(columns),
    dateOrder: ambiguousColumn && dateOrder,
  }

  return (
    <WizardStep
      sourceName={guide.name}
      stepNumber={2}
      error={startImport.error}
      footer={
        <>
          {isMappingIncomplete && (
            <Notice icon={Info} color="tierWarm" text="Choose the column with names or emails." />
          )}
          <ImportButton
            startImport={startImport}
            content={content}
            contactCount={preview.rowCount}
            isDisabled={isMappingIncomplete}
          />
        </>
      }
    >
      <ScreenTitle
        title={isMappable ? 'Check the columns' : 'Ready to import'}
        description="Anyone who is already here is merged, not added twice."
      />
      <RowGroup>
        <ListRow
          title={preview.fileName}
          subtitle={formatCount(preview.rowCount, 'contact')}
          numberOfLines={2}
          leading={<IconTile icon={FileText} color={SOURCES[guide.kind].color} />}
        />
      </RowGroup>
      {ambiguousColumn && (
        <Section
          label="How are the dates written?"
          footnote={`${ambiguousColumn.header} has dates like ${ambiguousColumn.sampleValues[0]}.`}
        >
          <SegmentedControl
            label="Date order"
            options={DATE_ORDER_OPTIONS}
            value={dateOrder}
            onChange={setChosenDateOrder}
          />
        </Section>
      )}
      {isMappable && (
        <ColumnMappingList
          columns={columns}
          onAssign={(columnIndex, field) => setColumns(assignField(columns, columnIndex, field))}
        />
      )}
      <DefaultTierSection />
    </WizardStep>
  )
}
