// The server refuses a date outside this range.
export const MIN_DATE = '1900-01-01'
export const MAX_DATE = '2200-12-31'

/** All dates are `YYYY-MM-DD` strings. */
export type DateInputProps = {
  label: string
  value: string | null
  onChange: (date: string) => void
  minimumDate?: string
  maximumDate?: string
}
