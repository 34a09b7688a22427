import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/hooks/shared/useTheme'
import { MAX_WAVEFORM_LEVEL, resampleLevels } from '@/utils/waveform'

const BAR_WIDTH = 3
const MIN_BAR_SPACING = 5.5

type WaveformProps = {
  levels: readonly number[]
  /** The fraction of the bars, from the left, that is drawn in the accent colour. */
  progress: number
  height: number
}

export function Waveform({ levels, progress, height }: WaveformProps) {
  const { colors } = useTheme()
  const [maxBarCount, setMaxBarCount] = useState(0)
  const bars = resampleLevels(levels, Math.min(levels.length, maxBarCount))

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) =>
        setMaxBarCount(Math.floor(nativeEvent.layout.width / MIN_BAR_SPACING))
      }
      style={[styles.waveform, { height }]}
    >
      {bars.map((level, index) => {
        const isPlayed = index < progress * bars.length
        const barStyle = {
          height: Math.max(BAR_WIDTH, (height * level) / MAX_WAVEFORM_LEVEL),
          backgroundColor: isPlayed ? colors.primary : colors.textSecondary,
          opacity: isPlayed ? 1 : 0.3,
        }
        return <View key={index} style={[styles.bar, barStyle]} />
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  waveform: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
})
