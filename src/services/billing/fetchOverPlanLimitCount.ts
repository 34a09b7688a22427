import type { WarmlistApi } from '@/types/generated'

/** The number of waiting contacts, or 0 if the request fails. */
export async function fetchOverPlanLimitCount(api: WarmlistApi): Promise<number> {
  const response = await api.getPlanUsage().catch(() => null)
  return response?.data.contacts.heldCount ?? 0
}
