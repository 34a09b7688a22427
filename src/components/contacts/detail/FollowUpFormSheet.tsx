import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import Trash from 'lucide-react-native/icons/trash'
import { Controller, useForm } from 'react-hook-form'

import { Button } from '@/components/shared/buttons/Button'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { DateField } from '@/components/shared/fields/DateField'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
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
  /** The follow-up to edit. Without it the sheet creates one. */
  followUp?: FollowUp
  isVisible: boolean
  onClose: () => void
}

function FollowUpForm({ contactId, followUp, isVisible, onClose }: FollowUpFormSheetProps) {
  const account = useAccount()
  const today = useToday()
  const writeWithUndo = useUndoableWrite()
  const { control, handleSubmit, formState } = useForm<FollowUpValues>({
    resolver: zodResolver(followUpFormSchema),
    defaultValues: { text: followUp?.text ?? '', dueDate: followUp?.dueDate ?? null },
  })
  const save = useMutation({
    mutationFn: (values: FollowUpValues) =>
      followUp
        ? updateFollowUp(account, followUp.id, values)
        : createFollowUp(account, contactId, values),
    onSuccess: () => onClose(),
  })
  const submit = handleSubmit((values) => save.mutate(values))

  function removeFollowUp(followUpId: string) {
    onClose()
    void writeWithUndo(deleteFollowUp(account, followUpId), 'Follow-up deleted')
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={followUp ? 'Edit follow-up' : 'New follow-up'}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label="Save follow-up" hasArrow isLoading={save.isPending} onPress={submit} />
      }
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
        name="dueDate"
        render={({ field, fieldState }) => (
          <DateField
            label="Due"
            hint="It shows on Today from two days before."
            error={fieldState.error?.message}
            value={field.value}
            minimumDate={today}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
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
      <SaveErrorNotice error={save.error} />
    </Sheet>
  )
}

export function FollowUpFormSheet(props: FollowUpFormSheetProps) {
  return <FollowUpForm key={useOpenCount(props.isVisible)} {...props} />
}
