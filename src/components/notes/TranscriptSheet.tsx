import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import { useForm } from 'react-hook-form'

import { Button } from '@/components/shared/buttons/Button'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { useAccount } from '@/hooks/session/useAccount'
import { correctTranscript, noteFormSchema, type NoteValues } from '@/services/notes/voiceNotes'
import type { VoiceNote } from '@/types/notes'

type TranscriptSheetProps = { note: VoiceNote; isVisible: boolean; onClose: () => void }

export function TranscriptSheet({ note, isVisible, onClose }: TranscriptSheetProps) {
  const account = useAccount()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: note.transcript ?? '' },
  })
  const save = useMutation({
    async mutationFn({ text }: NoteValues) {
      if (text !== note.transcript) await correctTranscript(account, note.id, text)
    },
    onSuccess: () => onClose(),
  })

  return (
    <Sheet
      isVisible={isVisible}
      title={note.transcript ? 'Edit the text' : 'Type what you said'}
      subtitle={note.transcript ? "Items you haven't saved yet will be replaced." : undefined}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={note.transcript ? 'Extract again' : 'Find items'}
          hasArrow
          isLoading={save.isPending}
          onPress={handleSubmit((values) => save.mutate(values))}
        />
      }
    >
      <FormTextField control={control} name="text" label="Note" multiline numberOfLines={7} />
      <SaveErrorNotice error={save.error} />
    </Sheet>
  )
}
