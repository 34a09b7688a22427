import { RowGroup } from '@/components/shared/RowGroup'
import { Screen } from '@/components/shared/Screen'
import { ScreenTitle } from '@/components/shared/ScreenTitle'
import { Section } from '@/components/shared/Section'
import { StackHeader } from '@/components/shared/StackHeader'
import { SyncBanner } from '@/components/shared/SyncBanner'
import { DuplicateReviewLink } from '@/components/sources/DuplicateReviewLink'
import { ImportDropZone } from '@/components/sources/ImportDropZone'
import { SourceList } from '@/components/sources/SourceList'
import { TierPickerLink } from '@/components/sources/TierPickerLink'
import { useDuplicatePairCount } from '@/hooks/useDuplicatePairCount'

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
            {duplicatePairCount > 0 && <DuplicateReviewLink pairCount={duplicatePairCount} />}
          </RowGroup>
        </Section>
      </Screen>
    </ImportDropZone>
  )
}
