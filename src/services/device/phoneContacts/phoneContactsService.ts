import type { PhoneContact } from '@/types/generated'

/** `limited` is iOS access to selected contacts. `unavailable` is the desktop. */
export type ContactsPermission = 'undetermined' | 'granted' | 'limited' | 'denied' | 'unavailable'

export type ContactGroup = { name: string; contactIds: string[] }

export type PhoneContactsService = {
  getPermission: () => Promise<ContactsPermission>
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<ContactsPermission>
  /** Lets the user extend a `limited` permission to more contacts. */
  selectMoreContacts: () => Promise<void>
  readGroups: () => Promise<ContactGroup[]>
  readPage: (page: { offset: number; limit: number }) => Promise<PhoneContact[]>
}
