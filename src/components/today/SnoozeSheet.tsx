import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { DateField } from '@/components/shared/fields/DateField'
import { OptionPicker } from '@/components/shared/fields/OptionPicker'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { useToday } from '@/hooks/shared/useToday'
import { getFirstName } from '@/utils/text'
import { addCalendarDays, formatWeekdayDate } from '@/utils/time/dates'

type SnoozeSheetProps = {
  isVisible: boolean
  contactName: string
  onSnooze: (snoozedUntil: string) => void
  onClose: () => void
}

const CUSTOM_DATE = 'custom'
const INITIAL_CUSTOM_DAY_COUNT = 14

const SNOOZE_OPTIONS = [
  { value: 1, label: '1 day' },
  { value: 3, label: '3 days' },
  { value: 7, label: '1 week' },
  { value: CUSTOM_DATE, label: 'Until a date…' },
] as const

function SnoozeForm({ isVisible, contactName, onSnooze, onClose }: SnoozeSheetProps) {
  const today = useToday()
  const [choice, setChoice] = useState<(typeof SNOOZE_OPTIONS)[number]['value']>(1)
  const [customDate, setCustomDate] = useState(addCalendarDays(today, INITIAL_CUSTOM_DAY_COUNT))
  const snoozedUntil = choice === CUSTOM_DATE ? customDate : addCalendarDays(today, choice)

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
      onSubmit={confirmSnooze}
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
        value={choice}
        onChange={setChoice}
      />
      {choice === CUSTOM_DATE && (
        <DateField
          label="Back on"
          value={customDate}
          minimumDate={addCalendarDays(today, 1)}
          onChange={setCustomDate}
        />
      )}
    </Sheet>
  )
}

export function SnoozeSheet(props: SnoozeSheetProps) {
  return <SnoozeForm key={useOpenCount(props.isVisible)} {...props} />
}
