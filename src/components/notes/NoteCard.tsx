import Pencil from 'lucide-react-native/icons/pencil'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { spacing } from '@/constants/theme'
import { useAccount } from '@/hooks/session/useAccount'
import { loadAudioUri } from '@/services/notes/voiceNotes'
import type { VoiceNote } from '@/types/notes'
import { formatTranscript } from '@/utils/notes/formatTranscript'

import { AudioPlayer } from './AudioPlayer'

type NoteCardProps = { note: VoiceNote; onEditText: () => void }

/** The recording and its transcript, or the typed text. */
export function NoteCard({ note, onEditText }: NoteCardProps) {
  const account = useAccount()
  const isRecorded = note.durationSec !== null
  return (
    <Card>
      {note.durationSec !== null && (
        <AudioPlayer
          loadUri={() => loadAudioUri(account, note.id)}
          durationSec={note.durationSec}
          waveform={note.waveform ?? []}
        />
      )}
      {note.transcript !== null && (
        <>
          <AppText color="textSecondary" selectable>
            {formatTranscript(note)}
          </AppText>
          <Button
            label={isRecorded ? 'Fix the transcript' : 'Edit the text'}
            variant="quiet"
            icon={Pencil}
            onPress={onEditText}
            style={styles.editButton}
          />
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  editButton: { alignSelf: 'flex-start', margin: -spacing.md },
})
