import { useState } from 'react'

import type { DateInputProps } from '@/components/shared/fields/dateInputProps'
import { MAX_DATE, MIN_DATE } from '@/constants/fieldLimits'
import { fonts, radii, typography } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

/** The browser's own date input. It reports only complete dates within the allowed range. */
export function DateInput({ label, value, onChange, minimumDate, maximumDate }: DateInputProps) {
  const { colors } = useTheme()
  // Typing a date passes through values that are incomplete or out of range.
  const [invalidValue, setInvalidValue] = useState<string | null>(null)

  return (
    <input
      type="date"
      required
      aria-label={label}
      aria-invalid={Boolean(invalidValue)}
      value={invalidValue ?? value ?? ''}
      min={minimumDate ?? MIN_DATE}
      max={maximumDate ?? MAX_DATE}
      onChange={({ target }) => {
        setInvalidValue(target.validity.valid ? null : target.value)
        if (target.validity.valid) onChange(target.value)
      }}
      onBlur={() => setInvalidValue(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: 48,
        padding: '0 15px',
        border: `1px solid ${invalidValue ? colors.error : colors.outline}`,
        borderRadius: radii.control,
        background: colors.surface,
        color: value ? colors.textPrimary : colors.textSecondary,
        fontFamily: fonts.regular,
        fontSize: typography.input.fontSize,
      }}
    />
  )
}
