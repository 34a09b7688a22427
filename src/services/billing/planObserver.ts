import type { Database } from '@/services/database/createDatabase'
import { users } from '@/services/database/tables'

import type { Plan } from './billingService'

export async function readPlan(database: Database): Promise<Plan> {
  const [user] = await database.select({ plan: users.plan }).from(users)
  return user?.plan ?? 'free'
}

export function subscribeToPlan(database: Database, listener: (plan: Plan) => void): () => void {
  // A read fails only after sign-out has closed the database, when no plan is left to report.
  const readPlanIfOpen = () => readPlan(database).catch(() => null)
  let previousPlan = readPlanIfOpen()

  return database.subscribe(async (tableNames) => {
    if (!tableNames.has('users')) return
    const plans = [previousPlan, readPlanIfOpen()] as const
    previousPlan = plans[1]
    const [before, after] = await Promise.all(plans)
    if (after !== null && after !== before) listener(after)
  })
}
