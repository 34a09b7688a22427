import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { fonts, layout, radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { resolveTone } from '@/utils/colors'

type SidebarItemProps = {
  label: string
  icon: LucideIcon
  onPress: () => void
  isSelected?: boolean
  isSecondary?: boolean
  trailing?: ReactNode
  accessibilityLabel?: string
}

export function SidebarItem({ label, icon, isSelected, isSecondary, ...props }: SidebarItemProps) {
  const tone = resolveTone(useTheme(), 'primary')
  const idleColor = isSecondary ? 'textSecondary' : 'textPrimary'
  const color = isSelected ? 'accentText' : idleColor
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-current={isSelected ? 'page' : undefined}
      isRepeatable
      onPress={props.onPress}
      style={[styles.item, isSelected && { backgroundColor: tone.background }]}
    >
      <Icon icon={icon} color={color} />
      <AppText color={color} style={[styles.label, isSelected && styles.selectedLabel]}>
        {label}
      </AppText>
      {props.trailing}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  label: { flex: 1, fontFamily: fonts.medium, textTransform: 'lowercase' },
  selectedLabel: { fontFamily: fonts.semibold },
})
