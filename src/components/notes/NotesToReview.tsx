import { useNavigation } from '@react-navigation/native'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildNotesToReviewQuery } from '@/services/notes/notesToReview'

const INITIAL_NOTE_COUNT = 2
const PAGE_SIZE = 20

/** Leads to the follow-ups that notes hold and the user has not seen yet. */
export function NotesToReview() {
  const navigation = useNavigation()
  const notes = useLocalQuery(buildNotesToReviewQuery()).data ?? []
  const [visibleCount, setVisibleCount] = useState(INITIAL_NOTE_COUNT)
  if (notes.length === 0) return null

  return (
    <Section label="Notes to review">
      <RowGroup>
        {notes
          .slice(0, visibleCount)
          .map(({ voiceNoteId, contactName, firstItemText, itemCount }) => (
            <ListRow
              key={voiceNoteId}
              leading={<IconTile icon={NotebookPen} color="accentText" />}
              title={firstItemText}
              subtitle={itemCount > 1 ? `${contactName} · ${itemCount - 1} more` : contactName}
              numberOfLines={2}
              hasChevron
              onPress={() => navigation.navigate('NoteReview', { voiceNoteId })}
            />
          ))}
        {notes.length > visibleCount && (
          <Button
            label="Show more notes"
            variant="quiet"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  )
}
