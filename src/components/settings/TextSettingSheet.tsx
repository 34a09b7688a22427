import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { TextField, type TextFieldProps } from '@/components/shared/fields/TextField'
import { Sheet, type SheetProps } from '@/components/shared/overlays/Sheet'
import { MAX_LENGTHS } from '@/constants/fieldLimits'
import { useUpdateUser } from '@/hooks/settings/useUpdateUser'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { formatNumber } from '@/utils/text'

type TextSettingSheetProps = Pick<SheetProps, 'isVisible' | 'title' | 'subtitle' | 'onClose'> & {
  fieldName: 'displayName' | 'voiceSample'
  initialText: string
  inputProps: TextFieldProps
}

function TextSettingForm(props: TextSettingSheetProps) {
  const { fieldName, initialText, inputProps, ...sheetProps } = props
  const [text, setText] = useState(initialText)
  const update = useUpdateUser()
  const maxLength = MAX_LENGTHS[fieldName]
  const excessLength = text.trim().length - maxLength

  function saveText() {
    if (excessLength > 0) return
    update.mutate({ [fieldName]: text.trim() }, { onSuccess: () => sheetProps.onClose() })
  }

  return (
    <Sheet
      {...sheetProps}
      hasChanges={text !== initialText}
      footer={
        <Button
          label="Save"
          hasArrow
          isLoading={update.isPending}
          isDisabled={excessLength > 0}
          onPress={saveText}
        />
      }
    >
      <TextField
        {...inputProps}
        autoFocus
        value={text}
        error={
          excessLength > 0
            ? `Use at most ${formatNumber(maxLength)} characters (${excessLength} over)`
            : undefined
        }
        onChangeText={setText}
        onSubmitEditing={inputProps.multiline ? undefined : saveText}
      />
      <SaveErrorNotice error={update.error} />
    </Sheet>
  )
}

export function TextSettingSheet(props: TextSettingSheetProps) {
  return <TextSettingForm key={useOpenCount(props.isVisible)} {...props} />
}
