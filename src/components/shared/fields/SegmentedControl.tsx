import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { layout, radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

type SegmentedControlProps<Value> = {
  /** Names the group for screen readers. */
  label: string
  options: readonly { value: Value; label: string; icon?: LucideIcon }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme()
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        const color = isSelected ? 'background' : 'textSecondary'
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.textPrimary }]}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <AppText variant="control" color={color} style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderWidth: 1, borderRadius: radii.pill },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
})
