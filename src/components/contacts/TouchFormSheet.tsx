import Trash from 'lucide-react-native/icons/trash'
import { useController } from 'react-hook-form'
import { z } from 'zod'

import { OpenFollowUpsField } from '@/components/followUps/OpenFollowUpsField'
import { Button } from '@/components/shared/buttons/Button'
import { DateField } from '@/components/shared/fields/DateField'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { FormSheet } from '@/components/shared/forms/FormSheet'
import type { SheetProps } from '@/components/shared/overlays/Sheet'
import { MAX_LENGTHS } from '@/constants/fieldLimits'
import { useRecordForm } from '@/hooks/forms/useRecordForm'
import { useToday } from '@/hooks/shared/useToday'
import type { TouchDetails } from '@/services/contacts/touches'
import { zTouchRecord } from '@/types/generated/zod.gen'
import { toggleValue } from '@/utils/toggleValue'

import { ChannelPicker } from './ChannelPicker'
import { OtherContactsField } from './OtherContactsField'

const touchFormSchema = z.object({
  channel: zTouchRecord.shape.channel,
  date: z.string(),
  note: z.string().trim(),
  otherContactIds: z.array(z.string()),
  completedFollowUpIds: z.array(z.string()),
})

export type TouchFormValues = z.infer<typeof touchFormSchema>

type TouchFormSheetProps = Pick<SheetProps, 'isVisible' | 'title' | 'subtitle' | 'onClose'> & {
  contactId: string
  /** The touch to edit. Absent when the sheet logs a new one. */
  touchId?: string
  initialDetails: TouchDetails
  submitLabel: string
  onSubmit: (values: TouchFormValues, changedValues: Partial<TouchFormValues>) => Promise<void>
  onDelete?: () => void
}

export function TouchFormSheet(props: TouchFormSheetProps) {
  const { contactId, touchId, initialDetails, onSubmit, onDelete, ...sheetProps } = props
  const today = useToday()
  const form = useRecordForm({
    target: { formName: 'touch', recordId: touchId, contactId },
    schema: touchFormSchema,
    initialValues: {
      channel: initialDetails.channel,
      date: initialDetails.date ?? today,
      note: initialDetails.note ?? '',
      otherContactIds: [],
      completedFollowUpIds: [],
    },
    isOpen: sheetProps.isVisible,
    save: onSubmit,
    onSaved: () => sheetProps.onClose(),
  })
  const { control } = form
  const { field: channel } = useController({ control, name: 'channel' })
  const { field: date } = useController({ control, name: 'date' })
  const { field: otherIds } = useController({ control, name: 'otherContactIds' })
  const { field: completedIds } = useController({ control, name: 'completedFollowUpIds' })
  const toggleContact = (id: string) => otherIds.onChange(toggleValue(otherIds.value, id))
  const dateError = date.value > today ? 'Choose today or an earlier date' : undefined

  function requestDeletion() {
    form.input.clear()
    sheetProps.onClose()
    onDelete?.()
  }

  return (
    <FormSheet {...sheetProps} form={form} isSubmitDisabled={Boolean(dateError)}>
      <ChannelPicker value={channel.value} onChange={channel.onChange} />
      {!touchId && (
        <OpenFollowUpsField
          contactIds={[contactId, ...otherIds.value]}
          checkedIds={completedIds.value}
          onChange={completedIds.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What did you talk about?"
        multiline
        maxLength={MAX_LENGTHS.touchNote}
      />
      <DateField
        label="When"
        value={date.value}
        maximumDate={today}
        error={dateError}
        onChange={date.onChange}
      />
      {!touchId && (
        <OtherContactsField
          contactId={contactId}
          otherContactIds={otherIds.value}
          hint="Everyone gets this touch, with its note."
          onAdd={({ id }) => toggleContact(id)}
          onRemove={toggleContact}
        />
      )}
      {onDelete && (
        <Button label="Delete touch" variant="quiet" icon={Trash} onPress={requestDeletion} />
      )}
    </FormSheet>
  )
}
