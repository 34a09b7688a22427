import { useState } from 'react'

import { TierChoiceRow } from '@/components/keyPeople/TierChoiceRow'
import { Button } from '@/components/shared/buttons/Button'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import type { TierPicks } from '@/hooks/keyPeople/useTierPicks'
import type { PickerContact } from '@/services/keyPeople/keyPeople'
import type { Tier } from '@/types/contacts'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatCount } from '@/utils/text'

type SuggestionSectionProps = { tier: Tier; contacts: PickerContact[]; tierPicks: TierPicks }

const COLLAPSED_ROW_COUNT = 15

export function SuggestionSection({ tier, contacts, tierPicks }: SuggestionSectionProps) {
  const [isExpanded, setIsExpanded] = useState(false)
  if (contacts.length === 0) return null

  const visibleContacts = isExpanded ? contacts : contacts.slice(0, COLLAPSED_ROW_COUNT)
  const unpickedContacts = visibleContacts.filter(
    (contact) => tierPicks.getTier(contact) === 'other',
  )
  const tierName = TIER_LABELS[tier].toLowerCase()
  const contactCountText = formatCount(unpickedContacts.length, 'person', 'people')

  return (
    <Section label={`Suggested as ${tierName}`}>
      <Button
        label={unpickedContacts.length > 0 ? `Make ${contactCountText} ${tierName}` : 'All picked'}
        variant="text"
        isDisabled={unpickedContacts.length === 0}
        onPress={() => tierPicks.setTier(unpickedContacts, tier)}
      />
      <RowGroup>
        {visibleContacts.map((contact) => (
          <TierChoiceRow
            key={contact.id}
            contact={contact}
            tier={tierPicks.getTier(contact)}
            onChange={(nextTier) => tierPicks.setTier([contact], nextTier)}
          />
        ))}
        {visibleContacts.length < contacts.length && (
          <Button
            label={`Show all ${contacts.length}`}
            variant="quiet"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  )
}
