import TreePalm from 'lucide-react-native/icons/tree-palm'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { Card } from '@/components/shared/content/Card'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { TabHeader } from '@/components/shared/layout/TabHeader'
import { WeekLink } from '@/components/week/WeekLink'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useToday } from '@/hooks/shared/useToday'
import { endPause } from '@/services/timeAway/timeAway'
import { formatLongDate } from '@/utils/time/dates'

import { PauseSheet } from './PauseSheet'
import { PhoneReminderNotice } from './PhoneReminderNotice'

/** Today during a pause. It names nobody, so that there is nothing to catch up on. */
export function PausedToday({ since, until }: { since: string; until: string }) {
  const account = useAccount()
  const today = useToday()
  const { isDesktop } = useBreakpoint()
  const writeWithUndo = useUndoableWrite()
  const [isChangingDate, setIsChangingDate] = useState(false)

  return (
    <Screen header={!isDesktop && <TabHeader />}>
      <ScreenTitle overline={formatLongDate(today, today)} title="Time away" />
      <Card>
        <EmptyState
          icon={TreePalm}
          color="success"
          title={`Back on ${formatLongDate(until, today)}`}
          message="No lists, reminders or emails until then. One summary will be waiting, with your top clients and promises first."
        >
          <Button
            label="I'm back"
            hasArrow
            onPress={() => writeWithUndo(endPause(account, since, today), 'Pause ended')}
          />
          <Button label="Change date" variant="quiet" onPress={() => setIsChangingDate(true)} />
        </EmptyState>
      </Card>
      <PhoneReminderNotice />
      <WeekLink />
      <PauseSheet isVisible={isChangingDate} onClose={() => setIsChangingDate(false)} />
    </Screen>
  )
}
