import { useNavigation } from '@react-navigation/native'
import ListChecks from 'lucide-react-native/icons/list-checks'

import { Chip } from '@/components/shared/buttons/Chip'
import { IconButton } from '@/components/shared/buttons/IconButton'
import type { VoiceNote } from '@/types/notes'

/** Opens the review of the text of a touch. */
export function TouchNoteButton({ note }: { note: VoiceNote }) {
  const navigation = useNavigation()
  const openReview = () => navigation.navigate('NoteReview', { voiceNoteId: note.id })

  if (note.isReviewed || note.status === 'extracting') {
    return (
      <IconButton
        icon={ListChecks}
        label="Items in this note"
        variant="plain"
        onPress={openReview}
      />
    )
  }
  return (
    <Chip label="Review" accessibilityLabel="Review this note" isSelected onPress={openReview} />
  )
}
