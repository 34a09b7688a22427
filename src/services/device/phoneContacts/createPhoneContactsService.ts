import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  ContactsSortOrder,
  getPermissionsAsync,
  type PartialContactDetails,
  requestPermissionsAsync,
} from 'expo-contacts'
import { Platform } from 'react-native'

import type { PhoneContact } from '@/types/generated'

import type { ContactsPermission, PhoneContactsService } from './phoneContactsService'

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.JOB_TITLE,
  ContactField.EMAILS,
  ContactField.PHONES,
  ContactField.URL_ADDRESSES,
  // Android rejects the BIRTHDAY field and lists the birthday among the dates.
  Platform.OS === 'ios' ? ContactField.BIRTHDAY : ContactField.DATES,
] as const

/** The native modules omit the fields that a contact has no value for. */
type NativeContact = Partial<PartialContactDetails<typeof FIELDS>>

function toPermission(response: ContactsPermissionResponse): ContactsPermission {
  if (response.granted) return response.accessPrivileges === 'limited' ? 'limited' : 'granted'
  return response.status === 'denied' ? 'denied' : 'undetermined'
}

function toPhoneContact(contact: NativeContact): PhoneContact {
  return {
    id: contact.id,
    name: contact.fullName,
    company: contact.company,
    title: contact.jobTitle,
    emails: contact.emails?.flatMap(({ address, label }) =>
      address ? { value: address, label } : [],
    ),
    phones: contact.phones?.flatMap(({ number, label }) =>
      number ? { value: number, label } : [],
    ),
    urls: contact.urlAddresses?.flatMap(({ url }) => url ?? []),
    birthday: contact.birthday ?? contact.dates?.find(({ label }) => label === 'birthday')?.date,
  }
}

export function createPhoneContactsService(): PhoneContactsService {
  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    requestPermission: async () => toPermission(await requestPermissionsAsync()),
    async selectMoreContacts() {
      await Contact.presentAccessPicker()
    },
    async readPage(page) {
      const options = { ...page, sortOrder: ContactsSortOrder.GivenName }
      return (await Contact.getAllDetails(FIELDS, options)).map(toPhoneContact)
    },
  }
}
