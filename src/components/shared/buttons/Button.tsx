import type { LucideIcon } from 'lucide-react-native'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { type ColorName, fonts, layout, radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'quiet' | 'destructive'

export type ButtonProps = {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  /** `large` is for the main action of a screen, sheet or card, and the buttons beside it. */
  size?: 'regular' | 'large'
  icon?: LucideIcon
  /** Puts the label on the left and an arrow on the right. Implies the large size. */
  hasArrow?: boolean
  isLoading?: boolean
  isDisabled?: boolean
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'textPrimary', fill: 'surface', border: 'outline' },
  text: { content: 'accentText' },
  quiet: { content: 'textSecondary' },
  destructive: { content: 'surface', fill: 'error' },
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  hasArrow = false,
  size = hasArrow ? 'large' : 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme()
  const { content, fill, border } = VARIANT_COLORS[variant]
  const isLarge = size === 'large'
  const spinner = <ActivityIndicator aria-hidden size={16} color={colors[content]} />

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress()
      }}
      style={[
        styles.button,
        isLarge && styles.large,
        hasArrow && styles.withArrow,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && !hasArrow ? spinner : icon && <Icon icon={icon} size={16} color={content} />}
      <AppText
        variant={isLarge || variant === 'text' ? 'row' : 'control'}
        color={content}
        style={[
          hasArrow ? styles.leadingLabel : styles.label,
          variant === 'primary' && styles.bold,
        ]}
      >
        {label}
      </AppText>
      {hasArrow && (isLoading ? spinner : <Icon icon={ArrowRight} color={content} />)}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  large: { minHeight: 48 },
  withArrow: { paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, textAlign: 'center' },
  leadingLabel: { flexGrow: 1, flexShrink: 1 },
  bold: { fontFamily: fonts.bold },
})
