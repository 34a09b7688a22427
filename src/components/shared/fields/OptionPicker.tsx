import { Picker } from '@react-native-picker/picker'
import { Platform, StyleSheet, View } from 'react-native'

import { fonts, radii, spacing, typography } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

export type OptionPickerProps<Value> = {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

/** The platform's own picker: a wheel on iOS, and a drop-down on Android and the desktop. */
export function OptionPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionPickerProps<Value>) {
  const { colors } = useTheme()
  const colorStyle = { color: colors.textPrimary, backgroundColor: colors.surface }

  // Browsers report every value as a string, so the option is looked up by its index.
  function selectOption(_value: Value, index: number) {
    const option = options[index]
    if (option) onChange(option.value)
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <Picker
        // The native pickers do not forward aria-label.
        accessibilityLabel={label}
        testID={`picker-${label}`}
        mode="dropdown"
        selectedValue={value}
        onValueChange={selectOption}
        dropdownIconColor={colors.textSecondary}
        itemStyle={[styles.wheelItem, { color: colors.textPrimary }]}
        style={[Platform.OS === 'web' && styles.select, colorStyle]}
      >
        {options.map((option) => (
          <Picker.Item
            key={option.value}
            label={option.label}
            value={option.value}
            fontFamily={fonts.regular}
            style={colorStyle}
          />
        ))}
      </Picker>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radii.control, overflow: 'hidden' },
  wheelItem: { height: 160, fontFamily: fonts.regular, fontSize: 17 },
  select: {
    height: 46,
    marginRight: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 0,
    borderRadius: radii.control,
    fontFamily: fonts.regular,
    fontSize: typography.input.fontSize,
    outlineOffset: -2,
    cursor: 'pointer',
  },
})
