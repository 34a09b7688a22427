import Check from 'lucide-react-native/icons/check'
import Info from 'lucide-react-native/icons/info'

import { ColumnMappingList } from '@/components/imports/ColumnMappingList'
import { FileReadingSection } from '@/components/imports/FileReadingSection'
import { ImportButton } from '@/components/imports/ImportButton'
import { MessageHistorySection } from '@/components/imports/MessageHistorySection'
import { WizardStep } from '@/components/imports/WizardStep'
import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { Section } from '@/components/shared/content/Section'
import { Notice } from '@/components/shared/feedback/Notice'
import { ProgressBar } from '@/components/shared/feedback/ProgressBar'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { DefaultTierSection } from '@/components/sources/DefaultTierSection'
import type { FileGuide } from '@/constants/fileGuides'
import { FIELD_LABELS } from '@/constants/importFields'
import type { StartImportMutation } from '@/hooks/imports/useStartImport'
import { useUser } from '@/hooks/settings/useUser'
import {
  applyColumnMapping,
  assignField,
  findAmbiguousDateColumn,
  hasIdentifyingColumn,
  toColumnMapping,
} from '@/services/sources/columnMapping'
import type { FilePreview, FileReading } from '@/services/sources/previewFile'
import type { DateOrder, MappedColumn } from '@/types/generated'

const DATE_ORDER_OPTIONS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
] as const

/** What the user changed in the review. It outlives the step, in case the import fails. */
export type ReviewChoices = {
  columnMapping?: MappedColumn[]
  dateOrder?: DateOrder
  hasMessages?: boolean
}

type FileReviewStepProps = {
  guide: FileGuide
  preview: FilePreview
  /** From 0 to 1 while the file is read again, with another encoding or sheet. */
  progress: number | null
  readError: Error | null
  onRead: (reading: FileReading) => void
  choices: ReviewChoices
  onChange: (choices: ReviewChoices) => void
  startImport: StartImportMutation
}

export function FileReviewStep(props: FileReviewStepProps) {
  const { guide, preview, progress, readError, onRead, choices, onChange, startImport } = props
  const regionalDateOrder = useUser()?.phoneRegion === 'US' ? 'monthFirst' : 'dayFirst'
  const columns = applyColumnMapping(preview.columns, choices.columnMapping)
  const isMappable = guide.kind === 'crm_csv'
  const isMappingIncomplete = isMappable && !hasIdentifyingColumn(columns)
  const ambiguousColumn = findAmbiguousDateColumn(columns)
  const dateOrder = choices.dateOrder ?? regionalDateOrder
  const { messageHistory } = preview
  const { hasMessages = true } = choices
  const content = {
    ...preview.content,
    fileName: preview.reading.file.name,
    // Without a mapping the server applies its own suggestion.
    columnMapping: choices.columnMapping,
    dateOrder: ambiguousColumn && dateOrder,
    messages:
      hasMessages && messageHistory?.status === 'found' ? messageHistory.messages : undefined,
  }

  return (
    <WizardStep
      sourceName={guide.name}
      stepNumber={2}
      error={readError ?? startImport.error}
      footer={
        <>
          {isMappingIncomplete && (
            <Notice
              icon={Info}
              color="tierWarm"
              text="No column has names or emails. Choose one above, or go back for another file."
            />
          )}
          {progress !== null && <ProgressBar label="Reading your file" progress={progress} />}
          <ImportButton
            startImport={startImport}
            content={content}
            contactCount={preview.dataRowCount}
            isDisabled={isMappingIncomplete || progress !== null}
          />
        </>
      }
    >
      <ScreenTitle
        title={isMappable ? 'Check the columns' : 'Ready to import'}
        description={isMappable ? 'Change any that we got wrong.' : 'Nobody is added twice.'}
      />
      <FileReadingSection kind={guide.kind} preview={preview} onRead={onRead} />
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
          key={preview.sheetName}
          columns={columns}
          onAssign={(columnIndex, field) =>
            onChange({
              ...choices,
              columnMapping: toColumnMapping(assignField(columns, columnIndex, field)),
            })
          }
        />
      )}
      {messageHistory && (
        <MessageHistorySection
          history={messageHistory}
          isIncluded={hasMessages}
          onChange={(value) => onChange({ ...choices, hasMessages: value })}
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
