import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { MAX_RECORDING_MS, TARGET_RECORDING_MS } from '@/constants/notes'
import { fonts, spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useTheme } from '@/hooks/shared/useTheme'
import { formatDuration, WAVEFORM_BAR_COUNT } from '@/utils/waveform'

import { Waveform } from './Waveform'

const SILENT_LEVELS: number[] = Array(WAVEFORM_BAR_COUNT).fill(0)
const SCALE_MARKS_MS = [0, TARGET_RECORDING_MS, MAX_RECORDING_MS]

type RecordingMeterProps = { durationMs: number; levels: readonly number[] }

/** The timer, the latest input levels, and a one-minute scale with a mark at the target. */
export function RecordingMeter({ durationMs, levels }: RecordingMeterProps) {
  const { colors } = useTheme()
  const { isCompact } = useBreakpoint()
  const isLive = levels.length > 0
  const latestLevels = [...SILENT_LEVELS, ...levels].slice(-WAVEFORM_BAR_COUNT)
  const fillStyle = {
    width: `${(100 * durationMs) / MAX_RECORDING_MS}%`,
    backgroundColor: durationMs < TARGET_RECORDING_MS ? colors.textPrimary : colors.primary,
  } as const

  return (
    <Card style={!isCompact && styles.spaciousCard}>
      <AppText
        role="timer"
        color={isLive ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
        style={styles.timer}
      >
        {formatDuration(durationMs / 1000)}
      </AppText>
      <Waveform levels={latestLevels} progress={isLive ? 1 : 0} height={isCompact ? 32 : 88} />
      <View aria-hidden style={styles.scale}>
        <View style={[styles.track, { backgroundColor: colors.outline }]}>
          <View style={[styles.track, fillStyle]} />
          <View style={[styles.targetMark, { backgroundColor: colors.textSecondary }]} />
        </View>
        <View style={styles.scaleLabels}>
          {SCALE_MARKS_MS.map((markMs) => (
            <AppText key={markMs} variant="mono" color="textSecondary">
              {formatDuration(markMs / 1000)}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  spaciousCard: {
    flexGrow: 1,
    maxHeight: 400,
    justifyContent: 'space-between',
    paddingTop: spacing.xxl,
    gap: spacing.xl,
  },
  timer: { fontFamily: fonts.mono, fontSize: 48, lineHeight: 56, textAlign: 'center' },
  scale: { gap: spacing.sm },
  track: { height: 4, borderRadius: 2 },
  targetMark: { position: 'absolute', left: '50%', top: -4, width: 2, height: 12, marginLeft: -1 },
  scaleLabels: { flexDirection: 'row', justifyContent: 'space-between' },
})
