import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'
import { usePlayback } from '@/hooks/notes/usePlayback'
import { formatDuration } from '@/utils/waveform'

import { PlayButton } from './PlayButton'
import { Waveform } from './Waveform'

type AudioPlayerProps = {
  loadUri: () => Promise<string>
  durationSec: number
  waveform: readonly number[]
}

export function AudioPlayer({ loadUri, durationSec, waveform }: AudioPlayerProps) {
  const playback = usePlayback(loadUri)
  return (
    <View style={styles.player}>
      <PlayButton playback={playback} variant="filled" />
      <View style={styles.waveform}>
        <Waveform levels={waveform} progress={playback.positionSec / durationSec} height={34} />
      </View>
      <AppText variant="mono" color="textSecondary">
        {formatDuration(playback.positionSec || durationSec)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  waveform: { flex: 1 },
})
