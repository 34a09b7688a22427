import type { PhoneContactsService } from './phoneContactsService'

/** Desktop browsers have no access to an address book. */
export function createPhoneContactsService(): PhoneContactsService {
  return {
    getPermission: async () => 'unavailable',
    requestPermission: async () => 'unavailable',
    selectMoreContacts: async () => undefined,
    readGroups: async () => [],
    readPage: async () => [],
  }
}
