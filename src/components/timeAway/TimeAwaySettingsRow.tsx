import { useState } from 'react'

import { ListRow } from '@/components/shared/content/ListRow'
import { useToday } from '@/hooks/shared/useToday'
import { useReturnDate } from '@/hooks/timeAway/useTimeAway'
import { formatWeekdayDate } from '@/utils/time/dates'

import { PauseSheet } from './PauseSheet'

export function TimeAwaySettingsRow() {
  const today = useToday()
  const returnDate = useReturnDate()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        title="Time away"
        subtitle={
          returnDate
            ? `Paused until ${formatWeekdayDate(returnDate, today)}`
            : 'Pause lists, reminders and emails'
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <PauseSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}
