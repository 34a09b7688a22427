import type { PlanUsage } from '@/types/generated'

type UsageOptions = {
  contactCount?: number
  heldCount?: number
  draftCount?: number
  voiceExtractionCount?: number
}

/** The response of `GET /billing/usage` for a free user. */
export function buildPlanUsage(options: UsageOptions = {}): PlanUsage {
  const { contactCount = 0, heldCount = 0, draftCount = 0, voiceExtractionCount = 0 } = options
  return {
    plan: 'free',
    contacts: { used: contactCount, limit: 50, heldCount },
    drafts: { used: draftCount, limit: 3, resetsAt: '2027-01-13T00:00:00Z' },
    voiceExtractions: { used: voiceExtractionCount, limit: 5, resetsAt: '2027-02-01T00:00:00Z' },
    subscription: null,
  }
}

export function buildProPlanUsage(subscription: PlanUsage['subscription'] = null): PlanUsage {
  const { contacts, drafts, voiceExtractions } = buildPlanUsage()
  return {
    plan: 'pro',
    contacts: { ...contacts, limit: null },
    drafts: { ...drafts, limit: null },
    voiceExtractions: { ...voiceExtractions, limit: null },
    subscription,
  }
}
