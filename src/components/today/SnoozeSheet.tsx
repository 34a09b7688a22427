import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { OptionPicker } from '@/components/shared/fields/OptionPicker'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { useToday } from '@/hooks/shared/useToday'
import { getFirstName } from '@/utils/text'
import { addCalendarDays, formatWeekdayDate } from '@/utils/time/dates'

type SnoozeSheetProps = {
  isVisible: boolean
  contactName: string
  onSnooze: (snoozedUntil: string) => void
  onClose: () => void
}

const SNOOZE_OPTIONS = [
  { value: 1, label: '1 day' },
  { value: 3, label: '3 days' },
  { value: 7, label: '1 week' },
]

export function SnoozeSheet({ isVisible, contactName, onSnooze, onClose }: SnoozeSheetProps) {
  const today = useToday()
  const [dayCount, setDayCount] = useState(1)
  const snoozedUntil = addCalendarDays(today, dayCount)

  function confirmSnooze() {
    onClose()
    onSnooze(snoozedUntil)
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={`Snooze ${getFirstName(contactName)}`}
      subtitle="They stay off your list until then."
      onClose={onClose}
      footer={
        <Button
          label={`Snooze until ${formatWeekdayDate(snoozedUntil, today)}`}
          hasArrow
          onPress={confirmSnooze}
        />
      }
    >
      <OptionPicker
        label="Snooze for"
        options={SNOOZE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
    </Sheet>
  )
}
