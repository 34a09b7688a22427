import Trash from 'lucide-react-native/icons/trash'
import { Controller } from 'react-hook-form'

import { Button } from '@/components/shared/buttons/Button'
import { DateField } from '@/components/shared/fields/DateField'
import { DatePresetChips } from '@/components/shared/fields/DatePresetChips'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { FormSheet } from '@/components/shared/forms/FormSheet'
import { FOLLOW_UP_OWNER_OPTIONS } from '@/constants/followUpOwners'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useRecordForm } from '@/hooks/forms/useRecordForm'
import { useAccount } from '@/hooks/session/useAccount'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { useToday } from '@/hooks/shared/useToday'
import {
  createFollowUp,
  deleteFollowUp,
  followUpFormSchema,
  type FollowUpValues,
  updateFollowUp,
} from '@/services/contacts/followUps'
import type { FollowUp } from '@/types/contacts'

type FollowUpFormSheetProps = {
  contactId: string
  /** Shown where the contact is not obvious. */
  contactName?: string
  /** The follow-up to edit. Without it the sheet creates one. */
  followUp?: FollowUp
  /** The owner that a new follow-up starts with. */
  initialOwner?: FollowUp['owner']
  isVisible: boolean
  onSaved?: (values: FollowUpValues) => void
  onClose: () => void
}

function FollowUpForm(props: FollowUpFormSheetProps) {
  const { contactId, contactName, followUp, initialOwner = 'user', isVisible, onClose } = props
  const account = useAccount()
  const today = useToday()
  const writeWithUndo = useUndoableWrite()
  const form = useRecordForm({
    target: { formName: 'followUp', recordId: followUp?.id, contactId },
    schema: followUpFormSchema,
    initialValues: {
      text: followUp?.text ?? '',
      dueDate: followUp?.dueDate ?? null,
      owner: followUp?.owner ?? initialOwner,
    },
    isOpen: isVisible,
    save: async (values, changedValues) => {
      if (followUp) await updateFollowUp(account, followUp, changedValues)
      else await createFollowUp(account, contactId, values)
      return values
    },
    onSaved(values) {
      props.onSaved?.(values)
      onClose()
    },
  })
  const { control } = form

  function removeFollowUp(followUpId: string) {
    form.input.clear()
    onClose()
    void writeWithUndo(deleteFollowUp(account, followUpId), 'Follow-up deleted')
  }

  return (
    <FormSheet
      form={form}
      isVisible={isVisible}
      title={followUp ? 'Edit follow-up' : 'New follow-up'}
      subtitle={contactName}
      submitLabel="Save follow-up"
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label="What to do"
        placeholder="Send the pricing sheet"
        autoFocus={!followUp}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="owner"
        render={({ field }) => (
          <SegmentedControl
            label="Who does it"
            options={FOLLOW_UP_OWNER_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field, fieldState }) => (
          <>
            <DateField
              label="Due"
              hint="It shows on Today from two days before."
              error={fieldState.error?.message}
              value={field.value}
              minimumDate={today}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
            <DatePresetChips value={field.value} onChange={field.onChange} />
          </>
        )}
      />
      {followUp && (
        <Button
          label="Delete follow-up"
          variant="quiet"
          icon={Trash}
          onPress={() => removeFollowUp(followUp.id)}
        />
      )}
    </FormSheet>
  )
}

export function FollowUpFormSheet(props: FollowUpFormSheetProps) {
  return <FollowUpForm key={useOpenCount(props.isVisible)} {...props} />
}
