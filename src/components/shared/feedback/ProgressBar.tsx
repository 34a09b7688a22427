import { StyleSheet, View } from 'react-native'

import { type ColorName, radii } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

type ProgressBarProps = {
  /** Read by screen readers. */
  label: string
  /** From 0 to 1. */
  progress: number
  color?: ColorName
}

export function ProgressBar({ label, progress, color = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme()
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.outline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: radii.pill },
})
