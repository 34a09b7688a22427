import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { DateField } from '@/components/shared/fields/DateField'
import { TextField } from '@/components/shared/fields/TextField'
import { Sheet, type SheetProps } from '@/components/shared/overlays/Sheet'
import { MAX_LENGTHS } from '@/constants/fieldLimits'
import { useToday } from '@/hooks/shared/useToday'
import type { TouchDetails } from '@/services/contacts/touches'

import { ChannelPicker } from './ChannelPicker'

type TouchFormSheetProps = Pick<SheetProps, 'isVisible' | 'title' | 'subtitle' | 'onClose'> & {
  initialDetails: TouchDetails
  submitLabel: string
  onSubmit: (details: TouchDetails) => Promise<void>
  /** Shown below the fields. */
  children?: ReactNode
}

export function TouchFormSheet(props: TouchFormSheetProps) {
  const { initialDetails, submitLabel, onSubmit, children, ...sheetProps } = props
  const today = useToday()
  const initialNote = initialDetails.note ?? ''
  const [channel, setChannel] = useState(initialDetails.channel)
  const [date, setDate] = useState(initialDetails.date ?? today)
  const [note, setNote] = useState(initialNote)
  const save = useMutation({ mutationFn: onSubmit, onSuccess: () => sheetProps.onClose() })
  const dateError = date > today ? 'Choose today or an earlier date' : undefined

  return (
    <Sheet
      {...sheetProps}
      hasChanges={note !== initialNote}
      footer={
        <Button
          label={submitLabel}
          hasArrow
          isLoading={save.isPending}
          isDisabled={Boolean(dateError)}
          onPress={() => save.mutate({ channel, date, note })}
        />
      }
    >
      <ChannelPicker value={channel} onChange={setChannel} />
      <TextField
        label="Note"
        placeholder="What did you talk about?"
        multiline
        maxLength={MAX_LENGTHS.touchNote}
        value={note}
        onChangeText={setNote}
      />
      <DateField
        label="When"
        value={date}
        maximumDate={today}
        error={dateError}
        onChange={setDate}
      />
      {children}
      <SaveErrorNotice error={save.error} />
    </Sheet>
  )
}
