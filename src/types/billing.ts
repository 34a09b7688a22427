export const PLAN_LIMITS = ['contacts', 'drafts', 'voice_extractions', 'signals'] as const

export type PlanLimit = (typeof PLAN_LIMITS)[number]
