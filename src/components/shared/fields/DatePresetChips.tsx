import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { DATE_PRESETS } from '@/constants/datePresets'
import { useToday } from '@/hooks/shared/useToday'
import { addCalendarDays } from '@/utils/time/dates'

type DatePresetChipsProps = { value: string | null; onChange: (date: string) => void }

/** The quick choices of `DateSheet`, for a form. */
export function DatePresetChips({ value, onChange }: DatePresetChipsProps) {
  const today = useToday()
  return (
    <ChipRow>
      {DATE_PRESETS.map(({ label, dayCount }) => {
        const date = addCalendarDays(today, dayCount)
        return (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        )
      })}
    </ChipRow>
  )
}
