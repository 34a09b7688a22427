import { FREE_LIMITS } from '@/constants/plans'
import type { PlanLimit } from '@/types/billing'
import type { PlanUsage } from '@/types/generated'
import { formatCount } from '@/utils/text'

export type PaywallCopy = { title: string; description: string }

const GENERAL_COPY: PaywallCopy = {
  title: 'Keep everyone warm',
  description: 'Pro removes the limits and tells you when someone has news.',
}

function isAvailable({ used, limit }: { used: number; limit: number | null }): boolean {
  return limit === null || used < limit
}

function getContactsCopy(overPlanLimitCount: number): PaywallCopy {
  if (overPlanLimitCount === 0) {
    return {
      title: `The free plan holds ${FREE_LIMITS.contacts} contacts`,
      description: 'Pro has room for everyone you know.',
    }
  }
  return {
    title: `${formatCount(overPlanLimitCount, 'more person is', 'more people are')} waiting`,
    description: `The free plan keeps ${FREE_LIMITS.contacts} contacts active. The rest are saved, and Pro brings them all in.`,
  }
}

/** Names the limit, and says that it is used up unless `usage` shows that some is left. */
export function getPaywallCopy(limit: PlanLimit | undefined, usage?: PlanUsage): PaywallCopy {
  const { draftsPerDay, voiceExtractionsPerMonth } = FREE_LIMITS
  const overPlanLimitCount = usage?.contacts.heldCount ?? 0
  switch (limit) {
    case 'contacts':
      return getContactsCopy(overPlanLimitCount)
    case 'drafts':
      return usage && isAvailable(usage.drafts)
        ? {
            title: 'Draft as often as you like',
            description: `The free plan has ${draftsPerDay} drafts a day, each with 3 rewrites.`,
          }
        : {
            title: `You've used today's ${draftsPerDay} free drafts`,
            description: 'You get more tomorrow, or right now with Pro.',
          }
    case 'voice_extractions':
      return usage && isAvailable(usage.voiceExtractions)
        ? {
            title: 'Record after every meeting',
            description: `The free plan has ${voiceExtractionsPerMonth} voice notes a month.`,
          }
        : {
            title: `You've used this month's ${voiceExtractionsPerMonth} voice notes`,
            description: 'Your recordings are kept, and typed notes are always free.',
          }
    case 'signals':
      return {
        title: 'Signals are part of Pro',
        description: 'Hear about new jobs, promotions and milestones, with an opener ready.',
      }
    default:
      return overPlanLimitCount > 0 ? getContactsCopy(overPlanLimitCount) : GENERAL_COPY
  }
}
