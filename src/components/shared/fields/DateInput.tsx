import DateTimePicker from '@react-native-community/datetimepicker'
import { parseISO } from 'date-fns'
import Calendar from 'lucide-react-native/icons/calendar'
import { useCallback, useEffect, useRef, useState } from 'react'
import { Keyboard, Platform } from 'react-native'

import type { DateInputProps } from '@/components/shared/fields/dateInputProps'
import { FieldButton } from '@/components/shared/fields/FieldButton'
import { MAX_DATE, MIN_DATE } from '@/constants/fieldLimits'
import { useTheme } from '@/hooks/shared/useTheme'
import { useToday } from '@/hooks/shared/useToday'
import { formatIsoDate, formatLongDate } from '@/utils/time/dates'

/** Opens the platform's calendar: below the field on iOS, and as a dialog on Android. */
export function DateInput({ label, value, onChange, minimumDate, maximumDate }: DateInputProps) {
  const { colors, isDark } = useTheme()
  const today = useToday()
  const [isOpen, setIsOpen] = useState(false)

  // Android resets its open dialog whenever a callback prop changes, so these two are stable.
  const latestOnChange = useRef(onChange)
  useEffect(() => {
    latestOnChange.current = onChange
  })
  const closeCalendar = useCallback(() => setIsOpen(false), [])
  const selectDate = useCallback((_event: unknown, date: Date) => {
    setIsOpen(false)
    latestOnChange.current(formatIsoDate(date))
  }, [])

  function toggleCalendar() {
    Keyboard.dismiss()
    // The iOS calendar opens with today selected, and reports no tap on the selected day.
    if (Platform.OS === 'ios' && value === null) onChange(today)
    setIsOpen(!isOpen)
  }

  return (
    <>
      <FieldButton
        label={label}
        text={value ? formatLongDate(value, today) : 'Choose a date'}
        isPlaceholder={!value}
        icon={Calendar}
        onPress={toggleCalendar}
      />
      {isOpen && (
        <DateTimePicker
          testID={`calendar-${label}`}
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={parseISO(value ?? today)}
          minimumDate={parseISO(minimumDate ?? MIN_DATE)}
          maximumDate={parseISO(maximumDate ?? MAX_DATE)}
          accentColor={colors.accentText}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={selectDate}
          onDismiss={closeCalendar}
        />
      )}
    </>
  )
}
