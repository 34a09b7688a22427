export const FOLLOW_UP_OWNER_LABELS = { user: 'I owe this', contact: 'Waiting on them' }

export const FOLLOW_UP_OWNER_OPTIONS = (['user', 'contact'] as const).map((value) => ({
  value,
  label: FOLLOW_UP_OWNER_LABELS[value],
}))
