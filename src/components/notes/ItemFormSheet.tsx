import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import { useController, useForm } from 'react-hook-form'

import { Button } from '@/components/shared/buttons/Button'
import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { DateField } from '@/components/shared/fields/DateField'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { EXTRACTION_KINDS } from '@/constants/notes'
import { useAccount } from '@/hooks/session/useAccount'
import { useToday } from '@/hooks/shared/useToday'
import {
  addItem,
  isFollowUpKind,
  itemFormSchema,
  type ItemValues,
  updateItem,
} from '@/services/notes/extractions'
import type { Extraction, ExtractionKind, VoiceNote } from '@/types/notes'

const KINDS: ExtractionKind[] = ['followup', 'date', 'interest', 'context']

type ItemFormSheetProps = {
  note: VoiceNote
  /** Null adds an item. */
  item: Extraction | null
  isVisible: boolean
  onClose: () => void
}

export function ItemFormSheet({ note, item, isVisible, onClose }: ItemFormSheetProps) {
  const account = useAccount()
  const today = useToday()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: {
      kind: item?.kind ?? 'followup',
      text: item?.text ?? '',
      dueDate: item?.dueDate ?? null,
    },
  })
  const { field: kind } = useController({ control, name: 'kind' })
  const { field: dueDate } = useController({ control, name: 'dueDate' })
  const save = useMutation({
    mutationFn: (values: ItemValues) =>
      item ? updateItem(account, item.id, values) : addItem(account, note, values),
    onSuccess: () => onClose(),
  })

  return (
    <Sheet
      isVisible={isVisible}
      title={item ? 'Edit item' : 'Add an item'}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={item ? 'Update item' : 'Add item'}
          hasArrow
          isLoading={save.isPending || save.isSuccess}
          onPress={handleSubmit((values) => save.mutate(values))}
        />
      }
    >
      <ChipRow>
        {KINDS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={EXTRACTION_KINDS[value].label}
            isSelected={value === kind.value}
            onPress={() => kind.onChange(value)}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={control}
        name="text"
        label={kind.value === 'followup' ? 'What to do' : 'What to remember'}
        placeholder={EXTRACTION_KINDS[kind.value].example}
      />
      {isFollowUpKind(kind.value) && (
        <DateField
          label="When"
          value={dueDate.value}
          minimumDate={today}
          error={formState.errors.dueDate?.message}
          onChange={dueDate.onChange}
          onClear={() => dueDate.onChange(null)}
        />
      )}
      <SaveErrorNotice error={save.error} />
    </Sheet>
  )
}
