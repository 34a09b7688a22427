import { createPhoneContactsService } from './phoneContacts/createPhoneContactsService'
import type { PhoneContactsService } from './phoneContacts/phoneContactsService'

export type ImportServices = { phoneContacts: PhoneContactsService }

export function createImportServices(): ImportServices {
  return { phoneContacts: createPhoneContactsService() }
}
