import PartyPopper from 'lucide-react-native/icons/party-popper'
import Sunset from 'lucide-react-native/icons/sunset'

import { Card } from '@/components/shared/content/Card'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { useUser } from '@/hooks/settings/useUser'
import { useToday } from '@/hooks/shared/useToday'
import { formatCount } from '@/utils/text'
import { formatHour } from '@/utils/time/dates'

/** Shown when no card of the list of `date` is open any more. */
export function FinishedCard({ date, doneCount }: { date: string; doneCount: number }) {
  const user = useUser()
  const nextDay = date < useToday() ? 'today' : 'tomorrow'
  const nextList = `Your next list comes ${nextDay}${user ? ` at ${formatHour(user.shortlistHour)}` : ''}.`

  return (
    <Card>
      {doneCount > 0 ? (
        <EmptyState
          icon={PartyPopper}
          color="success"
          title="That's everyone"
          message={`You reached ${formatCount(doneCount, 'person', 'people')}. ${nextList}`}
        />
      ) : (
        <EmptyState icon={Sunset} title="Nobody left on this list" message={nextList} />
      )}
    </Card>
  )
}
