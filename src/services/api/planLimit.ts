import { z } from 'zod'

import { PLAN_LIMITS, type PlanLimit } from '@/types/billing'

import type { ErrorBody } from './ApiError'

const planLimitSchema = z.enum(PLAN_LIMITS)

export const PLAN_LIMIT_ERROR_CODE = 'plan_limit_reached'

/** Returns the limit that a plan-limit error names, or undefined if the app does not know it. */
export function parsePlanLimit(error: ErrorBody): PlanLimit | undefined {
  return planLimitSchema.safeParse(error.details?.limit).data
}
