import type { WeekSummary } from '@/services/week/weekSummary'

import { ActivityCard } from './ActivityCard'
import { CadenceCard } from './CadenceCard'
import { FollowUpOutcomesCard } from './FollowUpOutcomesCard'
import { GoingColdCard } from './GoingColdCard'
import { ReachCard } from './ReachCard'
import { WeekAheadCard } from './WeekAheadCard'
import { WeekLayout } from './WeekLayout'
import { WonWorkCard } from './WonWorkCard'

export function WeekCards({ summary, isWide }: { summary: WeekSummary; isWide: boolean }) {
  const { context, cadenceCounts, coldPeople } = summary
  const { today } = context
  return (
    <WeekLayout
      isWide={isWide}
      cards={{
        reach: <ReachCard weeks={summary.weeks} context={context} />,
        wins: <WonWorkCard wins={summary.wins} today={today} isWide={isWide} />,
        cadence: <CadenceCard counts={cadenceCounts} today={today} />,
        cold: (
          <GoingColdCard people={coldPeople} totalCount={cadenceCounts.goingCold} today={today} />
        ),
        followUps: (
          <FollowUpOutcomesCard outcomes={summary.followUpOutcomes} today={today} isWide={isWide} />
        ),
        ahead: <WeekAheadCard agenda={summary.agenda} context={context} />,
        activity: <ActivityCard activity={summary.activity} context={context} />,
      }}
    />
  )
}
