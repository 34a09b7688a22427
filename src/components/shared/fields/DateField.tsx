import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/shared/buttons/IconButton'
import { DateInput } from '@/components/shared/fields/DateInput'
import type { DateInputProps } from '@/components/shared/fields/dateInputProps'
import { Field, type FieldProps } from '@/components/shared/fields/Field'

type DateFieldProps = FieldProps &
  DateInputProps & {
    /** Makes the date optional: shows a button that removes it. */
    onClear?: () => void
  }

export function DateField({ hint, error, onClear, ...inputProps }: DateFieldProps) {
  return (
    <Field label={inputProps.label} hint={hint} error={error}>
      <View style={styles.row}>
        <View style={styles.input}>
          <DateInput {...inputProps} />
        </View>
        {onClear && inputProps.value !== null && (
          <IconButton icon={X} label="Remove date" variant="plain" onPress={onClear} />
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  input: { flex: 1 },
})
