import type { BillingServices } from '@/services/device/createBillingServices'

import { createFakeBilling, type FakeBilling } from '../../dev/fakeBilling'
import { createFakeFileService, type FakeFileService } from './fakeFileService'

export type FakeBillingServices = BillingServices & {
  files: FakeFileService
  fakeBilling: FakeBilling
}

export function createFakeBillingServices(): FakeBillingServices {
  const fakeBilling = createFakeBilling()
  return {
    files: createFakeFileService(),
    fakeBilling,
    createBillingService: fakeBilling.createBillingService,
  }
}
