import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import type { SheetControl } from '@/hooks/week/useSheetSelection'
import { buildKeyPeopleQuery, type CadenceGroup } from '@/services/week/cadenceGroups'
import { formatPersonCount } from '@/services/week/weekLabels'
import { NEVER_TOUCHED_LABEL } from '@/utils/contacts/dueLabels'

import { KeyPersonRow } from './KeyPersonRow'
import { ListSheet } from './ListSheet'

export const CADENCE_GROUP_LABELS: Record<CadenceGroup, string> = {
  onCadence: 'On cadence',
  overdue: 'Overdue',
  untouched: NEVER_TOUCHED_LABEL,
  goingCold: 'Going cold',
}

type KeyPeopleSheetProps = SheetControl & { group: CadenceGroup; today: string }

export function KeyPeopleSheet({ group, today, ...control }: KeyPeopleSheetProps) {
  const query = useLocalQuery(buildKeyPeopleQuery(group, today), { enabled: control.isVisible })
  return (
    <ListSheet
      {...control}
      title={CADENCE_GROUP_LABELS[group]}
      subtitle={query.data ? formatPersonCount(query.data.length) : ' '}
      items={query.data}
      query={query}
      getKey={({ id }) => id}
      renderItem={(person) => <KeyPersonRow person={person} today={today} />}
    />
  )
}
