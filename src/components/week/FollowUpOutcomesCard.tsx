import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import type { ColorName } from '@/constants/theme'
import { useSheetSelection } from '@/hooks/week/useSheetSelection'
import {
  type FollowUpOutcome,
  type FollowUpOutcomes,
  OUTCOME_DAY_COUNT,
} from '@/services/week/followUpOutcomes'
import { formatFollowUpDates } from '@/services/week/weekLabels'
import { formatCount } from '@/utils/text'

import { ChartLegend } from './ChartLegend'
import { ListSheet } from './ListSheet'
import { PersonRow } from './PersonRow'
import { ShareChart } from './ShareChart'
import { CardMessage, WeekCard } from './WeekCard'

const OUTCOME_LABELS: Record<FollowUpOutcome, string> = {
  kept: 'Kept',
  late: 'Slipped, then done',
  overdue: 'Slipped, still open',
}

const OUTCOME_COLORS: [FollowUpOutcome, ColorName][] = [
  ['kept', 'success'],
  ['late', 'chartNeutral'],
  ['overdue', 'chartWarning'],
]

type FollowUpOutcomesCardProps = { outcomes: FollowUpOutcomes; today: string; isWide: boolean }

export function FollowUpOutcomesCard({ outcomes, today, isWide }: FollowUpOutcomesCardProps) {
  const navigation = useNavigation()
  const sheet = useSheetSelection<FollowUpOutcome>()
  const segments = OUTCOME_COLORS.map(([key, color]) => ({
    key,
    color,
    label: OUTCOME_LABELS[key],
    count: outcomes[key].length,
  }))

  function renderContent() {
    if (outcomes.kept.length > 0) {
      return (
        <ShareChart
          // A grid row is as tall as its tallest card, which a bar does not fill.
          shape={isWide ? 'ring' : 'bar'}
          segments={segments}
          caption="follow-ups kept on time"
          onSelect={sheet.open}
        />
      )
    }
    if (segments.some(({ count }) => count > 0)) {
      return (
        <>
          <CardMessage
            title="Late still counts"
            message="People are glad to hear back. The next one you keep on time starts this chart."
          />
          <ChartLegend segments={segments} onSelect={sheet.open} />
        </>
      )
    }
    return (
      <CardMessage
        title="Nothing has come due"
        message="Note what you promise people, and see here what you've kept."
      >
        <Button
          label="Open follow-ups"
          variant="secondary"
          onPress={() => navigation.navigate('FollowUps')}
        />
      </CardMessage>
    )
  }

  return (
    <WeekCard label="Follow-ups" period={`Last ${OUTCOME_DAY_COUNT} days`}>
      {renderContent()}
      {sheet.selection && (
        <ListSheet
          {...sheet.control}
          title={OUTCOME_LABELS[sheet.selection]}
          subtitle={formatCount(outcomes[sheet.selection].length, 'follow-up')}
          items={outcomes[sheet.selection]}
          getKey={({ id }) => id}
          renderItem={(followUp) => (
            <PersonRow person={followUp.person} subtitle={followUp.text}>
              <AppText variant="caption">{formatFollowUpDates(followUp, today)}</AppText>
            </PersonRow>
          )}
        />
      )}
    </WeekCard>
  )
}
