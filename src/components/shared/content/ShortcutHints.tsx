import { Platform, StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useTheme } from '@/hooks/shared/useTheme'

export function ShortcutHints({ hints }: { hints: { keys: string; label: string }[] }) {
  const { colors } = useTheme()
  const { isDesktop } = useBreakpoint()
  if (Platform.OS !== 'web' || !isDesktop) return null

  return (
    <View style={styles.hints}>
      {hints.map(({ keys, label }) => (
        <View key={keys} style={styles.hint}>
          <AppText
            variant="mono"
            style={[styles.keys, { backgroundColor: colors.surface, borderColor: colors.outline }]}
          >
            {keys}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  hints: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  keys: { paddingHorizontal: 6, paddingVertical: 1, borderWidth: 1, borderRadius: 6 },
})
