import type { BillingService } from '@/services/billing/billingService'
import { createBillingService } from '@/services/billing/createBillingService'
import type { Account } from '@/services/session/openAccount'

import { storeBillingModule } from '../../../modules/store-billing'
import { createFileService } from './files/createFileService'
import type { FileService } from './files/fileService'

export type BillingServices = {
  files: FileService
  createBillingService: (account: Account) => BillingService
}

export function createBillingServices(): BillingServices {
  return {
    files: createFileService(),
    createBillingService: (account) => createBillingService(storeBillingModule, account),
  }
}
