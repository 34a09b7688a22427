import type {
  ContactGroup,
  ContactsPermission,
  PhoneContactsService,
} from '@/services/device/phoneContacts/phoneContactsService'
import type { PhoneContact } from '@/types/generated'

type FakePhoneState = {
  permission: ContactsPermission
  /** The user's answer to the system prompt. */
  promptResult: ContactsPermission
  contacts: PhoneContact[]
  groups: ContactGroup[]
  /** The contacts that the user adds in the picker of a limited permission. */
  selectableContacts: PhoneContact[]
}

export function createFakePhoneContactsService(
  initialState: Partial<FakePhoneState> = {},
): PhoneContactsService & FakePhoneState {
  const service: PhoneContactsService & FakePhoneState = {
    permission: 'undetermined',
    promptResult: 'granted',
    contacts: [],
    groups: [],
    selectableContacts: [],
    ...initialState,
    getPermission: async () => service.permission,
    async requestPermission() {
      if (service.permission === 'undetermined') service.permission = service.promptResult
      return service.permission
    },
    async selectMoreContacts() {
      service.contacts = [...service.contacts, ...service.selectableContacts]
    },
    readGroups: async () => service.groups,
    readPage: async ({ offset, limit }) => service.contacts.slice(offset, offset + limit),
  }
  return service
}
