import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/shared/buttons/Button'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useContactSuggestions, useSuggestionActions } from '@/hooks/meetings/useContactSuggestions'

import { ContactSuggestionRow } from './ContactSuggestionRow'

const MAX_ROW_COUNT = 2

export function ContactSuggestionsSection() {
  const navigation = useNavigation()
  const { data: suggestions = [] } = useContactSuggestions()
  const actions = useSuggestionActions()
  if (suggestions.length === 0) return null
  return (
    <Section label="You keep meeting">
      <RowGroup>
        {suggestions.slice(0, MAX_ROW_COUNT).map((suggestion) => (
          <ContactSuggestionRow key={suggestion.id} suggestion={suggestion} actions={actions} />
        ))}
        {suggestions.length > MAX_ROW_COUNT && (
          <Button
            label={`See all ${suggestions.length}`}
            variant="quiet"
            onPress={() => navigation.navigate('ContactSuggestions')}
          />
        )}
      </RowGroup>
    </Section>
  )
}
