import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import { useForm } from 'react-hook-form'

import { MissingRecordScreen } from '@/components/notes/MissingRecordScreen'
import { NoteExamples } from '@/components/notes/NoteExamples'
import { NoteHeader } from '@/components/notes/NoteHeader'
import { Button } from '@/components/shared/buttons/Button'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { useRecord } from '@/hooks/data/useRecord'
import { useDiscardGuard } from '@/hooks/navigation/useDiscardGuard'
import { useAccount } from '@/hooks/session/useAccount'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { noteFormSchema, type NoteValues, saveTypedNote } from '@/services/notes/voiceNotes'
import type { RootScreenProps } from '@/types/navigation'

export function TypeNoteScreen({ route, navigation }: RootScreenProps<'TypeNote'>) {
  const { contactId } = route.params
  const account = useAccount()
  const contact = useRecord('contacts', contactId)
  const { isDesktop } = useBreakpoint()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: '' },
  })
  const { allowLeaving } = useDiscardGuard(formState.isDirty)
  const save = useMutation({
    mutationFn: ({ text }: NoteValues) => saveTypedNote(account, contactId, text),
    onSuccess(voiceNoteId) {
      allowLeaving()
      navigation.replace('NoteReview', { voiceNoteId })
    },
  })

  if (!contact.data) return <MissingRecordScreen query={contact} title="Contact not found" />
  return (
    <Screen
      header={<NoteHeader contactId={contactId} />}
      footer={
        <Button
          label="Save note"
          hasArrow
          isLoading={save.isPending || save.isSuccess}
          onPress={handleSubmit((values) => save.mutate(values))}
        />
      }
    >
      <ScreenTitle title="How did it go?" />
      <FormTextField
        control={control}
        name="text"
        label="Note"
        placeholder="Write it the way you'd say it"
        hint={isDesktop ? undefined : "Your keyboard's dictation works here too."}
        autoFocus
        multiline
        numberOfLines={7}
      />
      <SaveErrorNotice error={save.error} />
      <NoteExamples />
    </Screen>
  )
}
