import { StackActions, useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Lock from 'lucide-react-native/icons/lock'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { usePlan } from '@/hooks/billing/usePlan'
import { useRecord } from '@/hooks/data/useRecord'
import { useAccount } from '@/hooks/session/useAccount'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { deleteNote, retryNote } from '@/services/notes/voiceNotes'
import type { VoiceNote } from '@/types/notes'
import { getErrorMessage } from '@/utils/getErrorMessage'

/** Sending the same audio again cannot help with these. */
const UNUSABLE_AUDIO_CODES = [
  'no_speech',
  'audio_empty',
  'audio_unreadable',
  'audio_too_short',
  'local_file_missing',
]

type NoteFailureProps = { note: VoiceNote; errorCode: string | null; onTypeText: () => void }

export function NoteFailure({ note, errorCode, onTypeText }: NoteFailureProps) {
  const account = useAccount()
  const navigation = useNavigation()
  const isPro = usePlan() === 'pro'
  const { showError } = useSnackbar()
  const confirm = useConfirm()
  const isContactMissing = useRecord('contacts', note.contactId).data === null
  const retry = useMutation({
    mutationFn: () => retryNote(account, note.id),
    onError: (error) => showError(error),
  })
  const isOverQuota = errorCode === 'plan_limit_reached'
  const isAudioUnusable = UNUSABLE_AUDIO_CODES.includes(errorCode ?? '')
  // A note that the server has refused has no record there to hold a transcript.
  const canType = note.transcript === null && note.status === 'failed'

  async function restartRecording() {
    const isConfirmed = await confirm({
      title: 'Replace this recording?',
      message: 'Recording again deletes this one.',
      confirmLabel: 'Replace',
      cancelLabel: 'Keep it',
      isDestructive: true,
    })
    if (!isConfirmed) return
    navigation.dispatch(StackActions.replace('RecordNote', { contactId: note.contactId }))
    deleteNote(account, note.id).catch(showError)
  }

  function renderNotice() {
    if (!isOverQuota) {
      return <Notice icon={CircleAlert} color="error" text={getErrorMessage(errorCode)} />
    }
    const text = isPro
      ? "You're on Pro now, so we can go through this recording."
      : 'This one is past your free voice notes. Retry with Pro or next month, or type it for free.'
    return <Notice icon={Lock} color="tierWarm" text={text} />
  }

  if (isContactMissing) {
    return (
      <>
        <Notice
          icon={CircleAlert}
          color="tierWarm"
          text="This contact is gone, but your recording is safe."
        />
        <Button
          label="Review unsent changes"
          hasArrow
          onPress={() => navigation.navigate('UnsentChanges')}
        />
      </>
    )
  }

  return (
    <>
      {renderNotice()}
      {isAudioUnusable && <Button label="Record again" hasArrow onPress={restartRecording} />}
      <Button
        label="Retry"
        size="large"
        variant={isAudioUnusable ? 'secondary' : 'primary'}
        hasArrow={!isAudioUnusable}
        isLoading={retry.isPending}
        onPress={retry.mutate}
      />
      {canType && <Button label="Type what you said" variant="text" onPress={onTypeText} />}
    </>
  )
}
