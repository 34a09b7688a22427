import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'

import { Field } from '@/components/shared/fields/Field'
import { RadioGroup } from '@/components/shared/fields/RadioGroup'
import { TAG_COLORS } from '@/constants/tagColors'
import { layout, lightTheme, radii } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

type TagColorPickerProps = { value: string; onChange: (color: string) => void }

const OPTIONS = TAG_COLORS.map(({ hex, name }) => ({ value: hex as string, label: name, hex }))

export function TagColorPicker({ value, onChange }: TagColorPickerProps) {
  const { colors } = useTheme()
  return (
    <Field label="Colour">
      <RadioGroup
        label="Colour"
        options={OPTIONS}
        value={value}
        onChange={onChange}
        style={styles.row}
        getOptionStyle={(isSelected) => [
          styles.ring,
          { borderColor: isSelected ? colors.textPrimary : 'transparent' },
        ]}
        renderOption={({ hex }, isSelected) => (
          <View aria-hidden style={[styles.swatch, { backgroundColor: hex }]}>
            {isSelected && <Check size={18} color={lightTheme.colors.surface} />}
          </View>
        )}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  ring: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
})
