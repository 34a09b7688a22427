import { Controller } from 'react-hook-form'

import { FormTextField } from '@/components/shared/fields/FormTextField'
import { FormSheet } from '@/components/shared/forms/FormSheet'
import { useTags } from '@/hooks/contacts/useTags'
import { useRecordForm } from '@/hooks/forms/useRecordForm'
import { useAccount } from '@/hooks/session/useAccount'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import {
  createTag,
  createTagFormSchema,
  pickUnusedColor,
  updateTag,
} from '@/services/contacts/tags'
import type { Tag } from '@/types/contacts'

import { TagColorPicker } from './TagColorPicker'

type TagFormSheetProps = {
  isVisible: boolean
  /** The tag to edit. Without it the sheet creates one. */
  tag?: Tag
  onCreated?: (tag: Pick<Tag, 'id' | 'name'>) => void
  onClose: () => void
}

function TagForm({ isVisible, tag, onCreated, onClose }: TagFormSheetProps) {
  const account = useAccount()
  const otherTags = (useTags().data ?? []).filter(({ id }) => id !== tag?.id)
  const form = useRecordForm({
    target: { formName: 'tag', recordId: tag?.id },
    schema: createTagFormSchema(otherTags),
    initialValues: { name: tag?.name ?? '', color: tag?.color ?? pickUnusedColor(otherTags) },
    isOpen: isVisible,
    async save(values, changedValues) {
      if (tag) return updateTag(account, tag, changedValues)
      const id = await createTag(account, values)
      onCreated?.({ id, name: values.name })
    },
    onSaved: () => onClose(),
  })
  const { control, submit } = form

  return (
    <FormSheet
      form={form}
      isVisible={isVisible}
      title={tag ? 'Edit tag' : 'New tag'}
      submitLabel="Save tag"
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Tag name"
        placeholder="Client, Referrer, Book club"
        autoFocus={!tag}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <TagColorPicker value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  )
}

export function TagFormSheet(props: TagFormSheetProps) {
  return <TagForm key={useOpenCount(props.isVisible)} {...props} />
}
