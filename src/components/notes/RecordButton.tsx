import Mic from 'lucide-react-native/icons/mic'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

type RecordButtonProps = { isRecording: boolean; caption: string; onPress: () => void }

export function RecordButton({ isRecording, caption, onPress }: RecordButtonProps) {
  const { colors } = useTheme()
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={isRecording ? 'Stop recording' : 'Start recording'}
        onPress={() => onPress()}
        style={[
          styles.button,
          { backgroundColor: isRecording ? colors.textPrimary : colors.primary },
        ]}
      >
        {isRecording ? (
          <View style={[styles.stopSymbol, { backgroundColor: colors.background }]} />
        ) : (
          <Icon icon={Mic} size={30} color="onPrimary" />
        )}
      </Touchable>
      <AppText variant="secondary" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  button: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  stopSymbol: { width: 24, height: 24, borderRadius: 6 },
  caption: { textAlign: 'center' },
})
