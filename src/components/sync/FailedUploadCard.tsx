import { useState } from 'react'

import { AudioPlayer } from '@/components/notes/AudioPlayer'
import { useRecord } from '@/hooks/data/useRecord'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { loadAudioUri } from '@/services/notes/voiceNotes'
import { canRestore, type FailedUpload } from '@/services/sync/unsentChanges'
import { describeFailedUpload } from '@/services/unsentChanges/describeChange'
import { moveRecording } from '@/services/unsentChanges/moveToContact'

import { ChangeCard } from './ChangeCard'
import { MOVE_LABEL, MoveToContactSheet } from './MoveToContactSheet'

export function FailedUploadCard({ upload }: { upload: FailedUpload }) {
  const account = useAccount()
  const { showError } = useSnackbar()
  const { data: note } = useRecord('voiceNotes', upload.id)
  const [isMoving, setIsMoving] = useState(false)

  return (
    <>
      <ChangeCard
        description={describeFailedUpload(upload)}
        actions={[
          !upload.isContactMissing &&
            canRestore(upload) && {
              label: 'Retry',
              onPress: () => account.uploads.retry(upload.id).catch(showError),
            },
          upload.isContactMissing && { label: MOVE_LABEL, onPress: () => setIsMoving(true) },
        ]}
        onDiscard={() => account.uploads.discard(upload.id)}
      >
        {note && (
          <AudioPlayer
            loadUri={() => loadAudioUri(account, note.id)}
            durationSec={note.durationSec ?? 0}
            waveform={note.waveform ?? []}
          />
        )}
      </ChangeCard>
      {note && (
        <MoveToContactSheet
          isVisible={isMoving}
          onMove={(contact) => moveRecording(account, note, contact)}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  )
}
