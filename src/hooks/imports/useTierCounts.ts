import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildContactCountQuery, DEFAULT_CRITERIA } from '@/services/contacts/listContacts'
import type { Tier } from '@/types/contacts'

function useTierCount(tier: Tier): number {
  return useLocalQuery(buildContactCountQuery({ ...DEFAULT_CRITERIA, tiers: [tier] })).data ?? 0
}

export function useTierCounts(): { top: number; warm: number } {
  return { top: useTierCount('top'), warm: useTierCount('warm') }
}
