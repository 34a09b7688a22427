import { StyleSheet, View, type ViewProps } from 'react-native'

import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

type CardProps = ViewProps & { isPadded?: boolean }

export function Card({ isPadded = true, style, ...viewProps }: CardProps) {
  const { colors } = useTheme()
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        style,
      ]}
      {...viewProps}
    />
  )
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
})
