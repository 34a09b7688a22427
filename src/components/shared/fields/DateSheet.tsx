import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { DateField } from '@/components/shared/fields/DateField'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { DATE_PRESETS } from '@/constants/datePresets'
import { useToday } from '@/hooks/shared/useToday'
import { addCalendarDays, formatWeekdayDate } from '@/utils/time/dates'

type DateSheetProps = {
  isVisible: boolean
  title: string
  subtitle?: string
  onSelect: (date: string) => void
  onClose: () => void
}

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
      onSubmit={customDate ? () => selectDate(customDate) : undefined}
      footer={
        customDate && <Button label="Set date" hasArrow onPress={() => selectDate(customDate)} />
      }
    >
      <RowGroup>
        {DATE_PRESETS.map(({ label, dayCount }) => {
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
