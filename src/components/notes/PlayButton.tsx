import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { StyleSheet } from 'react-native'

import { IconButton, type IconButtonProps } from '@/components/shared/buttons/IconButton'
import { radii } from '@/constants/theme'
import type { Playback } from '@/hooks/notes/usePlayback'

type PlayButtonProps = Pick<IconButtonProps, 'variant'> & { playback: Playback }

export function PlayButton({ playback, variant }: PlayButtonProps) {
  return (
    <IconButton
      icon={playback.isPlaying ? Pause : Play}
      label={playback.isPlaying ? 'Pause recording' : 'Play recording'}
      variant={variant}
      onPress={playback.togglePlayback}
      style={[styles.button, playback.isLoading && styles.loading]}
    />
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill },
  loading: { opacity: 0.5 },
})
