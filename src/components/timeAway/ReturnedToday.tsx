import { TodayMeetings } from '@/components/meetings/TodayMeetings'
import { Button } from '@/components/shared/buttons/Button'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { TabHeader } from '@/components/shared/layout/TabHeader'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useUpdateUser } from '@/hooks/settings/useUpdateUser'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { useShortlistRefresh } from '@/hooks/today/useShortlist'
import { buildReturnSummaryQuery } from '@/services/timeAway/readReturnSummary'
import { NO_PAUSE } from '@/services/timeAway/timeAway'
import { buildDueFollowUpsQuery } from '@/services/today/readDueFollowUps'
import { formatLongDate, formatWeekdayDate } from '@/utils/time/dates'

import { ReturnSummarySections } from './ReturnSummarySections'

/** Today after a pause, until the user moves on to the list on any of their devices. */
export function ReturnedToday({ since }: { since: string }) {
  const today = useToday()
  const timezone = useTimezone()
  const { isDesktop } = useBreakpoint()
  const { mutate: updateUser } = useUpdateUser()
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync)
  const summary = useLocalQuery(buildReturnSummaryQuery({ since, today, timezone }))
  const dueFollowUps = useLocalQuery(buildDueFollowUpsQuery(today, timezone))
  // The day's list is then ready, in place of the one from before the pause.
  useShortlistRefresh()

  function renderSummary() {
    const failedQuery = [summary, dueFollowUps].find(({ isError }) => isError)
    if (failedQuery) return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />
    // A new device learns of the pause before it has the contacts.
    if (!hasCompletedFirstSync || !summary.data || !dueFollowUps.data) {
      return <SkeletonRows rowCount={4} />
    }
    return <ReturnSummarySections summary={summary.data} dueFollowUps={dueFollowUps.data} />
  }

  return (
    <Screen header={!isDesktop && <TabHeader />}>
      <ScreenTitle
        overline={formatLongDate(today, today)}
        title="Welcome back"
        description={`Here's what matters since ${formatWeekdayDate(since, today)}.`}
      />
      {renderSummary()}
      <TodayMeetings />
      <Button label="Go to today's list" hasArrow onPress={() => updateUser(NO_PAUSE)} />
    </Screen>
  )
}
