import { useController } from 'react-hook-form'

import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { DateField } from '@/components/shared/fields/DateField'
import { DatePresetChips } from '@/components/shared/fields/DatePresetChips'
import { Field } from '@/components/shared/fields/Field'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { FormSheet } from '@/components/shared/forms/FormSheet'
import { FOLLOW_UP_OWNER_OPTIONS } from '@/constants/followUpOwners'
import { EXTRACTION_KINDS } from '@/constants/notes'
import { useRecordForm } from '@/hooks/forms/useRecordForm'
import { useNoteContacts } from '@/hooks/meetings/useNoteContacts'
import { useAccount } from '@/hooks/session/useAccount'
import { useToday } from '@/hooks/shared/useToday'
import { addItem, isFollowUpKind, itemFormSchema, updateItem } from '@/services/notes/extractions'
import type { ExtractionKind, NoteItem, VoiceNote } from '@/types/notes'

const KINDS: ExtractionKind[] = ['followup', 'date', 'interest', 'context']

type ItemFormSheetProps = {
  note: VoiceNote
  /** Null adds an item. */
  item: NoteItem | null
  isVisible: boolean
  onClose: () => void
}

export function ItemFormSheet({ note, item, isVisible, onClose }: ItemFormSheetProps) {
  const account = useAccount()
  const today = useToday()
  const form = useRecordForm({
    target: {
      formName: 'item',
      recordId: item?.id,
      voiceNoteId: note.id,
      contactId: note.contactId,
    },
    schema: itemFormSchema,
    initialValues: {
      contactId: item?.contactId ?? note.contactId,
      kind: item?.kind ?? 'followup',
      text: item?.text ?? '',
      dueDate: item?.dueDate ?? null,
      owner: item?.owner ?? 'user',
    },
    isOpen: isVisible,
    save: (values, changedValues) =>
      item ? updateItem(account, item, changedValues) : addItem(account, note, values),
    onSaved: () => onClose(),
  })
  const { control } = form
  const noteContacts = useNoteContacts(note)
  const { field: contactId } = useController({ control, name: 'contactId' })
  const { field: kind } = useController({ control, name: 'kind' })
  const { field: owner } = useController({ control, name: 'owner' })
  const { field: dueDate, fieldState: dueDateState } = useController({ control, name: 'dueDate' })

  return (
    <FormSheet
      form={form}
      isVisible={isVisible}
      title={item ? 'Edit item' : 'Add an item'}
      submitLabel={item ? 'Update item' : 'Add item'}
      onClose={onClose}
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
      {noteContacts.length > 1 && (
        <Field label="Who it's about">
          <ChipRow>
            {noteContacts.map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === contactId.value}
                onPress={() => contactId.onChange(id)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {kind.value === 'followup' && (
        <SegmentedControl
          label="Who does it"
          options={FOLLOW_UP_OWNER_OPTIONS}
          value={owner.value}
          onChange={owner.onChange}
        />
      )}
      {isFollowUpKind(kind.value) && (
        <>
          <DateField
            label="When"
            value={dueDate.value}
            minimumDate={today}
            error={dueDateState.error?.message}
            onChange={dueDate.onChange}
            onClear={() => dueDate.onChange(null)}
          />
          <DatePresetChips value={dueDate.value} onChange={dueDate.onChange} />
        </>
      )}
    </FormSheet>
  )
}
