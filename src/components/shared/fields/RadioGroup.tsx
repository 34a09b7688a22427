import type { ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'

type RadioOption = { value: string | number; label: string }

type RadioGroupProps<Option extends RadioOption> = {
  /** Names the group for screen readers. */
  label: string
  options: readonly Option[]
  value: Option['value']
  onChange: (value: Option['value']) => void
  style: StyleProp<ViewStyle>
  getOptionStyle: (isSelected: boolean) => StyleProp<ViewStyle>
  renderOption: (option: Option, isSelected: boolean) => ReactNode
}

/** The behaviour and accessibility roles of a single choice. The caller gives it its look. */
export function RadioGroup<Option extends RadioOption>(props: RadioGroupProps<Option>) {
  const { label, options, value, onChange, style, getOptionStyle, renderOption } = props
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={getOptionStyle(isSelected)}
          >
            {renderOption(option, isSelected)}
          </Touchable>
        )
      })}
    </View>
  )
}
