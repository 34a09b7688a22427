import { format, parseISO } from 'date-fns'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useTheme } from '@/hooks/shared/useTheme'
import type { WeeklyReach } from '@/services/week/reach'
import { formatPersonCount, formatWeekName } from '@/services/week/weekLabels'
import type { WeekContext } from '@/types/week'
import { DAYS_PER_WEEK } from '@/utils/time/weeks'

type ReachChartProps = {
  weeks: WeeklyReach[]
  context: WeekContext
  onSelect: (startDate: string) => void
}

const MAX_BAR_HEIGHT = 112
const MIN_BAR_HEIGHT = 3
/** Keeps a first week of one person from filling the chart. */
const MIN_SCALE_COUNT = 5

/** At most 3 characters, which fit above a bar at 320 pt. */
function formatBarCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.round(count / 1000)}k`
}

/** The month stands under its first week. A wide chart adds each day, and the first bar's month. */
function formatAxisLabel(startDate: string, isFirst: boolean, isWide: boolean): string {
  const date = parseISO(startDate)
  const isMonthStart = date.getDate() <= DAYS_PER_WEEK
  if (isWide) return format(date, isMonthStart || isFirst ? 'd MMM' : 'd')
  return isMonthStart ? format(date, 'MMM') : ' '
}

/** One bar for each week. Each is a button that names its week and count. */
export function ReachChart({ weeks, context, onSelect }: ReachChartProps) {
  const { colors } = useTheme()
  const { isSplit } = useBreakpoint()
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...weeks.map(({ personCount }) => personCount))

  return (
    <View role="group" aria-label="People reached each week" style={styles.chart}>
      {weeks.map(({ startDate, personCount }, index) => {
        const isCurrent = startDate === context.weekStartDate
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * personCount) / scaleCount)
        const backgroundColor = isCurrent ? colors.primary : colors.chartBar
        return (
          <Touchable
            key={startDate}
            aria-label={`${formatWeekName(startDate, context)}: ${formatPersonCount(personCount)}`}
            onPress={() => onSelect(startDate)}
            style={styles.column}
          >
            <AppText
              variant="mono"
              color={isCurrent ? 'accentText' : 'textPrimary'}
              allowFontScaling={false}
            >
              {personCount > 0 ? formatBarCount(personCount) : ''}
            </AppText>
            <View style={[styles.bar, { height, backgroundColor }]} />
            <AppText variant="mono" color="textSecondary" allowFontScaling={false}>
              {formatAxisLabel(startDate, index === 0, isSplit)}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', minHeight: MAX_BAR_HEIGHT + 46 },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: 6,
  },
  bar: { width: '72%', borderRadius: 5 },
})
