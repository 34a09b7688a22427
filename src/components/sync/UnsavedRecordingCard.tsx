import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { AudioPlayer } from '@/components/notes/AudioPlayer'
import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useRecord } from '@/hooks/data/useRecord'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import {
  discardUnsavedRecording,
  saveUnsavedRecording,
  type UnsavedRecording,
} from '@/services/notes/unsavedRecordings'
import { loadAudioUri } from '@/services/notes/voiceNotes'
import { describeUnsavedInput } from '@/services/unsentChanges/describeChange'
import type { TargetContact } from '@/services/unsentChanges/moveToContact'

import { ChangeCard } from './ChangeCard'
import { MOVE_LABEL, MoveToContactSheet } from './MoveToContactSheet'

export function UnsavedRecordingCard({ input }: { input: UnsavedRecording }) {
  const account = useAccount()
  const navigation = useNavigation()
  const { showError } = useSnackbar()
  const dates = { today: useToday(), timezone: useTimezone() }
  const contact = useRecord('contacts', input.contactId).data
  const [isMoving, setIsMoving] = useState(false)
  const saveRecording = (target: TargetContact) => saveUnsavedRecording(account, input, target)
  const save = useExclusiveMutation({
    mutationFn: saveRecording,
    onSuccess: (voiceNoteId) => navigation.navigate('NoteReview', { voiceNoteId }),
    onError: (error) => showError(error),
  })

  return (
    <>
      <ChangeCard
        description={describeUnsavedInput(input, dates, { isContactMissing: contact === null })}
        actions={[
          contact
            ? { label: 'Save note', isLoading: save.isPending, onPress: () => save.mutate(contact) }
            : contact === null && { label: MOVE_LABEL, onPress: () => setIsMoving(true) },
        ]}
        onDiscard={() => discardUnsavedRecording(account, input)}
      >
        <AudioPlayer
          loadUri={() => loadAudioUri(account, input.recordId)}
          durationSec={Math.round(input.values.durationMs / 1000)}
          waveform={input.values.waveform}
        />
      </ChangeCard>
      <MoveToContactSheet
        isVisible={isMoving}
        onMove={saveRecording}
        onClose={() => setIsMoving(false)}
      />
    </>
  )
}
