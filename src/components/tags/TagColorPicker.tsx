import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { Field } from '@/components/shared/fields/Field'
import { TAG_COLORS } from '@/constants/tagColors'
import { layout, lightTheme, radii } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

type TagColorPickerProps = { value: string; onChange: (color: string) => void }

export function TagColorPicker({ value, onChange }: TagColorPickerProps) {
  const { colors } = useTheme()
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.row}>
        {TAG_COLORS.map((color) => {
          const isSelected = color.hex === value
          return (
            <Touchable
              key={color.hex}
              role="radio"
              aria-label={color.name}
              aria-checked={isSelected}
              onPress={() => onChange(color.hex)}
              style={[
                styles.ring,
                { borderColor: isSelected ? colors.textPrimary : 'transparent' },
              ]}
            >
              <View aria-hidden style={[styles.swatch, { backgroundColor: color.hex }]}>
                {isSelected && <Check size={18} color={lightTheme.colors.surface} />}
              </View>
            </Touchable>
          )
        })}
      </View>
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
