import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { type ColorName, fonts, layout, radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

type ChipProps = {
  label: string
  /** Without it the chip is static text. */
  onPress?: () => void
  isSelected?: boolean
  /** Use `checkbox` or `radio` when pressing the chip changes `isSelected` directly. */
  role?: 'button' | 'checkbox' | 'radio'
  icon?: LucideIcon
  iconColor?: ColorName
  trailingIcon?: LucideIcon
  /** `large` is for chips that are a screen's main controls. */
  size?: 'regular' | 'large'
  accessibilityLabel?: string
}

export function Chip(props: ChipProps) {
  const { label, onPress, isSelected = false, role = 'button', icon, trailingIcon } = props
  const { colors } = useTheme()
  const contentColor = isSelected ? 'background' : 'textPrimary'
  const style = [
    styles.chip,
    props.size === 'large' && styles.large,
    isSelected
      ? { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary }
      : { backgroundColor: colors.surface, borderColor: colors.outline },
  ]
  const content = (
    <>
      {icon && <Icon icon={icon} size={15} color={props.iconColor ?? contentColor} />}
      <AppText variant="control" color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={contentColor} />}
    </>
  )

  if (!onPress) return <View style={style}>{content}</View>
  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  )
}

/** A wrapping row of chips or pills. */
export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  large: { minHeight: layout.touchTarget },
  label: { flexShrink: 1, fontFamily: fonts.medium },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
})
