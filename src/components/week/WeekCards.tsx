import { useMemo } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/shared/content/Card'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { useWeekDetails } from '@/hooks/week/useWeekSummary'
import type { WeekSummary } from '@/services/week/weekSummary'

import { ActivityCard } from './ActivityCard'
import { CadenceCard } from './CadenceCard'
import { FollowUpOutcomesCard } from './FollowUpOutcomesCard'
import { GoingColdCard } from './GoingColdCard'
import { ReachCard } from './ReachCard'
import { WeekAheadCard } from './WeekAheadCard'
import { WeekLayout } from './WeekLayout'
import { WonWorkCard } from './WonWorkCard'

/** The summary's cards appear first. The others are read once those are mounted. */
export function WeekCards({ summary, isWide }: { summary: WeekSummary; isWide: boolean }) {
  const { context, weeks, wins, cadenceCounts } = summary
  const { today } = context
  const { data: details, error, refetch } = useWeekDetails(context)
  const summaryCards = useMemo(
    () => ({
      reach: <ReachCard weeks={weeks} context={context} />,
      wins: <WonWorkCard wins={wins} today={today} isWide={isWide} />,
      cadence: <CadenceCard counts={cadenceCounts} today={today} />,
    }),
    [weeks, wins, cadenceCounts, context, today, isWide],
  )
  if (error) return <ErrorState error={error} onRetry={refetch} />

  const detailCards = details && {
    cold: (
      <GoingColdCard
        people={details.coldPeople}
        totalCount={cadenceCounts.goingCold}
        today={today}
      />
    ),
    followUps: (
      <FollowUpOutcomesCard outcomes={details.followUpOutcomes} today={today} isWide={isWide} />
    ),
    ahead: <WeekAheadCard agenda={details.agenda} context={details.context} />,
    activity: <ActivityCard activity={details.activity} context={details.context} />,
  }
  return (
    <WeekLayout
      isWide={isWide}
      cards={{ ...summaryCards, ...detailCards }}
      placeholder={<Card style={styles.placeholder} />}
    />
  )
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, minHeight: 160 },
})
