import { useState } from 'react'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import {
  buildKeyPeopleCountsQuery,
  type KeyPeopleCounts,
  type PickerContact,
} from '@/services/keyPeople/keyPeople'
import type { TierPick } from '@/services/keyPeople/savePicks'
import type { Tier } from '@/types/contacts'

export type TierPicks = {
  /** The choices that differ from the saved tiers. */
  picks: TierPick[]
  /** The key people, with the unsaved choices. */
  counts: KeyPeopleCounts
  getTier: (contact: PickerContact) => Tier
  setTier: (contacts: readonly PickerContact[], tier: Tier) => void
}

type Choice = TierPick & { savedTier: Tier }

/** Collects the choices of the picker, which are saved together. */
export function useTierPicks(isSaving: boolean): TierPicks {
  const [choices, setChoices] = useState<ReadonlyMap<string, Choice>>(new Map())
  // Saving changes the stored counts, which would then include the choices twice.
  const savedCounts = useLocalQuery(buildKeyPeopleCountsQuery(), {
    enabled: !isSaving,
    gcTime: 0,
  }).data
  const changes = [...choices.values()].filter(({ tier, savedTier }) => tier !== savedTier)

  function countTier(tier: keyof KeyPeopleCounts): number {
    const addedCount = changes.filter((change) => change.tier === tier).length
    const removedCount = changes.filter((change) => change.savedTier === tier).length
    return (savedCounts?.[tier] ?? 0) + addedCount - removedCount
  }

  return {
    picks: changes.map(({ contactId, tier }) => ({ contactId, tier })),
    counts: { top: countTier('top'), warm: countTier('warm') },
    getTier: ({ id, savedTier }) => choices.get(id)?.tier ?? savedTier,
    setTier: (contacts, tier) =>
      setChoices((previousChoices) => {
        const nextChoices = new Map(previousChoices)
        for (const { id, savedTier } of contacts)
          nextChoices.set(id, { contactId: id, tier, savedTier })
        return nextChoices
      }),
  }
}
