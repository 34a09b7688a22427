import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { layout, radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

import { RadioGroup } from './RadioGroup'

type SegmentedControlProps<Value> = {
  /** Names the group for screen readers. */
  label: string
  options: readonly { value: Value; label: string; icon?: LucideIcon }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  const { colors } = useTheme()
  return (
    <RadioGroup
      {...props}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      getOptionStyle={(isSelected) => [
        styles.segment,
        isSelected && { backgroundColor: colors.textPrimary },
      ]}
      renderOption={({ label, icon }, isSelected) => {
        const color = isSelected ? 'background' : 'textSecondary'
        return (
          <>
            {icon && <Icon icon={icon} size={16} color={color} />}
            <AppText variant="control" color={color} style={styles.label}>
              {label}
            </AppText>
          </>
        )
      }}
    />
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
