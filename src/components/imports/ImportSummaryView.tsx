import MessagesSquare from 'lucide-react-native/icons/messages-square'

import { ImportIssueList, isUnusedField } from '@/components/imports/ImportIssueList'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Notice } from '@/components/shared/feedback/Notice'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { DuplicateReviewLink } from '@/components/sources/DuplicateReviewLink'
import { ImportHistoryLink } from '@/components/sources/ImportHistoryLink'
import { useDuplicatePairCount } from '@/hooks/contacts/useDuplicatePairCount'
import type { ImportSummary } from '@/types/generated'
import { formatCount } from '@/utils/text'

import { CountsCard } from './result/CountsCard'
import { DeletedContactsCard } from './result/DeletedContactsCard'
import { MergedContactsSection } from './result/MergedContactsSection'
import { OlderExportCard } from './result/OlderExportCard'
import { OverPlanLimitCard } from './result/OverPlanLimitCard'
import { StartCadenceRow } from './result/StartCadenceRow'
import { UndoImportRow } from './result/UndoImportRow'

export function ImportSummaryView({ summary }: { summary: ImportSummary }) {
  const { createdCount, issues } = summary
  // The summary's count dates from the end of the import.
  const duplicatePairCount = useDuplicatePairCount()
  const isTable = summary.kind === 'network' || summary.kind === 'crm_csv'
  const counts = [
    { label: 'Added', count: createdCount },
    { label: 'Merged', count: summary.mergedCount },
    { label: 'Skipped', count: summary.skippedRowCount },
  ]
  return (
    <>
      <ScreenTitle
        title={
          createdCount > 0 ? `${formatCount(createdCount, 'person', 'people')} added` : 'Nobody new'
        }
        description={summary.label ? `From ${summary.label}` : undefined}
      />
      <CountsCard counts={counts} />
      {summary.kind === 'network' && summary.touchCount > 0 && (
        <Notice
          icon={MessagesSquare}
          color="success"
          text={`${formatCount(summary.touchCount, 'touch', 'touches')} logged from your messages. Your key people are suggested from them.`}
        />
      )}
      {summary.isOlderExport && <OlderExportCard importId={summary.id} />}
      {summary.restorableContactCount > 0 && <DeletedContactsCard summary={summary} />}
      {summary.overLimitContactCount > 0 && (
        <OverPlanLimitCard contactCount={summary.overLimitContactCount} />
      )}
      {summary.deferredContactCount > 0 && (
        <RowGroup>
          <StartCadenceRow summary={summary} />
        </RowGroup>
      )}
      {duplicatePairCount > 0 && (
        <RowGroup>
          <DuplicateReviewLink pairCount={duplicatePairCount} />
        </RowGroup>
      )}
      {summary.mergedCount > 0 && <MergedContactsSection importId={summary.id} />}
      <ImportIssueList
        label="Skipped"
        hasRowNumbers={isTable}
        issues={issues.filter((issue) => issue.isRowSkipped)}
      />
      <ImportIssueList
        label="Imported without a detail"
        hasRowNumbers={isTable}
        issues={issues.filter((issue) => !issue.isRowSkipped && !isUnusedField(issue))}
      />
      <ImportIssueList
        label="Not imported"
        hasRowNumbers={false}
        issues={issues.filter(isUnusedField)}
      />
      <RowGroup>
        {summary.undoStatus === 'available' && <UndoImportRow summary={summary} />}
        <ImportHistoryLink />
      </RowGroup>
    </>
  )
}
