import { useNavigation } from '@react-navigation/native'
import Mic from 'lucide-react-native/icons/mic'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'

import { AppText } from '@/components/shared/content/AppText'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import type { ColorName } from '@/constants/theme'
import { type NoteProgress, useNoteProgress } from '@/hooks/notes/useNoteProgress'
import { usePlayback } from '@/hooks/notes/usePlayback'
import { useAccount } from '@/hooks/session/useAccount'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import { loadAudioUri } from '@/services/notes/voiceNotes'
import type { VoiceNote } from '@/types/notes'
import { formatTranscript } from '@/utils/notes/formatTranscript'
import { joinPresent } from '@/utils/text'
import { formatRelativeDate, toCalendarDate } from '@/utils/time/dates'
import { formatDuration } from '@/utils/waveform'

import { PlayButton } from './PlayButton'
import { getProgressLabel } from './progressLabels'

const STAGE_COLORS: Partial<Record<NoteProgress['stage'], ColorName>> = {
  done: 'accentText',
  failed: 'error',
}

export function VoiceNoteTimelineRow({ voiceNote }: { voiceNote: VoiceNote }) {
  const { id, durationSec } = voiceNote
  const account = useAccount()
  const navigation = useNavigation()
  const progress = useNoteProgress(voiceNote)
  const playback = usePlayback(() => loadAudioUri(account, id))
  const date = formatRelativeDate(toCalendarDate(voiceNote.recordedAt, useTimezone()), useToday())
  const isComplete = progress.stage === 'done' && voiceNote.isReviewed

  return (
    <ListRow
      leading={<IconTile icon={durationSec === null ? NotebookPen : Mic} color="accentText" />}
      title={
        durationSec === null
          ? 'Note'
          : `Voice note · ${formatDuration(playback.positionSec || durationSec)}`
      }
      subtitle={joinPresent([date, formatTranscript(voiceNote)], ' · ')}
      numberOfLines={2}
      actions={durationSec !== null && <PlayButton playback={playback} />}
      onPress={() => navigation.navigate('NoteReview', { voiceNoteId: id })}
    >
      {!isComplete && (
        <AppText variant="control" color={STAGE_COLORS[progress.stage] ?? 'textSecondary'}>
          {getProgressLabel(progress)}
        </AppText>
      )}
    </ListRow>
  )
}
