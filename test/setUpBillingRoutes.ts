import { buildUser } from './builders'
import { buildPlanUsage, buildProPlanUsage } from './buildPlanUsage'
import type { FakeServer } from './fakes/fakeServer'

/** Serves `freeUsage` until any receipt is submitted, which upgrades the user. */
export function setUpBillingRoutes(server: FakeServer, freeUsage = buildPlanUsage()): void {
  server.on('GET /billing/usage', () =>
    server.getRecords('users')[0]?.plan === 'pro' ? buildProPlanUsage() : freeUsage,
  )
  server.on('POST /billing/receipts', () => {
    server.putRecords({ users: [buildUser({ plan: 'pro' })] })
    return buildProPlanUsage()
  })
}
