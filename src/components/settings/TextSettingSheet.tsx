import { useController } from 'react-hook-form'
import { z } from 'zod'

import { TextField, type TextFieldProps } from '@/components/shared/fields/TextField'
import { FormSheet } from '@/components/shared/forms/FormSheet'
import type { SheetProps } from '@/components/shared/overlays/Sheet'
import { MAX_LENGTHS } from '@/constants/fieldLimits'
import { useRecordForm } from '@/hooks/forms/useRecordForm'
import { useUpdateUser } from '@/hooks/settings/useUpdateUser'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { formatNumber } from '@/utils/text'

const textFormSchema = z.object({ text: z.string().trim() })

type TextSettingSheetProps = Pick<SheetProps, 'isVisible' | 'title' | 'subtitle' | 'onClose'> & {
  fieldName: 'displayName' | 'voiceSample'
  initialText: string
  inputProps: TextFieldProps
}

function TextSettingForm(props: TextSettingSheetProps) {
  const { fieldName, initialText, inputProps, ...sheetProps } = props
  const update = useUpdateUser()
  const form = useRecordForm({
    target: { formName: fieldName },
    schema: textFormSchema,
    initialValues: { text: initialText },
    isOpen: sheetProps.isVisible,
    async save(_values, changedValues) {
      if ('text' in changedValues) await update.mutateAsync({ [fieldName]: changedValues.text })
    },
    onSaved: () => sheetProps.onClose(),
  })
  const { field: text } = useController({ control: form.control, name: 'text' })
  const maxLength = MAX_LENGTHS[fieldName]
  const excessLength = text.value.trim().length - maxLength

  function saveText() {
    if (excessLength <= 0) void form.submit()
  }

  return (
    <FormSheet {...sheetProps} form={form} submitLabel="Save" isSubmitDisabled={excessLength > 0}>
      <TextField
        {...inputProps}
        autoFocus
        value={text.value}
        error={
          excessLength > 0
            ? `Use at most ${formatNumber(maxLength)} characters (${excessLength} over)`
            : undefined
        }
        onChangeText={text.onChange}
        onSubmitEditing={inputProps.multiline ? undefined : saveText}
      />
    </FormSheet>
  )
}

export function TextSettingSheet(props: TextSettingSheetProps) {
  return <TextSettingForm key={useOpenCount(props.isVisible)} {...props} />
}
