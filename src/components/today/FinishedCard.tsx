import { useNavigation } from '@react-navigation/native'
import PartyPopper from 'lucide-react-native/icons/party-popper'
import Sunset from 'lucide-react-native/icons/sunset'

import { Button } from '@/components/shared/buttons/Button'
import { Card } from '@/components/shared/content/Card'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { useNextListText } from '@/hooks/today/useShortlist'
import { formatCount } from '@/utils/text'

/** Shown when no card of the list of `date` is open any more. */
export function FinishedCard({ date, doneCount }: { date: string; doneCount: number }) {
  const navigation = useNavigation()
  const nextList = useNextListText(date)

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
      <Button label="See your week" hasArrow onPress={() => navigation.navigate('Week')} />
    </Card>
  )
}
