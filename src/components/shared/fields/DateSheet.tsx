import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { DateField } from '@/components/shared/fields/DateField'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { useToday } from '@/hooks/shared/useToday'
import { addCalendarDays, formatWeekdayDate } from '@/utils/time/dates'

type DateSheetProps = {
  isVisible: boolean
  title: string
  subtitle?: string
  onSelect: (date: string) => void
  onClose: () => void
}

const PRESETS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
]

/** Chooses a date from today onwards, with one tap for the common choices. */
export function DateSheet({ onSelect, ...sheetProps }: DateSheetProps) {
  const today = useToday()
  const [customDate, setCustomDate] = useState<string | null>(null)

  function selectDate(date: string) {
    setCustomDate(null)
    onSelect(date)
    sheetProps.onClose()
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        customDate && <Button label="Set date" hasArrow onPress={() => selectDate(customDate)} />
      }
    >
      <RowGroup>
        {PRESETS.map(({ label, dayCount }) => {
          const date = addCalendarDays(today, dayCount)
          return (
            <ListRow
              key={label}
              title={label}
              trailing={formatWeekdayDate(date, today)}
              onPress={() => selectDate(date)}
            />
          )
        })}
      </RowGroup>
      <DateField
        label="Another date"
        value={customDate}
        minimumDate={today}
        onChange={setCustomDate}
      />
    </Sheet>
  )
}
