import { useSheetSelection } from '@/hooks/week/useSheetSelection'
import type { KeyPerson } from '@/services/week/cadenceGroups'

import { KeyPeopleSheet } from './KeyPeopleSheet'
import { KeyPersonRow } from './KeyPersonRow'
import { CardMessage, WeekCard } from './WeekCard'

type GoingColdCardProps = { people: KeyPerson[]; totalCount: number; today: string }

export function GoingColdCard({ people, totalCount, today }: GoingColdCardProps) {
  const sheet = useSheetSelection<'goingCold'>()
  return (
    <WeekCard
      label="Going cold"
      onSeeAll={totalCount > people.length ? () => sheet.open('goingCold') : undefined}
    >
      {people.length === 0 && (
        <CardMessage
          title="Nobody is going cold"
          message="Top and warm contacts show here when it's been longer than you planned."
        />
      )}
      {people.map((person) => (
        <KeyPersonRow key={person.id} person={person} today={today} />
      ))}
      {sheet.selection && (
        <KeyPeopleSheet {...sheet.control} group={sheet.selection} today={today} />
      )}
    </WeekCard>
  )
}
