import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { AppText } from '@/components/shared/content/AppText'
import { useTheme } from '@/hooks/shared/useTheme'

import type { Segment } from './ChartLegend'

const SIZE = 112
const STROKE_WIDTH = 12
const RADIUS = (SIZE - STROKE_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const SEGMENT_GAP = 3
const MIN_ARC_LENGTH = 1

export function sumCounts(segments: Segment[]): number {
  return segments.reduce((sum, { count }) => sum + count, 0)
}

/** The segments' shares, clockwise from the top, around `label`. */
export function RingChart({ segments, label }: { segments: Segment[]; label: string }) {
  const { colors } = useTheme()
  const drawnSegments = segments.filter(({ count }) => count > 0)
  const unitLength = CIRCUMFERENCE / sumCounts(segments)
  const gap = drawnSegments.length > 1 ? SEGMENT_GAP : 0

  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          {drawnSegments.map(({ key, color, count }, index) => (
            <Circle
              key={key}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={colors[color]}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[Math.max(MIN_ARC_LENGTH, count * unitLength - gap), CIRCUMFERENCE]}
              strokeDashoffset={-sumCounts(drawnSegments.slice(0, index)) * unitLength}
            />
          ))}
        </Svg>
      </View>
      <AppText variant="heading" allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
})
