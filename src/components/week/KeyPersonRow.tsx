import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/shared/buttons/Button'
import type { KeyPerson } from '@/services/week/cadenceGroups'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatDueLabel, NEVER_TOUCHED_LABEL } from '@/utils/contacts/dueLabels'

import { PersonRow } from './PersonRow'

export function KeyPersonRow({ person, today }: { person: KeyPerson; today: string }) {
  const navigation = useNavigation()
  const status = person.lastTouchAt ? formatDueLabel(person, today) : NEVER_TOUCHED_LABEL
  return (
    <PersonRow
      person={person}
      subtitle={`${TIER_LABELS[person.tier]} · ${status}`}
      actions={
        <Button
          label="Draft"
          accessibilityLabel={`Draft to ${person.name}`}
          variant="secondary"
          onPress={() => navigation.navigate('Draft', { contactId: person.id })}
        />
      }
    />
  )
}
