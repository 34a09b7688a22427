import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form'

import { TextField, type TextFieldProps } from '@/components/shared/fields/TextField'

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

/** A TextField bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...textFieldProps}
    />
  )
}
