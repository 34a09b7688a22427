import History from 'lucide-react-native/icons/history'

import { ImportHistoryRow } from '@/components/imports/ImportHistoryRow'
import { Button } from '@/components/shared/buttons/Button'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { SyncBanner } from '@/components/shared/feedback/SyncBanner'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { useImportHistory } from '@/hooks/imports/useImportSummary'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { RootScreenProps } from '@/types/navigation'
import { groupBy } from '@/utils/groupBy'
import { formatRelativeDate, toCalendarDate } from '@/utils/time/dates'

export function ImportHistoryScreen({ navigation }: RootScreenProps<'ImportHistory'>) {
  const today = useToday()
  const timezone = useTimezone()
  const { data: imports, error, refetch } = useImportHistory()

  function renderContent() {
    if (!imports) {
      return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonRows />
    }
    if (imports.length === 0) {
      return (
        <EmptyState
          icon={History}
          title="No imports yet"
          message="Each import shows here, with Undo."
        >
          <Button label="Import contacts" hasArrow onPress={() => navigation.popTo('Sources')} />
        </EmptyState>
      )
    }
    const importsByDate = groupBy(imports, ({ startedAt }) => toCalendarDate(startedAt, timezone))
    return (
      <>
        <SyncBanner />
        <ScreenTitle title="Import history" description="You can undo an import for 30 days." />
        {[...importsByDate].map(([date, summaries]) => (
          <Section key={date} label={formatRelativeDate(date, today)}>
            <RowGroup>
              {summaries.map((summary) => (
                <ImportHistoryRow key={summary.id} summary={summary} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </>
    )
  }

  return <Screen header={<StackHeader title="Imports" />}>{renderContent()}</Screen>
}
