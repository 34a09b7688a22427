import { useCallback, useState } from 'react'

import type { OpenPair } from '@/services/duplicates/duplicatePairs'

export type PairSelection = {
  isChecked: (pair: OpenPair) => boolean
  setChecked: (pairs: OpenPair[], isChecked: boolean) => void
}

/** A pair of high confidence is checked until the user unchecks it. */
export function usePairSelection(): PairSelection {
  const [choices, setChoices] = useState<Record<string, boolean>>({})
  const setChecked = useCallback((pairs: OpenPair[], isChecked: boolean) => {
    const newChoices = Object.fromEntries(pairs.map(({ id }) => [id, isChecked]))
    setChoices((previousChoices) => ({ ...previousChoices, ...newChoices }))
  }, [])
  return { isChecked: (pair) => choices[pair.id] ?? pair.confidence === 'high', setChecked }
}
