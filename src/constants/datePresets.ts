export const DATE_PRESETS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
]
