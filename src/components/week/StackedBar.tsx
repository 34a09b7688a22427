import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/hooks/shared/useTheme'

import type { Segment } from './ChartLegend'

/** The segments' shares, from the left. */
export function StackedBar({ segments }: { segments: Segment[] }) {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.bar}>
      {segments
        .filter(({ count }) => count > 0)
        .map(({ key, color, count }) => (
          <View
            key={key}
            style={[styles.segment, { flexGrow: count, backgroundColor: colors[color] }]}
          />
        ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, height: 28 },
  segment: { minWidth: 4, borderRadius: 5 },
})
