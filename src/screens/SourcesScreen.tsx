import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { SyncBanner } from '@/components/shared/feedback/SyncBanner'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { DuplicateReviewLink } from '@/components/sources/DuplicateReviewLink'
import { ImportDropZone } from '@/components/sources/ImportDropZone'
import { ImportHistoryLink } from '@/components/sources/ImportHistoryLink'
import { SourceList } from '@/components/sources/SourceList'
import { TierPickerLink } from '@/components/sources/TierPickerLink'
import { QuickSortLink } from '@/components/triage/QuickSortLink'
import { useDuplicatePairCount } from '@/hooks/contacts/useDuplicatePairCount'

export function SourcesScreen() {
  const duplicatePairCount = useDuplicatePairCount()
  return (
    <ImportDropZone>
      <Screen header={<StackHeader title="Sources" />}>
        <SyncBanner />
        <ScreenTitle
          title="Import contacts"
          description="Duplicates become one contact. Nobody is messaged."
        />
        <SourceList />
        <Section label="Tidy up">
          <RowGroup>
            <TierPickerLink />
            <QuickSortLink />
            <DuplicateReviewLink pairCount={duplicatePairCount} />
            <ImportHistoryLink />
          </RowGroup>
        </Section>
      </Screen>
    </ImportDropZone>
  )
}
