import { StackActions, useNavigation } from '@react-navigation/native'

import { NoteMeetingNotice } from '@/components/meetings/NoteMeetingNotice'
import { Button } from '@/components/shared/buttons/Button'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { RestoredInputNotice } from '@/components/shared/forms/RestoredInputNotice'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { useRecordForm } from '@/hooks/forms/useRecordForm'
import { useMeetingLink } from '@/hooks/meetings/useMeetingLink'
import { useDiscardGuard } from '@/hooks/navigation/useDiscardGuard'
import { useAccount } from '@/hooks/session/useAccount'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { noteFormSchema, saveTypedNote } from '@/services/notes/voiceNotes'

import { NoteExamples } from './NoteExamples'
import { NoteHeader } from './NoteHeader'

export function TypedNoteForm({ contactId, meetingId }: { contactId: string; meetingId?: string }) {
  const account = useAccount()
  const navigation = useNavigation()
  const { isDesktop } = useBreakpoint()
  const { meeting, linkNote } = useMeetingLink(contactId, meetingId)
  const form = useRecordForm({
    target: { formName: 'note', contactId },
    schema: noteFormSchema,
    initialValues: { text: '' },
    save: ({ text }) => saveTypedNote(account, contactId, text),
    onSaved(voiceNoteId): void {
      linkNote(voiceNoteId)
      allowLeaving()
      navigation.dispatch(StackActions.replace('NoteReview', { voiceNoteId }))
    },
  })
  const { allowLeaving } = useDiscardGuard(form.hasChanges, { onDiscard: form.input.clear })

  return (
    <Screen
      onSubmit={form.submit}
      header={<NoteHeader contactId={contactId} />}
      footer={<Button label="Save note" hasArrow isLoading={form.isSaving} onPress={form.submit} />}
    >
      <ScreenTitle title="How did it go?" />
      {meeting && <NoteMeetingNotice meeting={meeting} />}
      <RestoredInputNotice input={form.input} />
      <FormTextField
        control={form.control}
        name="text"
        label="Note"
        placeholder="Write it the way you'd say it"
        hint={isDesktop ? undefined : "Your keyboard's dictation works here too."}
        autoFocus
        multiline
        numberOfLines={7}
      />
      <SaveErrorNotice error={form.saveError} />
      <NoteExamples />
    </Screen>
  )
}
