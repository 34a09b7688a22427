import { StackActions, useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Keyboard from 'lucide-react-native/icons/keyboard'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'

import { AllowanceNotice } from '@/components/billing/AllowanceNotice'
import { NoteMeetingNotice } from '@/components/meetings/NoteMeetingNotice'
import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { Card } from '@/components/shared/content/Card'
import { Notice } from '@/components/shared/feedback/Notice'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { MAX_RECORDING_MS, TARGET_RECORDING_MS } from '@/constants/notes'
import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useMeetingLink } from '@/hooks/meetings/useMeetingLink'
import { DISCARD_CONFIRMATION, useDiscardGuard } from '@/hooks/navigation/useDiscardGuard'
import { useRecorder } from '@/hooks/notes/useRecorder'
import { useUnsavedRecording } from '@/hooks/notes/useUnsavedRecording'
import { useAccount } from '@/hooks/session/useAccount'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { saveRecordedNote } from '@/services/notes/voiceNotes'
import type { Contact } from '@/types/contacts'
import type { Recording } from '@/types/notes'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { formatCount } from '@/utils/text'

import { AudioPlayer } from './AudioPlayer'
import { MicrophoneDenied } from './MicrophoneDenied'
import { NoteExamples } from './NoteExamples'
import { NoteHeader } from './NoteHeader'
import { RecordButton } from './RecordButton'
import { RecordingMeter } from './RecordingMeter'

const COUNTDOWN_MS = 10_000
const DISCARD_RECORDING_CONFIRMATION = {
  ...DISCARD_CONFIRMATION,
  title: 'Discard this recording?',
  message: "It hasn't been saved.",
  cancelLabel: 'Keep it',
}
const FAILURE_TEXTS = {
  tooShort: getErrorMessage('audio_too_short'),
  unavailable: "Couldn't use the microphone. Another app may have it, so try again in a moment.",
}

function getRecordingCaption(durationMs: number): string {
  const remainingMs = MAX_RECORDING_MS - durationMs
  if (remainingMs <= COUNTDOWN_MS)
    return `${formatCount(Math.ceil(remainingMs / 1000), 'second')} left`
  return durationMs < TARGET_RECORDING_MS ? 'Tap to finish' : "That's plenty. Tap to finish"
}

export function NoteRecorder({ contact, meetingId }: { contact: Contact; meetingId?: string }) {
  const contactId = contact.id
  const { meeting, linkNote } = useMeetingLink(contactId, meetingId)
  const confirm = useConfirm()
  const account = useAccount()
  const navigation = useNavigation()
  const { showSnackbar } = useSnackbar()
  const save = useExclusiveMutation({
    mutationFn: (recording: Recording) => saveRecordedNote(account, contact, recording),
    onSuccess(voiceNoteId): void {
      clearUnsavedRecording()
      linkNote(voiceNoteId)
      allowLeaving()
      navigation.dispatch(StackActions.replace('NoteReview', { voiceNoteId }))
    },
  })
  // Saved at once, because the system may end a backgrounded app before the user returns.
  const { state, startRecording, stopRecording } = useRecorder(async (recording) => {
    showSnackbar('Recording was interrupted. We kept what you said.')
    // `save.error` shows a failure.
    await save.mutateAsync(recording).catch(() => undefined)
  })
  const clearUnsavedRecording = useUnsavedRecording(
    contact,
    state.phase === 'finished' ? state.recording : null,
  )
  const { allowLeaving } = useDiscardGuard(state.phase !== 'idle', {
    ...DISCARD_RECORDING_CONFIRMATION,
    onDiscard: clearUnsavedRecording,
  })

  async function confirmNewRecording() {
    if (!(await confirm(DISCARD_RECORDING_CONFIRMATION))) return
    clearUnsavedRecording()
    await startRecording()
  }

  function openTypeNote() {
    navigation.dispatch(StackActions.replace('TypeNote', { contactId, meetingId }))
  }

  if (state.phase === 'finished') {
    const { recording } = state
    const footer = (
      <ButtonRow>
        <Button
          label="Record again"
          variant="secondary"
          size="large"
          icon={RotateCcw}
          isDisabled={save.isPending}
          onPress={confirmNewRecording}
        />
        <Button
          label="Save note"
          hasArrow
          isLoading={save.isPending || save.isSuccess}
          onPress={() => save.mutate(recording)}
        />
      </ButtonRow>
    )
    return (
      <Screen header={<NoteHeader contactId={contactId} />} footer={footer}>
        <ScreenTitle
          title={recording.durationMs < MAX_RECORDING_MS ? 'Sound good?' : "That's a minute"}
          description="Save it and we'll pick out the follow-ups, dates and interests for you to check."
        />
        <Card>
          <AudioPlayer
            loadUri={async () => recording.uri}
            durationSec={Math.round(recording.durationMs / 1000)}
            waveform={recording.waveform}
          />
        </Card>
        <SaveErrorNotice error={save.error} />
      </Screen>
    )
  }

  if (state.phase === 'recording') {
    return (
      <Screen
        header={<NoteHeader contactId={contactId} />}
        footer={
          <RecordButton
            isRecording
            caption={getRecordingCaption(state.durationMs)}
            onPress={stopRecording}
          />
        }
      >
        <ScreenTitle title="Listening…" />
        <RecordingMeter durationMs={state.durationMs} levels={state.levels} />
        <NoteExamples />
      </Screen>
    )
  }

  if (state.failure === 'denied') {
    return (
      <Screen header={<NoteHeader contactId={contactId} />}>
        <MicrophoneDenied onRetry={startRecording} onType={openTypeNote} />
      </Screen>
    )
  }

  const typeButton = (
    <Button
      label="Type"
      accessibilityLabel="Type a note instead"
      variant="secondary"
      icon={Keyboard}
      onPress={openTypeNote}
    />
  )
  return (
    <Screen
      header={<NoteHeader contactId={contactId} actions={typeButton} />}
      footer={
        <RecordButton
          isRecording={false}
          caption="Tap and talk for about 30 seconds"
          onPress={startRecording}
        />
      }
    >
      <ScreenTitle title="How did it go?" />
      {meeting && <NoteMeetingNotice meeting={meeting} />}
      {state.failure && (
        <Notice icon={CircleAlert} color="error" text={FAILURE_TEXTS[state.failure]} />
      )}
      <RecordingMeter durationMs={0} levels={[]} />
      <AllowanceNotice limit="voice_extractions" />
      <NoteExamples />
    </Screen>
  )
}
