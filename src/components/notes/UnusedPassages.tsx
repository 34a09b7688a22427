import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/shared/buttons/Chip'
import { AppText } from '@/components/shared/content/AppText'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { spacing } from '@/constants/theme'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useDoubleTapGuard } from '@/hooks/shared/useDoubleTapGuard'
import { addPassageAsFollowUp } from '@/services/notes/extractions'
import type { Extraction, VoiceNote } from '@/types/notes'
import { formatTranscript } from '@/utils/notes/formatTranscript'
import { listUnusedPassages } from '@/utils/notes/listUnusedPassages'

/** What the note says besides its items. One tap makes a passage a follow-up. */
export function UnusedPassages({ note, items }: { note: VoiceNote; items: Extraction[] }) {
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()
  const runOnce = useDoubleTapGuard()
  const usedPassages = items.flatMap(({ sourceText }) => sourceText ?? [])
  const passages = listUnusedPassages(note.transcript ?? '', usedPassages)
  if (passages.length === 0) return null

  function addFollowUp(passage: string) {
    runOnce(
      () => void writeWithUndo(addPassageAsFollowUp(account, note, passage), 'Follow-up added'),
    )
  }

  return (
    <Section label="Also in the note">
      <RowGroup>
        {passages.map((passage) => (
          <View key={passage} style={styles.row}>
            <AppText color="textSecondary" style={styles.text}>
              {formatTranscript({ ...note, transcript: passage })}
            </AppText>
            <Chip
              icon={Plus}
              label="Follow-up"
              accessibilityLabel={`Make a follow-up: ${passage}`}
              onPress={() => addFollowUp(passage)}
            />
          </View>
        ))}
      </RowGroup>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
})
