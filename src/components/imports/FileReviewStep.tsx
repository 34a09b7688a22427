import Check from 'lucide-react-native/icons/check'
import FileText from 'lucide-react-native/icons/file-text'
import Info from 'lucide-react-native/icons/info'

import { ColumnMappingList } from '@/components/imports/ColumnMappingList'
import { ImportButton } from '@/components/imports/ImportButton'
import { WizardStep } from '@/components/imports/WizardStep'
import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { Notice } from '@/components/shared/feedback/Notice'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { DefaultTierSection } from '@/components/sources/DefaultTierSection'
import type { FileGuide } from '@/constants/fileGuides'
import { FIELD_LABELS } from '@/constants/importFields'
import { SOURCES } from '@/constants/sources'
import type { StartImportMutation } from '@/hooks/imports/useStartImport'
import { useUser } from '@/hooks/settings/useUser'
import {
  assignField,
  findAmbiguousDateColumn,
  hasIdentifyingColumn,
  toColumnMapping,
} from '@/services/sources/columnMapping'
import type { FilePreview } from '@/services/sources/previewFile'
import type { ColumnPreview, DateOrder } from '@/types/generated'
import { formatCount } from '@/utils/text'

const DATE_ORDER_OPTIONS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
] as const

/** What the user changed in the review. It outlives the step, in case the import fails. */
export type ReviewChoices = { columns?: ColumnPreview[]; dateOrder?: DateOrder }

type FileReviewStepProps = {
  guide: FileGuide
  preview: FilePreview
  choices: ReviewChoices
  onChange: (choices: ReviewChoices) => void
  startImport: StartImportMutation
}

export function FileReviewStep(props: FileReviewStepProps) {
  const { guide, preview, choices, onChange, startImport } = props
  const regionalDateOrder = useUser()?.phoneRegion === 'US' ? 'monthFirst' : 'dayFirst'
  const columns = choices.columns ?? preview.columns
  const isMappable = guide.kind === 'crm_csv'
  const isMappingIncomplete = isMappable && !hasIdentifyingColumn(columns)
  const ambiguousColumn = findAmbiguousDateColumn(columns)
  const dateOrder = choices.dateOrder ?? regionalDateOrder
  const content = {
    ...preview.content,
    // Without a mapping the server applies its own suggestion, which also ranks the columns.
    columnMapping: choices.columns && toColumnMapping(choices.columns),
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
            <Notice
              icon={Info}
              color="tierWarm"
              text="No column has names or emails. Choose one above, or go back for another file."
            />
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
        description={isMappable ? 'Change any that we got wrong.' : 'Nobody is added twice.'}
      />
      <RowGroup>
        <ListRow
          title={preview.fileName}
          subtitle={formatCount(preview.rowCount, isMappable ? 'row' : 'contact')}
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
            onChange={(value) => onChange({ ...choices, dateOrder: value })}
          />
        </Section>
      )}
      {isMappable && (
        <ColumnMappingList
          columns={columns}
          onAssign={(columnIndex, field) =>
            onChange({ ...choices, columns: assignField(columns, columnIndex, field) })
          }
        />
      )}
      {guide.kind === 'network' && (
        <Section label="What we found" footnote="LinkedIn leaves out most email addresses.">
          <ChipRow>
            {columns.map(
              ({ index, field, sampleValues }) =>
                field &&
                sampleValues.length > 0 && (
                  <Chip key={index} label={FIELD_LABELS[field]} icon={Check} iconColor="success" />
                ),
            )}
          </ChipRow>
        </Section>
      )}
      <DefaultTierSection />
    </WizardStep>
  )
}
