import { usePreference } from '@/hooks/settings/usePreference'

const APPEARANCES = ['system', 'light', 'dark'] as const

export type Appearance = (typeof APPEARANCES)[number]

export function useAppearance(): {
  appearance: Appearance
  setAppearance: (appearance: Appearance) => void
} {
  const [storedValue, setAppearance] = usePreference('appearance')
  const appearance = APPEARANCES.find((value) => value === storedValue) ?? 'system'
  return { appearance, setAppearance }
}
