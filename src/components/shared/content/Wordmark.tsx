import { StyleSheet, Text, View } from 'react-native'

import { fonts, radii } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

export function Wordmark({ size = 21 }: { size?: number }) {
  const { colors } = useTheme()
  const dotStyle = { width: size * 0.38, height: size * 0.38, marginBottom: size * 0.25 }
  const textStyle = { fontSize: size, lineHeight: size * 1.25, letterSpacing: size * -0.04 }
  return (
    <View accessible role="img" aria-label="Warmlist" style={styles.wordmark}>
      <Text
        allowFontScaling={false}
        style={[styles.text, textStyle, { color: colors.textPrimary }]}
      >
        warmlist
      </Text>
      <View style={[styles.dot, dotStyle, { backgroundColor: colors.primary }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'flex-end' },
  text: { fontFamily: fonts.bold, paddingRight: 1 },
  dot: { borderRadius: radii.pill },
})
