import { useAccount } from '@/hooks/useAccount'
import { useLocalQuery } from '@/hooks/useLocalQuery'
import { readValue } from '@/services/database/keyValueStore'
import type { Tier } from '@/types/contacts'
import { TIERS } from '@/utils/cadence'

const STORAGE_KEY = 'defaultImportTier'

/** The tier that new contacts of an import get. */
export function useDefaultTier(): [Tier, (tier: Tier) => void] {
  const { keyValues } = useAccount()
  const { data } = useLocalQuery({
    queryKey: [STORAGE_KEY],
    tables: ['keyValues'],
    read: (database) => readValue(database, STORAGE_KEY),
  })
  const tier = TIERS.find((candidate) => candidate === data) ?? 'other'
  return [tier, (nextTier) => void keyValues.set(STORAGE_KEY, nextTier)]
}
