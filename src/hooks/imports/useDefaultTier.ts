import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import { buildValueQuery } from '@/services/database/keyValueStore'
import type { Tier } from '@/types/contacts'
import { TIERS } from '@/utils/contacts/cadence'

const STORAGE_KEY = 'defaultImportTier'

/** The tier that new contacts of an import get. */
export function useDefaultTier(): [Tier, (tier: Tier) => void] {
  const { keyValues } = useAccount()
  const { data } = useLocalQuery(buildValueQuery(STORAGE_KEY))
  const tier = TIERS.find((candidate) => candidate === data) ?? 'other'
  return [tier, (nextTier) => void keyValues.set(STORAGE_KEY, nextTier)]
}
