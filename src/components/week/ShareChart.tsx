import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'
import { formatPercentage } from '@/services/week/weekLabels'
import { formatNumber } from '@/utils/text'

import { ChartLegend, type Segment } from './ChartLegend'
import { RingChart, sumCounts } from './RingChart'
import { StackedBar } from './StackedBar'
import { CARD_INSET } from './WeekCard'

type ShareChartProps<Key extends string> = {
  segments: Segment<Key>[]
  shape: 'ring' | 'bar'
  /** Follows "7 of 9". */
  caption: string
  onSelect: (key: Key) => void
}

/** The first segment's share of all, as a chart above its legend. */
export function ShareChart<Key extends string>(props: ShareChartProps<Key>) {
  const { segments, shape, caption, onSelect } = props
  const [leadSegment] = segments
  if (!leadSegment) return null
  const totalCount = sumCounts(segments)
  const percentage = formatPercentage(leadSegment.count, totalCount)
  const share = `${formatNumber(leadSegment.count)} of ${formatNumber(totalCount)}`

  return (
    <>
      <Touchable
        aria-label={`${share} ${caption}, ${percentage}`}
        onPress={() => onSelect(leadSegment.key)}
        style={[styles.figure, shape === 'ring' && styles.row]}
      >
        {shape === 'ring' && <RingChart segments={segments} label={percentage} />}
        <View style={styles.caption}>
          <AppText variant="heading">{share}</AppText>
          <AppText variant="secondary">{caption}</AppText>
        </View>
        {shape === 'bar' && <StackedBar segments={segments} />}
      </Touchable>
      <ChartLegend segments={segments} onSelect={onSelect} />
    </>
  )
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: CARD_INSET,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  caption: { flexShrink: 1, gap: 2 },
})
