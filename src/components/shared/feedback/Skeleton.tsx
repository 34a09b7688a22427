import { useEffect } from 'react'
import { type DimensionValue, StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { RowGroup } from '@/components/shared/content/RowGroup'
import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number }

/** A pulsing block in place of content that is loading. It is still under reduced motion. */
export function Skeleton({ width = '100%', height = 14, radius = radii.control }: SkeletonProps) {
  const { colors } = useTheme()
  const opacity = useSharedValue(0.9)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true))
  }, [opacity])

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.outline }, pulseStyle]}
    />
  )
}

/** The loading state of a list of rows. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={42} height={42} radius={radii.pill} />
            <View style={styles.lines}>
              <Skeleton width="50%" />
              <Skeleton width="75%" height={11} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
})
