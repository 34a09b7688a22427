import { Button } from '@/components/shared/buttons/Button'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { Sheet, type SheetProps } from '@/components/shared/overlays/Sheet'
import type { RecordFormState } from '@/hooks/forms/useRecordForm'

import { RestoredInputNotice } from './RestoredInputNotice'

type FormSheetProps = Omit<SheetProps, 'footer' | 'hasChanges' | 'onSubmit'> & {
  form: RecordFormState
  submitLabel: string
  isSubmitDisabled?: boolean
}

/** The sheet around the fields of a `useRecordForm` form. */
export function FormSheet(props: FormSheetProps) {
  const { form, submitLabel, isSubmitDisabled, onClose, children, ...sheetProps } = props

  function discardAndClose() {
    form.input.clear()
    onClose()
  }

  return (
    <Sheet
      {...sheetProps}
      hasChanges={form.hasChanges}
      onClose={discardAndClose}
      onSubmit={isSubmitDisabled ? undefined : form.submit}
      footer={
        <Button
          label={submitLabel}
          hasArrow
          isLoading={form.isSaving}
          isDisabled={isSubmitDisabled}
          onPress={form.submit}
        />
      }
    >
      <RestoredInputNotice input={form.input} />
      {children}
      <SaveErrorNotice error={form.saveError} />
    </Sheet>
  )
}
