import type { ImportServices } from '@/services/device/createImportServices'

import { createFakePhoneContactsService } from './fakePhoneContactsService'

export function createFakeImportServices(): ImportServices {
  return { phoneContacts: createFakePhoneContactsService() }
}
