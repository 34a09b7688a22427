import { StyleSheet, Text, type TextProps } from 'react-native'

import { type ColorName, type TextVariant, typography } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

export type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName }

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label']

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme()
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary')
  return (
    <Text
      {...(variant === 'title' && { role: 'heading', 'aria-level': 1 })}
      maxFontSizeMultiplier={variant === 'title' ? 1.5 : 2}
      style={[styles.text, typography[variant], { color: colors[colorName] }, style]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  // Otherwise an Arabic or Hebrew name aligns right, away from its avatar.
  text: { textAlign: 'left' },
})
