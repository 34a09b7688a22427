import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import { Controller, useForm } from 'react-hook-form'

import { Button } from '@/components/shared/buttons/Button'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { TAG_COLORS } from '@/constants/tagColors'
import { useTags } from '@/hooks/contacts/useTags'
import { useAccount } from '@/hooks/session/useAccount'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { createTag, createTagFormSchema, type TagValues, updateTag } from '@/services/contacts/tags'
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
  const unusedColor =
    TAG_COLORS.find(({ hex }) => otherTags.every(({ color }) => color !== hex)) ?? TAG_COLORS[0]
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTagFormSchema(otherTags)),
    defaultValues: { name: tag?.name ?? '', color: tag?.color ?? unusedColor.hex },
  })
  const save = useMutation({
    async mutationFn(values: TagValues) {
      if (tag) return updateTag(account, tag.id, values)
      const id = await createTag(account, values)
      onCreated?.({ id, name: values.name })
    },
    onSuccess: () => onClose(),
  })
  const submit = handleSubmit((values) => save.mutate(values))

  return (
    <Sheet
      isVisible={isVisible}
      title={tag ? 'Edit tag' : 'New tag'}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save tag" hasArrow isLoading={save.isPending} onPress={submit} />}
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
      <SaveErrorNotice error={save.error} />
    </Sheet>
  )
}

export function TagFormSheet(props: TagFormSheetProps) {
  return <TagForm key={useOpenCount(props.isVisible)} {...props} />
}
