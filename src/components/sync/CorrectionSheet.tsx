import { FormTextField } from '@/components/shared/fields/FormTextField'
import { FormSheet } from '@/components/shared/forms/FormSheet'
import { useRecordForm } from '@/hooks/forms/useRecordForm'
import { useAccount } from '@/hooks/session/useAccount'
import { usePhoneRegion } from '@/hooks/settings/usePhoneRegion'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { type FailedEdit, restoreCorrectedEdit } from '@/services/sync/unsentChanges'
import { createCorrectionSchema } from '@/services/unsentChanges/correctionForm'
import type { ChangeDescription } from '@/services/unsentChanges/describeChange'
import { listRefusedFields } from '@/services/unsentChanges/fieldValues'

type CorrectionSheetProps = {
  failure: FailedEdit
  description: ChangeDescription
  isVisible: boolean
  onClose: () => void
}

function CorrectionForm({ failure, description, isVisible, onClose }: CorrectionSheetProps) {
  const account = useAccount()
  const phoneRegion = usePhoneRegion()
  const typedValues = description.values.filter(({ input }) => input)
  const form = useRecordForm({
    target: { formName: 'correction', recordId: failure.edit.editId },
    schema: createCorrectionSchema(typedValues, phoneRegion),
    initialValues: Object.fromEntries(typedValues.map(({ field, text }) => [field, text])),
    isOpen: isVisible,
    save(corrections) {
      // A refused field that has no input here is left out, so that the rest can be saved.
      const omissions = listRefusedFields(failure.edit.error).map((field) => [field, undefined])
      return restoreCorrectedEdit(account, failure, {
        ...Object.fromEntries(omissions),
        ...corrections,
      })
    },
    onSaved: () => onClose(),
  })

  return (
    <FormSheet
      form={form}
      isVisible={isVisible}
      title="Edit and send again"
      subtitle={description.subject ?? description.title}
      submitLabel="Save and send"
      onClose={onClose}
    >
      {typedValues.map(({ field, label, input, isRefused }) => (
        <FormTextField
          key={field}
          control={form.control}
          name={field}
          label={label}
          hint={isRefused ? "This wasn't accepted. Change it or clear it." : undefined}
          autoFocus={isRefused}
          autoCapitalize={input === 'paragraph' ? 'sentences' : 'none'}
          multiline={input !== 'line'}
        />
      ))}
    </FormSheet>
  )
}

/** Edits the typed fields of a failed edit, and queues it again. */
export function CorrectionSheet(props: CorrectionSheetProps) {
  return <CorrectionForm key={useOpenCount(props.isVisible)} {...props} />
}
