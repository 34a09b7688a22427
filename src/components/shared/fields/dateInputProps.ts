/** All dates are `YYYY-MM-DD` strings. */
export type DateInputProps = {
  label: string
  value: string | null
  onChange: (date: string) => void
  minimumDate?: string
  maximumDate?: string
}
