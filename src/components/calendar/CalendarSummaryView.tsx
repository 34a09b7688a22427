import { ImportIssueList } from '@/components/imports/ImportIssueList'
import { CountsCard } from '@/components/imports/result/CountsCard'
import { UndoImportRow } from '@/components/imports/result/UndoImportRow'
import { ContactSuggestionsSection } from '@/components/meetings/ContactSuggestionsSection'
import { MeetingPromptSettingsRow } from '@/components/meetings/MeetingPromptSettingsRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { ImportHistoryLink } from '@/components/sources/ImportHistoryLink'
import { formatCalendarOutcome } from '@/services/sources/importLabels'
import type { ImportSummary } from '@/types/generated'
import { joinPresent } from '@/utils/text'

export function CalendarSummaryView({ summary }: { summary: ImportSummary }) {
  const { label, meetingCount, mergedCount, touchCount } = summary
  const explanation =
    mergedCount > 0
      ? "Each day's meetings show on Today, with a brief."
      : 'Only meetings with your contacts count. Guests are matched by email, or by full name.'
  return (
    <>
      <ScreenTitle
        title={formatCalendarOutcome(summary)}
        description={joinPresent([label && `From ${label}.`, explanation], ' ')}
      />
      <CountsCard
        counts={[
          { label: 'Meetings', count: meetingCount },
          { label: 'Contacts', count: mergedCount },
          { label: 'Touches logged', count: touchCount },
        ]}
      />
      <RowGroup>
        <MeetingPromptSettingsRow />
      </RowGroup>
      <ContactSuggestionsSection />
      <ImportIssueList label="Skipped" hasRowNumbers={false} issues={summary.issues} />
      <RowGroup>
        {summary.undoStatus === 'available' && <UndoImportRow summary={summary} />}
        <ImportHistoryLink />
      </RowGroup>
    </>
  )
}
