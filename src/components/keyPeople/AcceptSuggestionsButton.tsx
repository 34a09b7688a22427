import Check from 'lucide-react-native/icons/check'
import Sparkles from 'lucide-react-native/icons/sparkles'

import { Button } from '@/components/shared/buttons/Button'
import type { TierPicks } from '@/hooks/keyPeople/useTierPicks'
import type { SuggestedContact } from '@/hooks/keyPeople/useTierSuggestions'
import { formatCount } from '@/utils/text'

type AcceptSuggestionsButtonProps = { suggestions: SuggestedContact[]; tierPicks: TierPicks }

/** Picks each suggested contact at its suggested tier, and keeps the user's own picks. */
export function AcceptSuggestionsButton({ suggestions, tierPicks }: AcceptSuggestionsButtonProps) {
  if (suggestions.length < 2) return null
  const unpicked = suggestions.filter((contact) => tierPicks.getTier(contact) === 'other')
  const isComplete = unpicked.length === 0

  function acceptSuggestions() {
    for (const contact of unpicked) tierPicks.setTier([contact], contact.suggestedTier)
  }

  return (
    <Button
      label={
        isComplete
          ? 'All suggestions accepted'
          : `Accept ${formatCount(unpicked.length, 'suggestion')}`
      }
      variant="secondary"
      size="large"
      icon={isComplete ? Check : Sparkles}
      isDisabled={isComplete}
      onPress={acceptSuggestions}
    />
  )
}
