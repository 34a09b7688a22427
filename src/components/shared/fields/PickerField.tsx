import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState } from 'react'
import { Keyboard, Platform } from 'react-native'

import { Field, type FieldProps } from '@/components/shared/fields/Field'
import { FieldButton } from '@/components/shared/fields/FieldButton'
import { OptionPicker, type OptionPickerProps } from '@/components/shared/fields/OptionPicker'

/** A labelled picker. On iOS the wheel is tall, so it stays collapsed until the field is pressed. */
export function PickerField<Value extends string | number>({
  hint,
  error,
  ...pickerProps
}: FieldProps & OptionPickerProps<Value>) {
  const { label, options, value } = pickerProps
  const [isExpanded, setIsExpanded] = useState(false)
  const isCollapsible = Platform.OS === 'ios'

  function toggleWheel() {
    Keyboard.dismiss()
    setIsExpanded(!isExpanded)
  }

  return (
    <Field label={label} hint={hint} error={error}>
      {isCollapsible && (
        <FieldButton
          label={label}
          text={options.find((option) => option.value === value)?.label ?? ''}
          icon={isExpanded ? ChevronUp : ChevronDown}
          onPress={toggleWheel}
        />
      )}
      {(isExpanded || !isCollapsible) && <OptionPicker {...pickerProps} />}
    </Field>
  )
}
