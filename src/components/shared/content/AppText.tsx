import { StyleSheet, Text, type TextProps } from 'react-native'

import { type ColorName, type TextVariant, typography } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { createThemedStyles } from '@/utils/createThemedStyles'

export type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName }

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label']

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps) {
  const colorStyles = getColorStyles(useTheme())
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary')
  return (
    <Text
      {...(variant === 'title' && { role: 'heading', 'aria-level': 1 })}
      maxFontSizeMultiplier={variant === 'title' ? 1.5 : 2}
      style={[styles.text, variantStyles[variant], colorStyles[colorName], style]}
      {...textProps}
    />
  )
}

const variantStyles = StyleSheet.create(typography)

const getColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
)

const styles = StyleSheet.create({
  // Otherwise an Arabic or Hebrew name aligns right, away from its avatar.
  text: { textAlign: 'left' },
})
