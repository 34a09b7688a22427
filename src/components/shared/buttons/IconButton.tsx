import type { LucideIcon } from 'lucide-react-native'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { Icon } from '@/components/shared/content/Icon'
import { type ColorName, layout, radii } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

export type IconButtonProps = {
  icon: LucideIcon
  /** Read by screen readers. */
  label: string
  onPress: () => void
  variant?: 'outlined' | 'filled' | 'plain'
  color?: ColorName
  isDisabled?: boolean
  /** Acts on each press of a double tap, as a stepper must. */
  isRepeatable?: boolean
  style?: StyleProp<ViewStyle>
}

const ICON_COLORS = {
  outlined: 'textPrimary',
  filled: 'background',
  plain: 'textSecondary',
} as const

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = ICON_COLORS[variant],
  isDisabled,
  isRepeatable,
  style,
}: IconButtonProps) {
  const { colors } = useTheme()
  const variantStyles = {
    outlined: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
    filled: { backgroundColor: colors.textPrimary },
    plain: undefined,
  }
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], style]}
    >
      <Icon icon={icon} size={variant === 'plain' ? 18 : 20} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
})
