import Plus from 'lucide-react-native/icons/plus'
import { useRef } from 'react'
import { useController } from 'react-hook-form'

import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { Field } from '@/components/shared/fields/Field'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { FormSheet } from '@/components/shared/forms/FormSheet'
import { TEMPLATE_FIELD_LABELS } from '@/constants/drafts'
import { useRecordForm } from '@/hooks/forms/useRecordForm'
import { useAccount } from '@/hooks/session/useAccount'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { createTemplate, templateFormSchema, updateTemplate } from '@/services/templates/templates'
import type { DraftTemplate, DraftText } from '@/types/drafts'

export type TemplateFormSheetProps = {
  isVisible: boolean
  /** The template to edit. Without it the sheet creates one. */
  template?: DraftTemplate
  /** What a new template starts with. */
  initialText?: DraftText
  /** Says how `initialText` differs from the draft that it came from. */
  textHint?: string
  onClose: () => void
}

function TemplateForm(props: TemplateFormSheetProps) {
  const { isVisible, template, initialText, textHint, onClose } = props
  const account = useAccount()
  const { showSnackbar } = useSnackbar()
  const text = template ?? initialText
  const form = useRecordForm({
    target: { formName: 'template', recordId: template?.id },
    schema: templateFormSchema,
    initialValues: {
      name: template?.name ?? '',
      subject: text?.subject ?? '',
      body: text?.body ?? '',
    },
    isOpen: isVisible,
    save: (values, changedValues) =>
      template ? updateTemplate(account, template, changedValues) : createTemplate(account, values),
    onSaved() {
      onClose()
      showSnackbar('Template saved')
    },
  })
  const { control } = form
  const { field: body } = useController({ control, name: 'body' })
  const selection = useRef<{ start: number; end: number }>(null)

  function insertField(name: string) {
    const field = `{${name}}`
    const { start, end } = selection.current ?? { start: body.value.length, end: body.value.length }
    body.onChange(body.value.slice(0, start) + field + body.value.slice(end))
    selection.current = { start: start + field.length, end: start + field.length }
  }

  return (
    <FormSheet
      form={form}
      isVisible={isVisible}
      title={template ? 'Edit template' : 'New template'}
      submitLabel="Save template"
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Template name"
        placeholder="Quarterly check-in"
        autoFocus={!template}
      />
      <FormTextField control={control} name="subject" label="Email subject" />
      <FormTextField
        control={control}
        name="body"
        label="Template text"
        hint={textHint}
        placeholder="Hi {first name},"
        multiline
        numberOfLines={8}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
      />
      <Field
        label="Insert a field"
        hint="If someone lacks a field, we write around it. To choose the words yourself: {company|your team}"
      >
        <ChipRow>
          {Object.entries(TEMPLATE_FIELD_LABELS).map(([name, label]) => (
            <Chip
              key={name}
              label={label}
              accessibilityLabel={`Insert ${name}`}
              icon={Plus}
              size="large"
              onPress={() => insertField(name)}
            />
          ))}
        </ChipRow>
      </Field>
    </FormSheet>
  )
}

export function TemplateFormSheet(props: TemplateFormSheetProps) {
  return <TemplateForm key={useOpenCount(props.isVisible)} {...props} />
}
