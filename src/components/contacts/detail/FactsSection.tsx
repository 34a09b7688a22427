import { useNavigation } from '@react-navigation/native'

import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { Section } from '@/components/shared/content/Section'
import type { ContactBrief } from '@/services/contacts/readContactBrief'

/** Each fact opens the note that it came from. */
export function FactsSection({ facts }: Pick<ContactBrief, 'facts'>) {
  const navigation = useNavigation()
  if (facts.length === 0) return null
  return (
    <Section label="Worth remembering">
      <ChipRow>
        {facts.map(({ id, text, voiceNoteId }) => (
          <Chip
            key={id}
            label={text}
            onPress={() => navigation.navigate('NoteReview', { voiceNoteId })}
          />
        ))}
      </ChipRow>
    </Section>
  )
}
