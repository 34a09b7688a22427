import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { darkTheme, layout, radii, spacing } from '@/constants/theme'
import { useOpenTab } from '@/hooks/navigation/useOpenTab'
import { ThemeContext, useTheme } from '@/hooks/shared/useTheme'
import { useSheetSelection } from '@/hooks/week/useSheetSelection'
import { computeAverageReach, WEEK_COUNT } from '@/services/week/reach'
import { formatPersonCount } from '@/services/week/weekLabels'
import type { WeekSummary } from '@/services/week/weekSummary'
import { formatNumber, joinPresent } from '@/utils/text'

import { ReachChart } from './ReachChart'
import { ReachedPeopleSheet } from './ReachedPeopleSheet'
import { CARD_INSET } from './WeekCard'

type ReachCardProps = Pick<WeekSummary, 'weeks' | 'context'>

type HeadlineProps = { count: number; period: string; detail: string; onPress: () => void }

function Headline({ count, period, detail, onPress }: HeadlineProps) {
  return (
    <Touchable
      aria-label={joinPresent([`${formatPersonCount(count)} reached ${period}`, detail], '. ')}
      onPress={onPress}
      style={styles.headline}
    >
      <AppText variant="figure" maxFontSizeMultiplier={1.3}>
        {formatNumber(count)}
      </AppText>
      <View style={styles.caption}>
        <AppText variant="row">{`${count === 1 ? 'person' : 'people'} ${period}`}</AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  )
}

/** The lead card. It is dark in both themes. */
export function ReachCard({ weeks, context }: ReachCardProps) {
  const { colors } = useTheme()
  const openTab = useOpenTab()
  const sheet = useSheetSelection<string>()
  const average = Math.round(computeAverageReach(weeks) ?? 0)
  // A week that has only begun does not open with a zero.
  const leadWeek = weeks.slice(-2).findLast(({ personCount }) => personCount > 0)

  return (
    <View style={[styles.card, { backgroundColor: colors.tabBar }]}>
      <ThemeContext value={darkTheme}>
        <View style={styles.header}>
          <AppText variant="label" role="heading" aria-level={2} style={styles.caption}>
            People reached
          </AppText>
          <AppText variant="caption">{`Last ${WEEK_COUNT} weeks`}</AppText>
        </View>
        {leadWeek ? (
          <Headline
            count={leadWeek.personCount}
            period={leadWeek.startDate === context.weekStartDate ? 'so far this week' : 'last week'}
            detail={average > 0 ? `About ${formatNumber(average)} in a usual week` : ''}
            onPress={() => sheet.open(leadWeek.startDate)}
          />
        ) : (
          <View style={styles.invitation}>
            <AppText variant="heading">A fresh week</AppText>
            <AppText color="textSecondary">
              Each person you message, call or meet is counted here, week by week.
            </AppText>
            <Button label="Open today's list" hasArrow onPress={() => openTab('Today')} />
          </View>
        )}
        {weeks.some(({ personCount }) => personCount > 0) && (
          <View style={styles.chart}>
            <ReachChart weeks={weeks} context={context} onSelect={sheet.open} />
          </View>
        )}
      </ThemeContext>
      {sheet.selection && (
        <ReachedPeopleSheet
          {...sheet.control}
          startDate={sheet.selection}
          context={context}
          onSelect={sheet.open}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.card, paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.touchTarget,
    paddingHorizontal: CARD_INSET,
  },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_INSET,
    paddingVertical: spacing.xs,
  },
  caption: { flex: 1 },
  invitation: {
    gap: spacing.sm,
    maxWidth: 420,
    paddingHorizontal: CARD_INSET,
    paddingBottom: spacing.sm,
  },
  chart: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: 10, marginTop: spacing.sm },
})
